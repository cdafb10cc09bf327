import { formatCount, formatScoreline, resolveEvents } from '@toli/domain';
import { PointChips } from './components/PointChips';

function listRunningCounts(teams) {
  const counts = { A: 0, B: 0 };
  return teams.map((team) => {
    counts[team] += 1;
    return { team, label: formatScoreline(counts) };
  });
}

/** Describes unsent `events` in enough detail to score them again on another phone. */
export function describeEvents(events) {
  const resolvedEvents = resolveEvents(events);
  const teams = resolvedEvents
    .filter((event) => event.type === 'rally')
    .map((event) => event.payload.team);
  const setScores = resolvedEvents.findLast((event) => event.payload.sets)?.payload.sets;
  const scoresText = setScores?.map((score) => formatScoreline(score)).join(', ');
  if (teams.length === 0) {
    return { title: formatCount(events.length, 'score change'), caption: scoresText };
  }
  return {
    title: formatCount(teams.length, 'rally', 'rallies'),
    caption: scoresText ? `Corrected to ${scoresText}` : 'Won by each side, in order',
    detail: <PointChips points={listRunningCounts(teams)} />,
  };
}
