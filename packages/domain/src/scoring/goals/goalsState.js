import { addScores, buildTeamScore } from '../teamScores.js';
import {
  applyTimedEvent,
  buildEntry,
  INITIAL_TIMED_STATE,
  insertEntry,
} from '../timed/timedState.js';
import { getCreditedTeam } from './kinds.js';
import { addKick, createShootout } from './shootout.js';

export function createGoalsState() {
  return { ...INITIAL_TIMED_STATE, shootout: null };
}

function addEntry(state, entry) {
  const entries = insertEntry(state.entries, entry);
  return { ...state, entries, score: addScores(state.score, entry.scoreChange) };
}

function addScore(state, event) {
  const scoreChange = buildTeamScore(getCreditedTeam(event.payload), event.payload.points);
  return addEntry(state, { ...buildEntry(state.rules, event), scoreChange });
}

function addCard(state, event) {
  const { kind, playerId } = event.payload;
  const isSecondYellow =
    kind === 'yellow_card' &&
    Boolean(playerId) &&
    state.entries.some((entry) => entry.kind === kind && entry.playerId === playerId);
  const isSendingOff = kind === 'red_card' || (isSecondYellow && state.rules.isSecondYellowRed);
  return addEntry(state, { ...buildEntry(state.rules, event), isSendingOff });
}

function enterResult(state, event) {
  const { shootoutScore } = event.payload;
  const shootout = shootoutScore ? createShootout({ score: shootoutScore }) : state.shootout;
  return { ...applyTimedEvent(state, event), shootout };
}

export function applyGoalsEvent(state, event) {
  switch (event.type) {
    case 'score':
      return addScore(state, event);
    case 'card':
      return addCard(state, event);
    case 'shootout_started':
      return { ...state, shootout: createShootout({ firstTeam: event.payload.team }) };
    case 'shootout_kick': {
      const shootout = state.shootout ?? createShootout({ firstTeam: event.payload.team });
      return { ...state, shootout: addKick(shootout, event) };
    }
    case 'result_entered':
      return enterResult(state, event);
    default:
      return applyTimedEvent(state, event);
  }
}
