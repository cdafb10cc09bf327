// A letter or digit with its combining marks, so that a Devanagari vowel sign stays attached.
const INITIAL_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

/** Returns the initials of the first `maxCount` words, or the first symbol of a name without letters. */
export function getInitials(name, maxCount = 2) {
  const initials = name.split(' ').flatMap((word) => word.match(INITIAL_PATTERN) ?? []);
  if (initials.length === 0) return [...name][0] ?? '';
  return initials.slice(0, maxCount).join('').toUpperCase();
}

/** For example "Sameer, Tejas", or "Manish and 3 more" when there are over `maxCount` names. */
export function formatNameList(names, maxCount = 2) {
  if (names.length <= maxCount) return names.join(', ');
  const listedNames = names.slice(0, maxCount - 1);
  return `${listedNames.join(', ')} and ${names.length - listedNames.length} more`;
}

/** `player` is a Player of useRoster. */
export function getPlayerLabel(player) {
  return player.isCurrentUser ? 'You' : player.shortName;
}
