import { getOpponent } from '../sides.js';
import { addScores, sumScoreChanges } from '../timed/teamScores.js';
import { applyTimedEvent, buildEntry, findInsertionIndex } from '../timed/timedState.js';
import { resolveRaid, resolveTechnicalPoint } from './raid.js';

/** A team with no listed players is taken to be at full strength. */
function getSideSize({ players, rules }, team) {
  return Math.min(players[team].length, rules.playersPerSide) || rules.playersPerSide;
}

function buildMat(sideSizes, previousEntry) {
  const buildSide = (team) => ({
    sideSize: sideSizes[team],
    outCount: previousEntry?.outCounts[team] ?? 0,
  });
  return { A: buildSide('A'), B: buildSide('B') };
}

/** Each entry keeps the sizes that it was played with, so a late player changes no earlier raid. */
function getSideSizes(state, index) {
  return (
    state.entries[index]?.sideSizes ?? { A: getSideSize(state, 'A'), B: getSideSize(state, 'B') }
  );
}

/**
 * Returns the mat before the entry at `index`, by default for the next raid.
 * @returns {import('./raid.js').Mat}
 */
export function getMat(state, index = state.entries.length) {
  return buildMat(getSideSizes(state, index), state.entries[index - 1]);
}

/** Teams raid in turn, and take turns to open the periods. */
export function getRaidingTeam({ entries, rules, timer }) {
  const lastRaid = entries.findLast((entry) => entry.type === 'raid');
  if (lastRaid?.period === timer.period) return getOpponent(lastRaid.team);
  const isEvenPeriod = timer.period > 0 && timer.period % 2 === 0;
  return isEvenPeriod ? getOpponent(rules.firstRaidingTeam) : rules.firstRaidingTeam;
}

function sumPointSources(pointSources) {
  return Object.values(pointSources).reduce((sum, points) => sum + points, 0);
}

function resolveEntry(entry, previousEntry) {
  const resolve = entry.type === 'raid' ? resolveRaid : resolveTechnicalPoint;
  const result = resolve(buildMat(entry.sideSizes, previousEntry), entry);
  const { A, B } = result.pointSources;
  return { ...entry, ...result, scoreChange: { A: sumPointSources(A), B: sumPointSources(B) } };
}

/** An entry for an earlier minute changes the mat, so the entries after it are resolved again. */
function addEntry(state, event) {
  const newEntry = buildEntry(state.rules, event);
  const index = findInsertionIndex(state.entries, newEntry);
  const entries = state.entries.slice(0, index);
  const laterEntries = state.entries.slice(index);
  const laterScore = sumScoreChanges(laterEntries);
  const earlierScore = { A: state.score.A - laterScore.A, B: state.score.B - laterScore.B };

  for (const entry of [{ ...newEntry, sideSizes: getSideSizes(state, index) }, ...laterEntries]) {
    entries.push(resolveEntry(entry, entries.at(-1)));
  }
  const score = addScores(earlierScore, sumScoreChanges(entries.slice(index)));
  return { ...state, entries, score };
}

export function applyKabaddiEvent(state, event) {
  const isEntry = event.type === 'raid' || event.type === 'technical_point';
  return isEntry ? addEntry(state, event) : applyTimedEvent(state, event);
}
