import { formatFixture, getStatusForMatches } from '@toli/domain';
import { sportIcons } from '../../theme';
import { appendIfAbsent, updateById } from '../../utils/collections';
import { EVENT_WRITES } from './eventWrites';

function replaceMatches(game, matches) {
  return { ...game, matches, status: getStatusForMatches(game.status, matches.length > 0) };
}

export const MATCH_WRITES = {
  ...EVENT_WRITES,
  createMatch: {
    buildRequest: ({ gameId, match }) => ({
      method: 'POST',
      url: `/games/${gameId}/matches`,
      data: {
        id: match.id,
        sport: match.sport,
        teamA: match.teamA,
        teamB: match.teamB,
        players: match.players,
        rulesJson: match.rulesJson,
        enteredLive: match.enteredLive,
        installationId: match.scorerInstallationId,
      },
    }),
    describeWrite: ({ match }) => ({
      icon: sportIcons[match.sport],
      title: match.enteredLive ? 'Match started' : 'Match added',
      caption: formatFixture(match),
    }),
    applyToGame: (game, { match }) => replaceMatches(game, appendIfAbsent(game.matches, match)),
  },
  deleteMatch: {
    buildRequest: ({ gameId, matchId }) => ({
      method: 'DELETE',
      url: `/games/${gameId}/matches/${matchId}`,
    }),
    describeWrite: ({ fixture }) => ({
      icon: 'trash-can-outline',
      title: 'Match deleted',
      caption: fixture,
    }),
    applyToGame: (game, { matchId }) =>
      replaceMatches(
        game,
        game.matches.filter((match) => match.id !== matchId),
      ),
  },
  handOverScoring: {
    buildRequest: ({ matchId, membershipId, installationId }) => ({
      method: 'POST',
      url: `/matches/${matchId}/handover`,
      data: { membershipId, installationId },
    }),
    describeWrite: ({ scorerName }) => ({
      icon: 'account-arrow-right-outline',
      title: `Scoring handed to ${scorerName}`,
    }),
    applyToGame: (game, { matchId, membershipId }) => ({
      ...game,
      matches: updateById(game.matches, matchId, {
        scorerId: membershipId,
        scorerInstallationId: null,
      }),
    }),
  },
};
