import { getLeader, getPeriodNoun, isFinalPeriod } from '@toli/domain';
import { EndMatchSheet } from '../matches/components/EndMatchSheet';

/**
 * Returns `{ label, isMatchEnd, onPress }` for the control that ends the current period. A final
 * period with a leader ends the match; a level one leads to the choice of a tiebreak.
 */
export function getPeriodEndControl(session) {
  const { rules, score, timer } = session.state;
  const isFinal = isFinalPeriod(rules, timer.period);

  if (isFinal && getLeader(score) !== 'draw') {
    return {
      label: 'End match',
      isMatchEnd: true,
      onPress: () => session.openSheet(EndMatchSheet),
    };
  }
  return {
    label: isFinal ? 'Full-time' : `End ${getPeriodNoun(rules).singular}`,
    onPress: () => session.recordEvents([{ type: 'period_ended' }]),
  };
}
