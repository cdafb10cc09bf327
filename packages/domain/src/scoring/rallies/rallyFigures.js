import { sumValues } from '../../collections.js';
import { isOnBothSides } from '../../teams/lineup.js';
import { getOpponent, TEAMS } from '../sides.js';
import { incrementScore, ZERO_SCORE } from '../teamScores.js';
import { countSetsWon } from './sets.js';

function countWhere(rallies, isCounted) {
  return rallies.filter(isCounted).length;
}

function sumSetScores(sets, team) {
  return sumValues(sets.map((set) => set.score[team]));
}

/** Set scores give the points even of a typed result, except in tennis, where they are games. */
function countPoints({ sport, sets }, team) {
  if (sport !== 'tennis') return sumSetScores(sets, team);
  return countWhere(
    sets.flatMap((set) => set.rallies),
    (rally) => rally.team === team,
  );
}

function computeLongestRun(rallies, team) {
  let runLength = 0;
  let longestRun = 0;
  for (const rally of rallies) {
    runLength = rally.team === team ? runLength + 1 : 0;
    longestRun = Math.max(longestRun, runLength);
  }
  return longestRun;
}

/** Returns the counters of `team` over the rallies that were scored live. */
export function computeRallyTeamStats(state, team) {
  const rallies = state.sets.flatMap((set) => set.rallies);
  const wonRallies = rallies.filter((rally) => rally.team === team);
  const returnRallies = wonRallies.filter((rally) => rally.servingTeam !== team);
  return {
    ralliesWon: wonRallies.length,
    wonOnServe: wonRallies.length - returnRallies.length,
    wonOnReturn: returnRallies.length,
    breakCount: countWhere(returnRallies, (rally) => rally.isGameWon && !rally.isTiebreak),
    longestRun: computeLongestRun(rallies, team),
    largestLead: Math.max(0, ...rallies.map(({ score }) => score[team] - score[getOpponent(team)])),
  };
}

/** Returns both sides' point totals in `set` after each point that was scored live. */
export function listPointTotals(sport, set) {
  const rallies = set.rallies.filter((rally) => !rally.isScoreless);
  if (sport !== 'tennis') return rallies.map((rally) => rally.score);
  const totals = [];
  for (const { team } of rallies) totals.push(incrementScore(totals.at(-1) ?? ZERO_SCORE, team));
  return totals;
}

function computeTeamFigures(state, team) {
  const opponent = getOpponent(team);
  const setsWon = countSetsWon(state.sets);
  const figures = {
    setsWon: setsWon[team],
    setsLost: setsWon[opponent],
    pointsWon: countPoints(state, team),
    pointsLost: countPoints(state, opponent),
  };
  if (state.sport !== 'tennis') return figures;
  return {
    ...figures,
    gamesWon: sumSetScores(state.sets, team),
    gamesLost: sumSetScores(state.sets, opponent),
  };
}

function computePersonalFigures(rallies, membershipId) {
  const servedRallies = rallies.filter((rally) => rally.serverId === membershipId);
  return {
    winningShots: countWhere(rallies, (rally) => rally.scorerId === membershipId),
    serves: servedRallies.length,
    servesWon: countWhere(servedRallies, (rally) => rally.team === rally.servingTeam),
  };
}

/** Each player has their side's sets and points, except one who plays for both sides. */
export function getPlayerFigures(state) {
  const rallies = state.sets.flatMap((set) => set.rallies);
  const entries = TEAMS.flatMap((team) => {
    const teamFigures = computeTeamFigures(state, team);
    return state.players[team].map((id) => {
      const sideFigures = isOnBothSides(state.players, id) ? {} : teamFigures;
      return [id, { ...sideFigures, ...computePersonalFigures(rallies, id) }];
    });
  });
  return Object.fromEntries(entries);
}
