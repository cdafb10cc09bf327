import { useEnqueueWrite } from '../../sync/enqueueWrite';
import { useGroup } from '../groups/useGroup';

/** Returns `enqueueGameWrite(type, payload)`, which adds the fields that all GAME_WRITES share. */
export function useGameWrite(game) {
  const enqueueWrite = useEnqueueWrite();
  const groupName = useGroup(game.groupId)?.name;
  return (type, payload) =>
    enqueueWrite(type, { gameId: game.id, startsAt: game.startsAt, groupName, ...payload });
}
