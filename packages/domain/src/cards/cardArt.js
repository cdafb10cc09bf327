import {
  getCreditedTeam,
  getEngine,
  getOpponent,
  getPeriodEndMinute,
  getPeriodName,
  getSetName,
  isBoundaryShot,
  listPeriodScores,
  listPlayedSets,
  listSetScores,
  listShots,
} from '../scoring/index.js';
import { splitClock } from '../scoring/timed/minutes.js';
import { isBowlingPerformance } from './contributions.js';

// More markers than this for one team do not fit along the pitch.
const MAX_GOAL_MARKER_COUNT = 10;

function buildCricketArt(state, { membershipId, figures }) {
  if (isBowlingPerformance(figures)) return { type: 'wickets', wicketCount: figures.wickets };
  const shots = state.innings
    .flatMap(listShots)
    .filter((shot) => shot.batterId === membershipId && shot.runs > 0)
    .map((shot) => ({
      angleDeg: shot.angleDeg,
      runs: shot.runs,
      isBoundary: isBoundaryShot(shot),
    }));
  if (shots.length === 0) return null;
  return { type: 'shots', shots, fourCount: figures.fourCount, sixCount: figures.sixCount };
}

/** `rows` is `[{ label, score }]`. In the result, the score of `team` is first in each pair. */
function buildStacksArt(rows, team) {
  const pairs = rows.map(({ label, score }) => ({
    label,
    scores: [score[team], score[getOpponent(team)]],
  }));
  return rows.some(({ score }) => score.A + score.B > 0) ? { type: 'stacks', pairs } : null;
}

function buildRallyArt(state, { team }) {
  const rows = listSetScores(state)
    .slice(0, listPlayedSets(state).length)
    .map((score, index) => ({ label: getSetName(state, index), score }));
  return buildStacksArt(rows, team);
}

function hasEveryMinute({ entries, totals }) {
  return totals.length === 0 && entries.every((entry) => entry.clock);
}

function buildPeriodArt(state, { team }) {
  if (!hasEveryMinute(state)) return null;
  const rows = listPeriodScores(state).map(({ period, score }) => ({
    label: getPeriodName(state.rules, period),
    score,
  }));
  return buildStacksArt(rows, team);
}

function buildGoalsArt(state, player) {
  const highScore = Math.max(state.score.A, state.score.B);
  if (state.sport === 'basketball' || highScore > MAX_GOAL_MARKER_COUNT) {
    return buildPeriodArt(state, player);
  }
  if (highScore === 0 || !hasEveryMinute(state)) return null;

  const goals = state.entries
    .filter((entry) => entry.type === 'score')
    .map((entry) => ({
      clock: entry.clock,
      minute: splitClock(entry.clock).minute,
      isForTeam: getCreditedTeam(entry) === player.team,
      isByPlayer: entry.scorerId === player.membershipId && entry.kind !== 'own_goal',
    }));
  const fullTimeMinute = getPeriodEndMinute(state.rules, state.rules.periodCount);
  const lastMinute = Math.max(fullTimeMinute, ...goals.map((goal) => goal.minute));
  return { type: 'goals', goals, lastMinute };
}

const BUILDERS_BY_ENGINE = {
  cricket: buildCricketArt,
  goals: buildGoalsArt,
  kabaddi: buildPeriodArt,
  rallies: buildRallyArt,
};

/** Returns the data that a card draws for `player`: `{ membershipId, team, figures }`. */
export function buildCardArt(state, player) {
  return BUILDERS_BY_ENGINE[getEngine(state.sport).key](state, player) ?? { type: 'court' };
}
