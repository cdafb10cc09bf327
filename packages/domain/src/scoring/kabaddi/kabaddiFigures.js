import { sumValues } from '../../collections.js';
import { getOpponent } from '../sides.js';
import { sumPlayerFigures } from '../timed/timedState.js';

/** A player's `raidPoints` are touches; `points` adds `bonusPoints` and `tacklePoints`. */
const ZERO_FIGURES = {
  points: 0,
  raidPoints: 0,
  bonusPoints: 0,
  tacklePoints: 0,
  raidCount: 0,
  successfulRaidCount: 0,
  superRaidCount: 0,
  tackleCount: 0,
  superTackleCount: 0,
};

function listIncrements(raid) {
  const { raid: raidPoints, bonus: bonusPoints } = raid.pointSources[raid.team];
  const { tackle: tacklePoints } = raid.pointSources[getOpponent(raid.team)];
  const raiderFigures = {
    points: raidPoints + bonusPoints,
    raidPoints,
    bonusPoints,
    raidCount: 1,
    successfulRaidCount: Number(raidPoints + bonusPoints > 0),
    superRaidCount: Number(raid.isSuperRaid),
  };
  const tacklerFigures = {
    points: tacklePoints,
    tacklePoints,
    tackleCount: Number(tacklePoints > 0),
    superTackleCount: Number(raid.isSuperTackle),
  };
  return [
    [raid.scorerId, raiderFigures],
    [raid.tacklerId, tacklerFigures],
  ];
}

export function getKabaddiFigures(state) {
  return sumPlayerFigures(state, {
    zeroFigures: ZERO_FIGURES,
    pointsFigureName: 'points',
    increments: state.entries.filter((entry) => entry.type === 'raid').flatMap(listIncrements),
  });
}

/** Returns each team's points from `source`: raid, tackle, bonus, allOut or technical. */
export function sumPointsBySource({ entries }, source) {
  const sumTeamPoints = (team) =>
    sumValues(entries.map((entry) => entry.pointSources[team][source]));
  return { A: sumTeamPoints('A'), B: sumTeamPoints('B') };
}
