import { normalizeText } from '../input/text.js';

/** Returns the members and guests of `group` who have not left or been removed. */
export function listActiveMemberships(group) {
  return group.memberships.filter((membership) => !membership.isArchived);
}

/** Returns the active membership of `userId` in `group`, or undefined. */
export function findUserMembership(group, userId) {
  return listActiveMemberships(group).find((membership) => membership.userId === userId);
}

/** Ignores letter case, Latin accents, apostrophes and full stops: "dsouza" equals "D’Souza". */
function buildSearchKey(text) {
  return normalizeText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase();
}

/** Returns the `memberships` whose name contains every word of `searchText`. */
export function searchMemberships(memberships, searchText) {
  const words = buildSearchKey(searchText).split(' ');
  return memberships.filter(({ name }) =>
    words.every((word) => buildSearchKey(name).includes(word)),
  );
}
