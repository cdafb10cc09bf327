import { formatScoreline, getSetName, getTeamName } from '@toli/domain';

/** Returns `{ rally, setIndex }` for the event that last changed the score, if that is a rally. */
export function findLastRally({ state, events }) {
  const lastEvent = events.findLast(({ type }) => type === 'rally' || type === 'sets_replaced');
  if (lastEvent?.type !== 'rally') return null;
  const setIndex = state.sets.findLastIndex((set) => set.rallies.length > 0);
  return { rally: state.sets[setIndex].rallies.at(-1), setIndex };
}

/** Returns the `{ title, caption }` of the scorer's last-event row. */
export function describeLastRally(session) {
  const { match, state, events } = session;
  const caption = `Tap the side that won the ${state.sport === 'tennis' ? 'point' : 'rally'}`;
  const lastRally = findLastRally(session);
  if (!lastRally) {
    const isCorrected = events.some(({ type }) => type === 'sets_replaced');
    return { title: isCorrected ? 'Score corrected' : 'Ready to play', caption };
  }

  const { rally, setIndex } = lastRally;
  const teamName = getTeamName(match, rally.team);
  if (state.sets[setIndex].winner) {
    return {
      title: `${getSetName(state, setIndex)} to ${teamName}`,
      caption: `Won ${formatScoreline(rally.score, rally.team)}`,
    };
  }
  if (rally.isGameWon) return { title: `Game to ${teamName}`, caption };
  if (rally.isScoreless) return { title: rally.isSideOut ? 'Side out' : 'Second server', caption };
  return { title: `Point to ${teamName}`, caption };
}
