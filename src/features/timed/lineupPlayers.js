/** Returns the membership ids of `lineup` as `{ A, B }`. */
export function getLineupPlayerIds(lineup) {
  const listIds = (team) =>
    lineup.players.filter((player) => player.team === team).map((player) => player.membershipId);
  return { A: listIds('A'), B: listIds('B') };
}
