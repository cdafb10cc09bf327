import { sumValues } from '../../collections.js';
import { getOpponent } from '../sides.js';
import { addScores, subtractScores, sumScoreChanges } from '../teamScores.js';
import {
  applyTimedEvent,
  buildEntry,
  findInsertionIndex,
  insertEntry,
} from '../timed/timedState.js';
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
  return sumValues(Object.values(pointSources));
}

function resolveEntry(entry, previousEntry) {
  const resolveOnMat = entry.type === 'raid' ? resolveRaid : resolveTechnicalPoint;
  const result = resolveOnMat(buildMat(entry.sideSizes, previousEntry), entry);
  const { A, B } = result.pointSources;
  return { ...entry, ...result, scoreChange: { A: sumPointSources(A), B: sumPointSources(B) } };
}

/** Returns `entries` with those from `startIndex` resolved again, since each depends on the last. */
function resolveEntriesFrom(entries, startIndex) {
  const resolvedEntries = entries.slice(0, startIndex);
  for (const entry of entries.slice(startIndex)) {
    resolvedEntries.push(resolveEntry(entry, resolvedEntries.at(-1)));
  }
  return resolvedEntries;
}

function addEntry(state, event) {
  const entry = buildEntry(state.rules, event);
  const index = findInsertionIndex(state.entries, entry);
  const sizedEntry = { ...entry, sideSizes: getSideSizes(state, index) };
  const entries = resolveEntriesFrom(insertEntry(state.entries, sizedEntry), index);
  const earlierScore = subtractScores(state.score, sumScoreChanges(state.entries.slice(index)));
  return {
    ...state,
    entries,
    score: addScores(earlierScore, sumScoreChanges(entries.slice(index))),
  };
}

/** Returns the mat that `event` starts on. An `event` with an entry's id replaces that entry. */
export function getMatBeforeEvent(state, event) {
  const oldIndex = state.entries.findIndex((entry) => entry.id === event.id);
  const newEntry = buildEntry(state.rules, event);
  if (oldIndex === -1) return getMat(state, findInsertionIndex(state.entries, newEntry));
  if (state.entries[oldIndex].clock === newEntry.clock) return getMat(state, oldIndex);
  const otherEntries = state.entries.filter((entry) => entry.id !== event.id);
  return getMatBeforeEvent(
    { ...state, entries: resolveEntriesFrom(otherEntries, oldIndex) },
    event,
  );
}

export function applyKabaddiEvent(state, event) {
  const isEntry = event.type === 'raid' || event.type === 'technical_point';
  return isEntry ? addEntry(state, event) : applyTimedEvent(state, event);
}
