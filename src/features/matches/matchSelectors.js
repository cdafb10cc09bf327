import { createSelector } from '@reduxjs/toolkit';
import { advanceSnapshot, createSnapshot } from '@toli/domain';
import { selectGamesById } from '../../sync/documentSelectors';
import { selectPendingWrites } from '../../sync/queueSlice';

const NO_EVENTS = [];

function findMatch(game, matchId) {
  return game?.matches.find((match) => match.id === matchId);
}

/** Returns the match's summary with pending writes applied, or undefined. */
export function selectMatch(state, gameId, matchId) {
  return findMatch(selectGamesById(state)[gameId], matchId);
}

/** Whether the match exists only as a pending write. */
export function selectIsMatchUnsent(state, gameId, matchId) {
  const isStored = Boolean(findMatch(state.documents.game[gameId], matchId));
  return !isStored && Boolean(selectMatch(state, gameId, matchId));
}

export function selectStoredEvents(state, matchId) {
  return state.documents.matchLog[matchId]?.events ?? NO_EVENTS;
}

/** Returns how many events the stored summary counts beyond the stored log. */
export function selectMissingEventCount(state, gameId, matchId) {
  const lastSeq = findMatch(state.documents.game[gameId], matchId)?.lastSeq ?? 0;
  return Math.max(lastSeq - selectStoredEvents(state, matchId).length, 0);
}

/** Skips a pending event that is already stored, or that another scorer's event has displaced. */
function appendPendingEvents(storedEvents, writes, matchId) {
  const log = [...storedEvents];
  for (const { type, payload } of writes) {
    const isMatchEvent = type === 'recordMatchEvent' && payload.matchId === matchId;
    if (isMatchEvent && payload.previousEventId === log.at(-1)?.id) log.push(payload.event);
  }
  return log;
}

function isPrefix(prefix, log) {
  return prefix.at(-1)?.id === log[prefix.length - 1]?.id;
}

/**
 * Returns a selector of one match's snapshot, with pending events. It continues from its previous
 * result, so the engine runs once for each new event.
 */
export function createSnapshotSelector(gameId, matchId) {
  let snapshot;
  return createSelector(
    [
      (state) => selectMatch(state, gameId, matchId),
      (state) => selectStoredEvents(state, matchId),
      selectPendingWrites,
    ],
    (match, storedEvents, writes) => {
      if (!match) return undefined;
      const log = appendPendingEvents(storedEvents, writes, matchId);
      const base = snapshot && isPrefix(snapshot.log, log) ? snapshot : createSnapshot(match);
      snapshot = advanceSnapshot(base, log.slice(base.log.length));
      return snapshot;
    },
  );
}
