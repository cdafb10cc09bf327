import { getTeamName, SPORT_NAMES, TEAMS } from '@toli/domain';
import { formatDay } from '../../utils/dates';

/** Returns `[{ A, B }]`: the score texts of each set, or of the match if it has no sets. */
export function listScoreColumns({ scores }) {
  const textsOfB = scores.B.text.split(' ');
  return scores.A.text.split(' ').map((text, index) => ({ A: text, B: textsOfB[index] }));
}

/** For example "Chargers 53/2 · Kings 52/3", or "21–17, 18–21" for a match of several sets. */
export function formatScoreLine(match) {
  const columns = listScoreColumns(match);
  if (columns.length > 1) return columns.map(({ A, B }) => `${A}–${B}`).join(', ');
  return TEAMS.map((team) => `${getTeamName(match, team)} ${match.scores[team].text}`).join(' · ');
}

function formatTeamScore(match, team) {
  const { text, detail } = match.scores[team];
  return `${getTeamName(match, team)}: ${text}${detail ? ` (${detail})` : ''}`;
}

/** Returns the scorecard as a chat message. */
export function formatScorecardMessage({ game, group, match }) {
  return [
    match.resultText || 'Live now',
    ...TEAMS.map((team) => formatTeamScore(match, team)),
    '',
    `${group.name} · ${SPORT_NAMES[match.sport]} · ${formatDay(game.startsAt)}`,
    'Scored on Toli',
  ].join('\n');
}
