/** Opens the scorer of a live match, or the scorecard of a finished one. */
export function openMatch(navigation, gameId, match) {
  const routeName = match.status === 'live' ? 'Scorer' : 'Scorecard';
  navigation.navigate(routeName, { gameId, matchId: match.id }, { pop: true });
}

/** Closes every open screen of the match. */
export function leaveMatch(navigation, matchId) {
  const { routes } = navigation.getState();
  const firstIndex = routes.findIndex((route) => route.params?.matchId === matchId);
  navigation.pop(routes.length - firstIndex);
}
