import { countOpenSpots, getRsvpStatus, isRsvpOpen, listAttendeeIds } from '@toli/domain';
import { useServices } from '../../services/ServicesContext';
import { useNow } from '../../utils/useNow';
import { useRoster } from '../groups/useRoster';
import { useGameWrite } from './useGameWrite';

/**
 * Returns the user's own reply to `game`: its `status` (see getRsvpStatus), `isPresent`, `canReply`,
 * `isFull` and `setResponse(response)`.
 */
export function useRsvp(game) {
  const { haptics } = useServices();
  const { viewer } = useRoster(game.groupId);
  const enqueueGameWrite = useGameWrite(game);
  const now = useNow();

  return {
    status: getRsvpStatus(game, viewer?.id),
    isPresent: game.isAttendanceSaved && listAttendeeIds(game).includes(viewer?.id),
    canReply: Boolean(viewer) && isRsvpOpen(game, now),
    isFull: countOpenSpots(game) === 0,
    setResponse(response) {
      haptics.triggerFeedback('impactLight');
      enqueueGameWrite('setRsvp', { membershipId: viewer.id, response });
    },
  };
}
