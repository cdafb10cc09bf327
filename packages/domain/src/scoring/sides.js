export const TEAMS = ['A', 'B'];

export function getOpponent(team) {
  return team === 'A' ? 'B' : 'A';
}

/** Returns the team with the greater value in `score`, or `draw`. */
export function getLeader(score) {
  if (score.A === score.B) return 'draw';
  return score.A > score.B ? 'A' : 'B';
}

export function getTeamName(match, team) {
  return team === 'A' ? match.teamA : match.teamB;
}

/** For example "Chargers v Kings". */
export function formatFixture({ teamA, teamB }) {
  return `${teamA} v ${teamB}`;
}
