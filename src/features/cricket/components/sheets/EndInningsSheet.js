import { formatInningsScore, getCurrentInnings, getTeamName } from '@toli/domain';
import { ConfirmSheet } from '../../../../components';

export function EndInningsSheet({ session: { match, state, recordEvents } }) {
  const innings = getCurrentInnings(state);
  return (
    <ConfirmSheet
      title="End this innings?"
      message={`${getTeamName(match, innings.team)} finish on ${formatInningsScore(innings)}. You can undo this.`}
      confirmLabel="End the innings"
      onConfirm={() => recordEvents([{ type: 'innings_ended' }])}
    />
  );
}
