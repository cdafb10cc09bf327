import { weakMapMemoize } from '@reduxjs/toolkit';
import { getFirstName } from '@toli/domain';
import { useSelector } from 'react-redux';
import { selectUser } from '../auth/authSlice';
import { useGroup } from './useGroup';

/**
 * A membership with the fields that screens show.
 * @typedef {import('../../api/schema').components['schemas']['Membership'] &
 *   { shortName: string, isGuest: boolean, isCurrentUser: boolean }} Player
 */

const EMPTY_GROUP = { memberships: [] };

/** Returns the first name, or the whole name if another active player has the same first name. */
function getShortName(membership, memberships) {
  const firstName = getFirstName(membership.name);
  const isShared = memberships.some(
    (other) =>
      other !== membership &&
      !other.isArchived &&
      other.name.startsWith(firstName) &&
      getFirstName(other.name) === firstName,
  );
  return isShared ? membership.name : firstName;
}

export const buildRoster = weakMapMemoize(({ memberships, ownerId }, userId) => {
  const allPlayers = memberships.map((membership) => ({
    ...membership,
    shortName: getShortName(membership, memberships),
    isGuest: membership.role === 'guest',
    isCurrentUser: membership.userId === userId,
  }));
  const playersById = new Map(allPlayers.map((player) => [player.id, player]));
  const players = allPlayers.filter((player) => !player.isArchived);
  const viewer = players.find((player) => player.isCurrentUser);
  return {
    players,
    viewer,
    isCaptain: viewer?.role === 'captain',
    isOwner: ownerId === userId,
    // A game can name a new player before this phone has refetched the group.
    getPlayer: (id) => playersById.get(id) ?? { id, name: 'New player', shortName: 'New player' },
  };
});

/**
 * Returns the cached group's active `players`, the user's own row as `viewer` (undefined in the
 * example group), `isCaptain`, `isOwner`, and `getPlayer(id)`, which also finds archived players.
 */
export function useRoster(groupId) {
  return buildRoster(useGroup(groupId) ?? EMPTY_GROUP, useSelector(selectUser).id);
}
