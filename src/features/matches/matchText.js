import { formatFixture, formatScoreline, getShortTeamName, getTeamName, TEAMS } from '@toli/domain';

// The characters that fit in an app bar or a list row on a small phone.
const MAX_TITLE_LENGTH = 28;

/** Returns `[{ A, B }]`: the score texts of each set, or of the match if it has no sets. */
export function listScoreColumns({ scores }) {
  const textsOfB = scores.B.text.split(' ');
  return scores.A.text.split(' ').map((text, index) => ({ A: text, B: textsOfB[index] }));
}

/** A side that has not batted has a dash as its `text`, and the reason as its `detail`. */
export function hasScore({ text }) {
  return /\d/.test(text);
}

function formatTeamScore(match, team) {
  const score = match.scores[team];
  return `${getShortTeamName(match, team)} ${hasScore(score) ? score.text : score.detail.toLowerCase()}`;
}

/** For example "Chargers 53/2 · Kings 52/3", or "21–17, 18–21" for a match of several sets. */
export function formatMatchScores(match) {
  const columns = listScoreColumns(match);
  if (columns.length === 1) return TEAMS.map((team) => formatTeamScore(match, team)).join(' · ');
  const firstTeam = match.winner === 'B' ? 'B' : 'A';
  return columns.map((column) => formatScoreline(column, firstTeam)).join(', ');
}

/** Returns the result, or the fixture of a live match, with short team names where it is long. */
export function formatMatchTitle(match) {
  const { resultText, winner } = match;
  const [teamA, teamB] = TEAMS.map((team) => getShortTeamName(match, team));
  if (!resultText) return formatFixture({ teamA, teamB });
  if (resultText.length <= MAX_TITLE_LENGTH || !TEAMS.includes(winner)) return resultText;
  return getShortTeamName(match, winner) + resultText.slice(getTeamName(match, winner).length);
}
