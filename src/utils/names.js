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
