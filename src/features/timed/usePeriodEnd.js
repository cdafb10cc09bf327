import { getLeader, getPeriodNoun, isFinalPeriod } from '@toli/domain';
import { useSheet } from '../../components';
import { EndMatchSheet } from '../matches/components/EndMatchSheet';

/**
 * Returns `{ label, isMatchEnd, onPress }` for the control that ends the current period. A final
 * period with a leader ends the match; a level one leads to the choice of a tiebreak.
 */
export function usePeriodEnd(session) {
  const { openSheet } = useSheet();
  const { rules, score, timer } = session.state;
  const isFinal = isFinalPeriod(rules, timer.period);

  if (isFinal && getLeader(score) !== 'draw') {
    return {
      label: 'End match',
      isMatchEnd: true,
      onPress: () => openSheet(<EndMatchSheet session={session} />),
    };
  }
  return {
    label: isFinal ? 'Full-time' : `End ${getPeriodNoun(rules).singular}`,
    onPress: () => session.recordEvents([{ type: 'period_ended' }]),
  };
}
