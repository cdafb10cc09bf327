import { CRICKET_SPORTS } from './cricket/index.js';
import { GOAL_SPORTS } from './goals/index.js';
import { KABADDI_SPORTS } from './kabaddi/index.js';
import { RALLY_SPORTS } from './rallies/index.js';

/**
 * @typedef {object} Outcome
 * @property {'A' | 'B' | 'draw' | null} winner Null is "no result".
 * @property {string | null} marginText Follows "<team> won", for example "by 3 wickets" or "3–2".
 */

/**
 * An engine is a set of pure functions over an immutable state. The state also carries `rules`,
 * `players` (`{ A, B }`, membership ids) and `ending`, which matchState.js maintains.
 *
 * @typedef {object} Engine
 * @property {string} key Selects the engine's screens in the app.
 * @property {string} drawText The result text for equal scores.
 * @property {string[]} scoringEventTypes Undo voids the last event of these types and all after it.
 * @property {string[]} [undoExemptEventTypes] Undo keeps events of these types.
 * @property {(setup: { rules: object, players: object }) => object} createState
 * @property {(state: object, event: object) => object} applyEvent Never throws. Receives every
 *   event type but `amend` and `void`, and returns `state` for a type that it does not use.
 * @property {(state: object, event: object) => string | null} findViolation Checks the playing
 *   rules at entry. Returns the reason in the user's words, or null.
 * @property {(state: object) => Outcome | null} getOutcome Null until the rules end the match.
 * @property {(state: object) => Outcome} getOutcomeByScore The outcome if play stops now.
 * @property {(state: object) => Record<'A' | 'B', { text: string, detail: string | null }>} getScores
 *   For example `{ text: '86/5', detail: '8 ov' }`. Set scores are separated by spaces: "21 18 21".
 * @property {(state: object) => Record<string, Record<string, number>>} getPlayerFigures Counters by
 *   membership id. Career totals are their sums.
 * @property {(entry: object, getName: Function) => object} [describeEntry] The text of a timeline
 *   row, in an engine that has a clock.
 */

/** @type {Record<string, { engine: Engine, defaultRules: object }>} */
export const SPORTS = { ...CRICKET_SPORTS, ...GOAL_SPORTS, ...KABADDI_SPORTS, ...RALLY_SPORTS };

export function getEngine(sport) {
  return SPORTS[sport].engine;
}
