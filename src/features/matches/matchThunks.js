import {
  advanceSnapshot,
  canWriteEvents,
  createSnapshot,
  EVENT_VERSION,
  findMatchViolation,
  MAX_EVENT_COUNT,
  summarizeWrite,
} from '@toli/domain';
import { getErrorMessage } from '../../api/errorMessages';
import { enqueueWrite } from '../../sync/enqueueWrite';
import { selectPendingWrites } from '../../sync/queueSlice';

/** Returns `{ steps }`, with an event and the summary after it for each entry, or `{ violation }`. */
function planEvents({ match, snapshot: initialSnapshot, writer }, entries, generateId) {
  if (!canWriteEvents(match, writer)) {
    return { violation: getErrorMessage({ code: 'scoring_locked', details: {} }) };
  }
  if (initialSnapshot.log.length + entries.length > MAX_EVENT_COUNT) {
    return { violation: getErrorMessage({ code: 'event_limit_reached' }) };
  }

  const steps = [];
  let snapshot = initialSnapshot;
  for (const { type, payload = {} } of entries) {
    const event = {
      id: generateId(),
      seq: snapshot.log.length + 1,
      version: EVENT_VERSION,
      type,
      payload,
      occurredAt: new Date().toISOString(),
    };
    const violation = findMatchViolation(snapshot.state, event);
    if (violation) return { violation };
    const previousEventId = snapshot.log.at(-1)?.id;
    snapshot = advanceSnapshot(snapshot, [event]);
    steps.push({ event, previousEventId, changes: summarizeWrite(match, snapshot, writer) });
  }
  return { steps };
}

/**
 * An event joins the batch of the pending event that it follows. Refused events therefore keep a
 * key of their own, and a retry cannot put them in one request with later ones.
 */
function selectBatchKey(state, { event, previousEventId }) {
  const previousWrite = selectPendingWrites(state).findLast(
    ({ type, payload }) => type === 'recordMatchEvent' && payload.event.id === previousEventId,
  );
  return previousWrite?.payload.batchKey ?? event.id;
}

function enqueueSteps({ gameId, match, writer }, steps) {
  return (dispatch, getState) => {
    const target = { gameId, matchId: match.id, sport: match.sport, writer };
    for (const step of steps) {
      const batchKey = selectBatchKey(getState(), step);
      dispatch(enqueueWrite('recordMatchEvent', { ...target, ...step, batchKey }));
    }
  };
}

/**
 * A thunk that queues all of `entries` (`[{ type, payload }]`) or none, and returns
 * `{ events, violation }`. `target` is `{ gameId, match, snapshot, writer }`.
 */
export function enqueueEvents(target, entries) {
  return (dispatch, getState, { generateId }) => {
    const { steps = [], violation = null } = planEvents(target, entries, generateId);
    dispatch(enqueueSteps(target, steps));
    return { events: steps.map((step) => step.event), violation };
  };
}

/** A thunk that queues a new match with its first `entries`, or nothing. Returns `{ violation }`. */
export function enqueueMatch({ gameId, fields, writer }, entries) {
  return (dispatch, getState, { generateId }) => {
    const snapshot = createSnapshot(fields);
    const match = {
      ...fields,
      ...summarizeWrite(fields, snapshot, writer),
      playerOfMatchId: null,
      hasLiveLink: false,
      createdAt: new Date().toISOString(),
    };
    const target = { gameId, match, snapshot, writer };
    const { steps, violation = null } = planEvents(target, entries, generateId);
    if (!violation) {
      dispatch(enqueueWrite('createMatch', { gameId, match }));
      dispatch(enqueueSteps(target, steps));
    }
    return { violation };
  };
}
