import { formatCount, getTeamName, SPORT_NAMES, summarizePlayers, TEAMS } from '@toli/domain';
import { formatDay } from '../../utils/dates';
import { hasScore } from './matchText';

const MAX_LEADER_COUNT = 3;

/** The figures that a message lists, in the sports that have them. */
const NOUNS_BY_FIGURE = { runs: 'run', wickets: 'wicket', goalCount: 'goal', points: 'point' };

/** For example "Arjun 51 runs, Rohan 14 runs". */
function formatLeaders(players, figureName, getPlayer) {
  return players
    .map(({ membershipId, figures }) => ({
      ...getPlayer(membershipId),
      count: figures[figureName],
    }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_LEADER_COUNT)
    .map(
      ({ shortName, count }) => `${shortName} ${formatCount(count, NOUNS_BY_FIGURE[figureName])}`,
    )
    .join(', ');
}

function formatScore(score) {
  if (!hasScore(score)) return score.detail;
  const text = score.text.split(' ').join(', ');
  return score.detail ? `${text} (${score.detail})` : text;
}

function formatTeam({ match, state, roster }, team) {
  const players = summarizePlayers(state).filter((player) => player.team === team);
  return [
    `${getTeamName(match, team)}: ${formatScore(match.scores[team])}`,
    ...Object.keys(NOUNS_BY_FIGURE).map((name) => formatLeaders(players, name, roster.getPlayer)),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Returns the scorecard of `session` as a chat message. */
export function formatScorecardMessage(session) {
  const { game, group, match } = session;
  const gameText = `${group.name} · ${SPORT_NAMES[match.sport]} · ${formatDay(game.startsAt)}`;
  return [
    `${match.resultText || 'Live now'}\n${gameText}`,
    ...TEAMS.map((team) => formatTeam(session, team)),
    'Scored on Toli',
  ].join('\n\n');
}
