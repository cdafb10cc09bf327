/** Any member can post a match's first card. Only a captain can replace it. */
export function canPostCard(match, membership) {
  return membership.role === 'captain' || !match.post?.card;
}

/** Returns the match's `post` after `newPost`. A post without a card replaces nothing. */
export function mergePost(match, newPost) {
  return newPost.card ? newPost : (match.post ?? newPost);
}

/** Returns `post` as a shared scorecard, for a change that makes its card's image outdated. */
export function removePostedCard(post) {
  return post ? { ...post, card: null } : null;
}

/** Returns the fields of `match` after a pick. A posted card that names another player is removed. */
export function buildPickChanges({ playerOfMatchId, post = null }, membershipId) {
  const isChanged = membershipId !== playerOfMatchId;
  return {
    playerOfMatchId: membershipId,
    post: isChanged ? removePostedCard(post) : post,
  };
}
