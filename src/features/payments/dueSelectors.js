import { createSelector } from '@reduxjs/toolkit';
import {
  canManagePayments,
  compareTimes,
  computeGameSplit,
  computeShare,
  computeShares,
  isShareOpen,
} from '@toli/domain';
import { listTargetIds, selectGamesById, selectGroupsById } from '../../sync/documentSelectors';
import { selectPendingWrites } from '../../sync/queueSlice';
import { selectSyncSummary } from '../../sync/syncSummary';
import { selectUser } from '../auth/authSlice';
import { buildRoster } from '../groups/useRoster';
import { PAYMENT_ENTRY_WRITES } from './paymentsWrites';

/**
 * A due is a Share with the fields of the API's Due, whether it comes from a cached game or from
 * the user's due list. It also has:
 * - `isManaged`: the user can confirm, mark and waive it.
 * - `isPending`: a change to it is waiting for a signal.
 */

const selectUserId = (state) => selectUser(state).id;

export const selectDueList = (state) => state.documents.dueList[selectUserId(state)];

const selectEntryWrites = createSelector([selectPendingWrites], (writes) =>
  writes.filter((write) => write.type in PAYMENT_ENTRY_WRITES),
);

const selectDueSources = createSelector(
  [
    selectDueList,
    selectGamesById,
    selectGroupsById,
    selectEntryWrites,
    selectUserId,
    (state) => selectSyncSummary(state).state === 'sending',
  ],
  (dueList, gamesById, groupsById, writes, userId, isSending) => ({
    listedDues: dueList?.dues ?? [],
    delayedEntries: isSending ? [] : writes.flatMap((write) => write.payload.entries),
    gamesById,
    groupsById,
    writes,
    userId,
  }),
);

function isSharePending({ delayedEntries }, gameId, membershipId) {
  return delayedEntries.some(
    (entry) => entry.gameId === gameId && entry.membershipId === membershipId,
  );
}

function buildGameDues(sources, gameId) {
  const game = sources.gamesById[gameId];
  const group = sources.groupsById[game?.groupId];
  if (!group) return [];
  const { getPlayer, viewer } = buildRoster(group, sources.userId);
  const gameFields = {
    gameId,
    gameStatus: game.status,
    groupName: group.name,
    sport: game.sport,
    startsAt: game.startsAt,
    split: computeGameSplit(game),
    collector: getPlayer(game.collectorId),
    collectorUpiId: game.collectorUpiId,
    isManaged: canManagePayments(game, viewer),
  };
  return computeShares(game).map((share) => ({
    ...gameFields,
    ...game.shareDetails?.[share.membershipId],
    ...share,
    payer: getPlayer(share.membershipId),
    isPending: isSharePending(sources, gameId, share.membershipId),
  }));
}

function buildListedDue(sources, due) {
  const { gameId, membershipId } = due;
  const convertPerson = (person) => ({
    ...person,
    isGuest: person.userId === null,
    isCurrentUser: person.userId === sources.userId,
  });
  const { payments } = sources.writes.reduce(
    (game, { type, payload }) => PAYMENT_ENTRY_WRITES[type].applyToGame(game, payload),
    { id: gameId, payments: due.payments },
  );
  const ownPayments = payments.filter((payment) => payment.membershipId === membershipId);
  return {
    ...due,
    ...computeShare({ ...due, payments: ownPayments }),
    payer: convertPerson(due.payer),
    collector: convertPerson(due.collector),
    isManaged: due.collector.userId === sources.userId,
    isPending: isSharePending(sources, gameId, membershipId),
  };
}

/** Returns the dues of one game from the cached game or the due list, whichever is newer. */
function buildNewestDues(sources, gameId) {
  const game = sources.gamesById[gameId];
  const listedDues = sources.listedDues.filter((due) => due.gameId === gameId);
  const isCached = Boolean(sources.groupsById[game?.groupId]);
  if (isCached && listedDues.every((due) => due.gameVersion <= game.version)) {
    return buildGameDues(sources, gameId);
  }
  return listedDues.map((due) => buildListedDue(sources, due));
}

/** Returns a due for every share of the cached game `gameId`. */
export const selectGameDues = createSelector(
  [selectDueSources, (state, gameId) => gameId],
  buildGameDues,
);

/** Returns what the user owes for `gameIds`, including estimates. */
export function selectPayableDues(state, gameIds) {
  return gameIds
    .flatMap((gameId) => buildNewestDues(selectDueSources(state), gameId))
    .filter((due) => due.payer.isCurrentUser && due.status === 'owed');
}

/** Returns the open or pending dues that the user pays or collects, oldest game first. */
export const selectOpenDues = createSelector(
  [selectDueSources, selectPendingWrites],
  (sources, writes) => {
    const gameIds = new Set([
      ...sources.listedDues.map((due) => due.gameId),
      ...writes.flatMap(({ payload }) => listTargetIds(payload, 'gameId')),
    ]);
    return [...gameIds]
      .flatMap((gameId) => buildNewestDues(sources, gameId))
      .filter((due) => due.payer.isCurrentUser || due.collector.isCurrentUser)
      .filter((due) => isShareOpen(due) || due.isPending)
      .sort((a, b) => compareTimes(a.startsAt, b.startsAt));
  },
);
