import { createSelector } from '@reduxjs/toolkit';
import { compareTimes, getCurrentUsage } from '@toli/domain';
import { selectGamesById, selectGroupsById } from '../../sync/documentSelectors';
import { UNSENT_VERSION } from '../../sync/documentVersion';
import { selectUser } from '../auth/authSlice';
import { plansApi } from './plansApi';

const selectUsageQuery = plansApi.endpoints.getUsage.select();

/** Returns the cached groups that the user owns, oldest first. */
export const selectOwnedGroups = createSelector(
  [selectGroupsById, selectUser],
  (groupsById, user) =>
    Object.values(groupsById)
      .filter((group) => group.ownerId === user.id)
      .sort((a, b) => compareTimes(a.createdAt, b.createdAt)),
);

/** Returns the usage in the month of `now`, including games that are still in the queue. */
export const selectUsage = createSelector(
  [
    (state) => selectUsageQuery(state).data,
    selectGamesById,
    selectOwnedGroups,
    (state, now) => now,
  ],
  (account, gamesById, ownedGroups, now) => {
    const usage = getCurrentUsage(account?.usage, now);
    const unsentGames = Object.values(gamesById).filter(
      (game) =>
        game.version === UNSENT_VERSION && ownedGroups.some((group) => group.id === game.groupId),
    );
    return {
      month: usage.month,
      gamesCreated: usage.gamesCreated + unsentGames.length,
      bonusUsed: usage.bonusUsed || unsentGames.some((game) => game.isBonus),
    };
  },
);
