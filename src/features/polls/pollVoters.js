/** Returns the active `players` among `voterIds`, the user first. A closed poll can have others. */
export function listVoters(players, voterIds) {
  return players
    .filter((player) => voterIds.includes(player.userId))
    .sort((a, b) => Number(b.isCurrentUser) - Number(a.isCurrentUser));
}
