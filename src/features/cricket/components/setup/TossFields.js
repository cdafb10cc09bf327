import { getShortTeamName } from '@toli/domain';
import { Card, SectionHeader, SegmentedRow } from '../../../../components';
import { CoinFlipButton } from '../../../matches/components/CoinFlipButton';
import { listTeamOptions } from '../../../matches/matchTeams';

const DECISION_OPTIONS = [
  { value: 'bat', label: 'Bat' },
  { value: 'bowl', label: 'Bowl' },
];

export function TossFields({ lineup, toss, onChange }) {
  return (
    <>
      <SectionHeader
        title="Toss"
        action={
          <CoinFlipButton
            lineup={lineup}
            onFlip={(tossWinner) => onChange({ ...toss, tossWinner })}
          />
        }
      />
      <Card gap="sm">
        <SegmentedRow
          label="Won by"
          options={listTeamOptions(lineup, getShortTeamName)}
          value={toss.tossWinner}
          onChange={(tossWinner) => onChange({ ...toss, tossWinner })}
        />
        <SegmentedRow
          label="Chose to"
          options={DECISION_OPTIONS}
          value={toss.tossDecision}
          onChange={(tossDecision) => onChange({ ...toss, tossDecision })}
        />
      </Card>
    </>
  );
}
