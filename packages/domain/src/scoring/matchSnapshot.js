import { isCorrection, resolveEvents } from './eventLog.js';
import { applyMatchEvent, createMatchState } from './matchState.js';

/**
 * A match after a part of its log, from which later events continue without a full reduction.
 *
 * @typedef {object} MatchSnapshot
 * @property {object[]} log Every event so far, including corrections.
 * @property {object[]} events The log with its corrections resolved.
 * @property {object} initialState
 * @property {object} state
 */

/** @returns {MatchSnapshot} */
export function createSnapshot(match) {
  const initialState = createMatchState(match);
  return { log: [], events: [], initialState, state: initialState };
}

/** Returns `snapshot` after `newEvents`. Only a correction reduces the whole log again. */
export function advanceSnapshot(snapshot, newEvents) {
  if (newEvents.length === 0) return snapshot;
  const log = [...snapshot.log, ...newEvents];
  if (newEvents.some(isCorrection)) {
    const events = resolveEvents(log);
    return {
      ...snapshot,
      log,
      events,
      state: events.reduce(applyMatchEvent, snapshot.initialState),
    };
  }
  return {
    ...snapshot,
    log,
    events: [...snapshot.events, ...newEvents],
    state: newEvents.reduce(applyMatchEvent, snapshot.state),
  };
}
