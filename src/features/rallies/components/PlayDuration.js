import { getPlayDurationMs } from '@toli/domain';
import { Text } from '../../../components';
import { useNow } from '../../../utils/useNow';
import { formatPlayDuration } from '../rallyText';

/** The running playing time of a live match. */
export function PlayDuration({ clock, ...textProps }) {
  const now = useNow();
  return (
    <Text isTabular {...textProps}>
      {clock.isPaused ? 'Paused' : formatPlayDuration(getPlayDurationMs(clock, now.getTime()))}
    </Text>
  );
}
