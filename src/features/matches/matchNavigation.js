// The scorer and the scorecard link to each other, so each returns to an open one if there is one.
const NAVIGATION_OPTIONS = { pop: true };

export function openScorer(navigation, gameId, matchId) {
  navigation.navigate('Scorer', { gameId, matchId }, NAVIGATION_OPTIONS);
}

export function openScorecard(navigation, gameId, matchId) {
  navigation.navigate('Scorecard', { gameId, matchId }, NAVIGATION_OPTIONS);
}

export function openMatch(navigation, gameId, match) {
  if (match.status === 'live') openScorer(navigation, gameId, match.id);
  else openScorecard(navigation, gameId, match.id);
}

/** Closes every open screen of the match. */
export function leaveMatch(navigation, matchId) {
  const { routes } = navigation.getState();
  const firstIndex = routes.findIndex((route) => route.params?.matchId === matchId);
  navigation.pop(routes.length - firstIndex);
}
