import { formatCount } from '../input/text.js';
import { STATISTICS_BY_SPORT } from './statistics.js';

/** For example "38 innings" or "12 matches". Runs that were entered later belong to no innings. */
export function formatAppearances(totals, counterName) {
  const isInningsBased = counterName === 'runs' && totals.inningsCount > 0 && !totals.enteredRuns;
  if (isInningsBased) return `${totals.inningsCount} innings`;
  return formatCount(totals.matchCount, 'match', 'matches');
}

/** Returns a player's headline `value` with its `caption`, and the sport's `[{ label, text }]`. */
export function describeSportTotals(sport, totals) {
  const { headline, statistics } = STATISTICS_BY_SPORT[sport];
  const value = totals[headline.counterName];
  const unitText = value === 1 ? headline.unit : `${headline.unit}s`;
  return {
    value,
    caption: `${unitText} in ${formatAppearances(totals, headline.counterName)}`,
    statistics: statistics.map(({ label, formatValue }) => ({ label, text: formatValue(totals) })),
  };
}

/**
 * Returns the headline `values` in `recentFigures`, with their `caption`. A match in which the player
 * has no such figure, such as one in which they did not bat, is omitted.
 */
export function describeRecentFigures(sport, recentFigures) {
  const { counterName } = STATISTICS_BY_SPORT[sport].headline;
  const values = recentFigures.flatMap((figures) => figures[counterName] ?? []);
  const countText =
    sport === 'cricket'
      ? `${values.length} innings`
      : formatCount(values.length, 'match', 'matches');
  return { values, caption: `Last ${countText}` };
}
