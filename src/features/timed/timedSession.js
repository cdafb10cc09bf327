import { getClockAt, getEngine } from '@toli/domain';

/** Returns the `clock` for an event that happens now, or undefined outside a period. */
export function getCurrentClock({ state }) {
  return state.timer.status === 'break' ? undefined : getClockAt(state, new Date());
}

/** Returns the event that Undo would remove. */
export function findLastEvent({ events, state }) {
  const { scoringEventTypes } = getEngine(state.sport);
  return events.findLast((event) => scoringEventTypes.includes(event.type));
}

/** Returns the entry of findLastEvent's event, if it has one. */
export function findLastEntry(session) {
  const event = findLastEvent(session);
  return session.state.entries.findLast((entry) => entry.id === event?.id);
}

/** Merges `changes` into the payload of the match's `result_entered` event. */
export function amendEnteredResult({ events, amendEvent }, changes) {
  const { id, payload } = events.findLast((event) => event.type === 'result_entered');
  amendEvent(id, { ...payload, ...changes });
}
