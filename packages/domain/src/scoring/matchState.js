import { convertPlayersToSides } from '../teams/lineup.js';
import { resolveEvents } from './eventLog.js';
import { getEngine, SPORTS } from './sportTable.js';

const NO_RESULT = { winner: null, marginText: null };
const COMMON_EVENT_TYPES = ['amend', 'void', 'player_added', 'match_ended'];

/** Returns the state of `match` (`{ sport, rulesJson, players }`) before its first event. */
export function createMatchState(match) {
  const { engine, defaultRules } = SPORTS[match.sport];
  const rules = { ...defaultRules, ...match.rulesJson };
  const players = convertPlayersToSides(match.players);
  return {
    sport: match.sport,
    rules,
    players,
    ending: null,
    ...engine.createState({ rules, players }),
  };
}

function addPlayer(state, { team, membershipId }) {
  if (state.players[team].includes(membershipId)) return state;
  return {
    ...state,
    players: { ...state.players, [team]: [...state.players[team], membershipId] },
  };
}

/** Applies the event types that have the same meaning in every sport. */
function applyCommonEvent(state, { type, payload }) {
  switch (type) {
    case 'player_added':
      return addPlayer(state, payload);
    case 'match_ended':
      return { ...state, ending: payload.ending };
    case 'result_entered':
      return { ...state, ending: 'by_score' };
    default:
      return state;
  }
}

/** Returns the state after `event`, which must not be a correction. */
export function applyMatchEvent(state, event) {
  return getEngine(state.sport).applyEvent(applyCommonEvent(state, event), event);
}

/** Returns the state of `match` after its whole log. */
export function reduceMatch(match, events) {
  return resolveEvents(events).reduce(applyMatchEvent, createMatchState(match));
}

/** Returns the outcome of a finished match, or null while it is live. */
export function getMatchOutcome(state) {
  const engine = getEngine(state.sport);
  if (state.ending === 'no_result') return NO_RESULT;
  if (state.ending === 'by_score') return engine.getOutcomeByScore(state);
  return engine.getOutcome(state);
}

/** Returns why the sport's rules forbid `event` in `state`, in the user's words, or null. */
export function findMatchViolation(state, event) {
  if (COMMON_EVENT_TYPES.includes(event.type)) return null;
  return getEngine(state.sport).findViolation(state, event);
}
