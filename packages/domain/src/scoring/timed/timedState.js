import { addCounters } from '../../collections.js';
import { listPlayingIds } from '../../teams/lineup.js';
import { addScores, buildTeamScore, ZERO_SCORE } from '../teamScores.js';
import {
  applyTimerEvent,
  findClockViolation,
  findTimerViolation,
  INITIAL_TIMER,
} from './matchTimer.js';
import { getClockSortKey, splitClock } from './minutes.js';
import { getPeriodOfMinute } from './periods.js';

/**
 * A goal, basket, card or raid: its event's payload with these fields.
 *
 * @typedef {object} Entry
 * @property {string} id The id of its event.
 * @property {string} type The type of its event.
 * @property {number | null} period Null without a `clock`.
 * @property {number | null} sortKey Null without a `clock`.
 * @property {{ A: number, B: number }} scoreChange
 */

/**
 * The result of a timed engine's `describeEntry(entry, getPlayerName)`.
 *
 * @typedef {object} EntryText
 * @property {'A' | 'B'} team The side of the timeline that shows the entry.
 * @property {string} entryName For example "Own goal" or "Super tackle".
 * @property {string | null} playerName
 * @property {string} caption The line under `playerName`, or under `entryName` without a player.
 */

export const PERIOD_EVENT_TYPES = ['period_started', 'period_ended'];
export const PAUSE_EVENT_TYPES = ['clock_paused', 'clock_resumed'];

/** `entries` are in match order. `totals` are the points of an entered result that have no entry. */
export const INITIAL_TIMED_STATE = {
  timer: INITIAL_TIMER,
  entries: [],
  totals: [],
  score: ZERO_SCORE,
};

export function buildEntry(rules, { id, type, payload }) {
  const { clock } = payload;
  return {
    id,
    type,
    period: clock ? getPeriodOfMinute(rules, splitClock(clock).minute) : null,
    sortKey: clock ? getClockSortKey(clock) : null,
    scoreChange: ZERO_SCORE,
    ...payload,
  };
}

/** Returns the index in `entries` for a new `entry`: before the first one with a later `clock`. */
export function findInsertionIndex(entries, { sortKey }) {
  const isLatest = sortKey === null || sortKey >= (entries.at(-1)?.sortKey ?? Infinity);
  const laterIndex = isLatest ? -1 : entries.findIndex((entry) => entry.sortKey > sortKey);
  return laterIndex === -1 ? entries.length : laterIndex;
}

export function insertEntry(entries, entry) {
  const nextEntries = [...entries];
  nextEntries.splice(findInsertionIndex(entries, entry), 0, entry);
  return nextEntries;
}

/** Applies the event types that every sport with a match clock shares. */
export function applyTimedEvent(state, event) {
  if (event.type === 'result_entered') {
    const { totals = [] } = event.payload;
    const scores = totals.map(({ team, points }) => buildTeamScore(team, points));
    return { ...state, totals, score: scores.reduce(addScores, state.score) };
  }
  const timer = applyTimerEvent(state.timer, event);
  return timer === state.timer ? state : { ...state, timer };
}

export function findTimedViolation(state, event) {
  return findTimerViolation(state, event) ?? findClockViolation(state, event.payload.clock);
}

/**
 * Returns `zeroFigures` for each player, plus their `increments` and their points in `state.totals`.
 * An increment is `[membershipId, { figureName: amount }]`; one without a player is skipped.
 */
export function sumPlayerFigures(state, { zeroFigures, pointsFigureName, increments }) {
  const figuresById = new Map(listPlayingIds(state.players).map((id) => [id, zeroFigures]));
  const totalIncrements = state.totals.map((total) => [
    total.scorerId,
    { [pointsFigureName]: total.points },
  ]);
  for (const [membershipId, amounts] of [...increments, ...totalIncrements]) {
    const figures = figuresById.get(membershipId);
    if (figures) figuresById.set(membershipId, addCounters(figures, amounts));
  }
  return Object.fromEntries(figuresById);
}
