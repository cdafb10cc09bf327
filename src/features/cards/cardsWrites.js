import { buildPickChanges, mergePost } from '@toli/domain';

function updateMatch(game, matchId, buildChanges) {
  const matches = game.matches.map((match) =>
    match.id === matchId ? { ...match, ...buildChanges(match) } : match,
  );
  return { ...game, matches };
}

export const CARD_WRITES = {
  setPlayerOfMatch: {
    buildRequest: ({ matchId, membershipId }) => ({
      method: 'PUT',
      url: `/matches/${matchId}/player-of-match`,
      data: { membershipId },
    }),
    describeWrite: ({ playerName }) => ({
      icon: 'star-outline',
      title: 'Player of the Match',
      caption: playerName,
    }),
    applyToGame: (game, { matchId, membershipId }) =>
      updateMatch(game, matchId, (match) => buildPickChanges(match, membershipId)),
  },
  postMatch: {
    buildRequest: ({ matchId, post }) => ({
      method: 'PUT',
      url: `/matches/${matchId}/post`,
      data: { mediaId: post.card?.mediaId },
    }),
    describeWrite: ({ post, resultText }) => ({
      icon: post.card ? 'image-outline' : 'scoreboard-outline',
      title: post.card ? 'Match card posted' : 'Scorecard shared',
      caption: resultText,
    }),
    applyToGame: (game, { matchId, post }) =>
      updateMatch(game, matchId, (match) => ({ post: mergePost(match, post) })),
  },
};
