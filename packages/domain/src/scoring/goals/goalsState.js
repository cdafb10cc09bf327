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

function addScore(state, event) {
  const scoreChange = buildTeamScore(getCreditedTeam(event.payload), event.payload.points);
  const entries = insertEntry(state.entries, { ...buildEntry(state.rules, event), scoreChange });
  return { ...state, entries, score: addScores(state.score, scoreChange) };
}

/** A player is sent off once. `earlierEntries` precede `card` in match order. */
function isSendingOff(card, earlierEntries, rules) {
  const earlierCards = earlierEntries.filter(
    ({ playerId }) => playerId && playerId === card.playerId,
  );
  if (earlierCards.some((earlierCard) => earlierCard.isSendingOff)) return false;
  const isSecondYellow =
    card.kind === 'yellow_card' && earlierCards.some(({ kind }) => kind === 'yellow_card');
  return card.kind === 'red_card' || (isSecondYellow && rules.isSecondYellowRed);
}

/** A card that is added for an earlier minute can make a later one the second yellow. */
function addCard(state, event) {
  const entries = [];
  for (const entry of insertEntry(state.entries, buildEntry(state.rules, event))) {
    entries.push(
      entry.type === 'card'
        ? { ...entry, isSendingOff: isSendingOff(entry, entries, state.rules) }
        : entry,
    );
  }
  return { ...state, entries };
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
