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

/** `team` is `A`, `B` or `both`. */
function listLeaderLines({ state, roster }, team) {
  const players = summarizePlayers(state).filter((player) => player.team === team);
  return Object.keys(NOUNS_BY_FIGURE)
    .map((figureName) => formatLeaders(players, figureName, roster.getPlayer))
    .filter(Boolean);
}

function formatTeam(session, team) {
  const { match } = session;
  const heading = `${getTeamName(match, team)}: ${formatScore(match.scores[team])}`;
  return [heading, ...listLeaderLines(session, team)].join('\n');
}

/** These players' figures are totals over both teams, so neither team lists them. */
function formatBothSides(session) {
  const lines = listLeaderLines(session, 'both');
  return lines.length > 0 ? ['For both sides', ...lines].join('\n') : '';
}

/** Returns the scorecard of `session` as a chat message. */
export function formatScorecardMessage(session) {
  const { game, group, match } = session;
  const gameText = `${group.name} · ${SPORT_NAMES[match.sport]} · ${formatDay(game.startsAt)}`;
  return [
    `${match.resultText || 'Live now'}\n${gameText}`,
    ...TEAMS.map((team) => formatTeam(session, team)),
    formatBothSides(session),
    'Scored on Toli',
  ]
    .filter(Boolean)
    .join('\n\n');
}
