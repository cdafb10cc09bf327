import { getShortTeamName, getTeamName } from '@toli/domain';
import { Card, SectionHeader, SegmentedRow } from '../../../../components';
import { useServices } from '../../../../services/ServicesContext';
import { CoinFlipButton } from '../../../matches/components/CoinFlipButton';
import { listTeamOptions } from '../../../matches/matchTeams';

const DECISION_OPTIONS = [
  { value: 'bat', label: 'Bat' },
  { value: 'bowl', label: 'Bowl' },
];

export function TossFields({ lineup, toss, onChange }) {
  const { haptics } = useServices();

  function handleFlip(tossWinner) {
    onChange({ ...toss, tossWinner });
    haptics.triggerFeedback('impactLight');
  }

  return (
    <>
      <SectionHeader
        title="Toss"
        action={
          <CoinFlipButton
            formatResult={(team) => `${getTeamName(lineup, team)} win the toss`}
            onFlip={handleFlip}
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
