import { getShortTeamName, getTeamName } from '@toli/domain';
import { Card, LinkButton, SectionHeader, SegmentedRow, useToast } from '../../../../components';
import { useServices } from '../../../../services/ServicesContext';
import { listTeamOptions } from '../../../matches/matchTeams';

const DECISION_OPTIONS = [
  { value: 'bat', label: 'Bat' },
  { value: 'bowl', label: 'Bowl' },
];

export function TossFields({ lineup, toss, onChange }) {
  const { haptics } = useServices();
  const showToast = useToast();

  function flipCoin() {
    const tossWinner = Math.random() < 0.5 ? 'A' : 'B';
    onChange({ ...toss, tossWinner });
    haptics.triggerFeedback('impactLight');
    showToast({
      message: `${getTeamName(lineup, tossWinner)} win the toss`,
      icon: 'circle-multiple-outline',
    });
  }

  return (
    <>
      <SectionHeader
        title="Toss"
        action={
          <LinkButton label="Flip a coin" icon="circle-multiple-outline" onPress={flipCoin} />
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
