import { listTargetIds } from '../../sync/documentSelectors';
import { enqueueWrite } from '../../sync/enqueueWrite';
import { selectFailedWrites, writesDiscarded, writesRetried } from '../../sync/queueSlice';

// How the server refuses a write whose group, game or player was itself refused.
const MISSING_PARENT_CODES = ['not_found', 'invalid_reference'];

export function isLimitError(error) {
  return error.code === 'plan_limit_reached';
}

/** A thunk that retries the writes refused by a plan limit, and the later writes that need them. */
export function retryLimitedWrites() {
  return (dispatch, getState) => {
    const failedWrites = selectFailedWrites(getState());
    const firstIndex = failedWrites.findIndex((write) => isLimitError(write.error));
    if (firstIndex === -1) return;
    const ids = failedWrites
      .slice(firstIndex)
      .filter(({ error }) => isLimitError(error) || MISSING_PARENT_CODES.includes(error.code))
      .map((write) => write.id);
    dispatch(writesRetried({ ids }));
  };
}

function markAsBonus(payload) {
  return { ...payload, fields: { ...payload.fields, isBonus: true } };
}

/** A thunk that queues a refused game again as the bonus game, followed by its other writes. */
export function resendAsBonusGame(gameId) {
  return (dispatch, getState) => {
    const writes = getState().queue.filter(({ payload }) =>
      listTargetIds(payload, 'gameId').includes(gameId),
    );
    dispatch(writesDiscarded({ ids: writes.map((write) => write.id) }));
    for (const { type, payload } of writes) {
      dispatch(enqueueWrite(type, type === 'createGame' ? markAsBonus(payload) : payload));
    }
  };
}
