import { incrementScore, sumScore } from '../teamScores.js';
import { advanceClock, INITIAL_CLOCK } from './playClock.js';
import { FIRST_SERVE, getCourtForScore, getServePlayerIds, selectServe } from './serve.js';
import { getServeAfterRally, getServeAfterSet, isSideOutScoring } from './serveRotation.js';
import {
  EMPTY_SET,
  findScoreWinner,
  findWinnerBySets,
  getSetLimits,
  isDecidingSet,
  replaceCurrentSet,
} from './sets.js';
import { buildSets, listSetScores } from './setScores.js';
import { applyTennisRally } from './tennis.js';

/**
 * The last of `sets` is in play until the match is decided. `openingServe` is the first serve of
 * that set or, in tennis, of the game in play.
 */
export function createRallyState() {
  return {
    sets: [EMPTY_SET],
    serve: FIRST_SERVE,
    openingServe: FIRST_SERVE,
    isTossDue: false,
    clock: INITIAL_CLOCK,
  };
}

function startNextSetIfDue(state) {
  if (!state.sets.at(-1).winner || findWinnerBySets(state)) return state;
  const serve = getServeAfterSet(state);
  return {
    ...state,
    sets: [...state.sets, EMPTY_SET],
    serve,
    openingServe: serve,
    isTossDue: state.sport === 'volleyball' && isDecidingSet(state.rules, state.sets.length),
  };
}

function applyPointRally(state, rally) {
  const setIndex = state.sets.length - 1;
  const set = state.sets[setIndex];
  const isScoreless = isSideOutScoring(state) && rally.team !== rally.servingTeam;
  const score = isScoreless ? set.score : incrementScore(set.score, rally.team);
  const serve = getServeAfterRally(state, rally.team, score);
  const isSideOut = isScoreless && serve.team === rally.team;
  return {
    ...replaceCurrentSet(state, {
      ...set,
      score,
      winner: findScoreWinner(score, getSetLimits(state, setIndex)),
      rallies: [...set.rallies, { ...rally, score, isScoreless, isSideOut }],
    }),
    serve,
    isTossDue: false,
  };
}

export function applyRally(state, { id, payload: { team, scorerId = null } }) {
  if (findWinnerBySets(state)) return state;
  const { serverId } = getServePlayerIds(state);
  const rally = { eventId: id, team, scorerId, servingTeam: state.serve.team, serverId };
  const applySportRally = state.sport === 'tennis' ? applyTennisRally : applyPointRally;
  return startNextSetIfDue(applySportRally(state, rally));
}

function changeServe(state, payload) {
  const { score, points } = state.sets.at(-1);
  const serve = selectServe(state, payload);
  const isOpening = sumScore(state.sport === 'tennis' ? points : score) === 0;
  return {
    ...state,
    serve,
    openingServe: isOpening ? serve : state.openingServe,
    isTossDue: false,
  };
}

/** A set whose score is unchanged keeps its rallies. The same side keeps the serve. */
function replaceSets(state, scores) {
  const previousScores = listSetScores(state);
  const isUnchanged = (index) =>
    scores[index].A === previousScores[index]?.A && scores[index].B === previousScores[index]?.B;
  const sets = buildSets(state, scores).map((set, index) =>
    isUnchanged(index) ? state.sets[index] : set,
  );
  if (sets.at(-1) === state.sets.at(-1)) return startNextSetIfDue({ ...state, sets });

  const court = getCourtForScore(sets.at(-1).score[state.serve.team]);
  return startNextSetIfDue({ ...state, sets, serve: { ...state.serve, court }, isTossDue: false });
}

export function applyRallyEvent(state, event) {
  const updateClock = (isPaused) => ({
    ...state,
    clock: advanceClock(state.clock, event.occurredAt, isPaused),
  });
  switch (event.type) {
    case 'rally':
      return applyRally(updateClock(false), event);
    case 'serve_changed':
      return changeServe(updateClock(state.clock.isPaused), event.payload);
    case 'play_paused':
      return updateClock(true);
    case 'play_resumed':
      return updateClock(false);
    case 'sets_replaced':
    case 'result_entered':
      return replaceSets(state, event.payload.sets);
    default:
      return state;
  }
}
