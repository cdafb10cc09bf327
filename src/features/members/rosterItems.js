import { formatCount, listActiveMemberships } from '@toli/domain';
import { markFirstAndLast } from '../../utils/collections';

export const MIN_SEARCHABLE_PLAYER_COUNT = 10;

/** For example "15 members · 3 guests". */
export function formatRosterSize(players) {
  const guestCount = players.filter((player) => player.isGuest).length;
  const memberText = formatCount(players.length - guestCount, 'member');
  return guestCount === 0 ? memberText : `${memberText} · ${formatCount(guestCount, 'guest')}`;
}

/** Returns the user first, then the captains, then the others by games played and by name. */
export function sortPlayers(players, gameCountsById = {}) {
  return [...players].sort(
    (a, b) =>
      Number(b.isCurrentUser) - Number(a.isCurrentUser) ||
      Number(b.role === 'captain') - Number(a.role === 'captain') ||
      (gameCountsById[b.id] ?? 0) - (gameCountsById[a.id] ?? 0) ||
      a.name.localeCompare(b.name),
  );
}

/** Returns the list items of one section: `header` (SectionHeader props), then one for each player. */
export function buildSectionItems(header, players) {
  if (players.length === 0) return [];
  return [
    { type: 'header', key: header.title, header },
    ...markFirstAndLast(players.map((player) => ({ type: 'player', key: player.id, player }))),
  ];
}

/** For example "18 players". */
export function formatPlayerCount(group) {
  return formatCount(listActiveMemberships(group).length, 'player');
}
