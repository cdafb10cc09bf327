export const TEAMS = ['A', 'B'];

const MIN_SHORT_NAME_LENGTH = 4;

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

function getLastWord(name) {
  return name.split(' ').at(-1);
}

/** Returns "Kings" for "Misal Kings". A name such as "Pashan FC" or "Sneha and Rohan" stays whole. */
export function getShortTeamName(match, team) {
  const name = getTeamName(match, team);
  const lastWord = getLastWord(name);
  const isPair = / (and|&) /i.test(name);
  const isDistinct = lastWord !== getLastWord(getTeamName(match, getOpponent(team)));
  return isDistinct && !isPair && lastWord.length >= MIN_SHORT_NAME_LENGTH ? lastWord : name;
}

/** For example "Chargers v Kings". */
export function formatFixture({ teamA, teamB }) {
  return `${teamA} v ${teamB}`;
}
