// The game, scorer and scorecard link to each other, so each returns to an open one if there is one.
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

/** Returns the menu item that leads from a match to its game. */
export function buildGameMenuItem(navigation, gameId) {
  return {
    icon: 'calendar-outline',
    title: 'Open game',
    caption: 'Players, cost and other matches',
    onPress: () => navigation.navigate('GameDetail', { gameId }, NAVIGATION_OPTIONS),
  };
}

/** Closes every open screen of the match. */
export function leaveMatch(navigation, matchId) {
  const { routes } = navigation.getState();
  const firstIndex = routes.findIndex((route) => route.params?.matchId === matchId);
  navigation.pop(routes.length - firstIndex);
}
