import { DAY_MS } from '../durations.js';
import { getIndiaFields, parseIndiaTime } from './indiaTime.js';

const WEEK_MS = 7 * DAY_MS;

/**
 * Returns `{ occurrenceDate, startsAt }` for the first `weekday` after `latestOccurrenceDate` whose
 * `timeOfDay` is after `now`. The series' fields are in Asia/Kolkata.
 */
export function computeNextOccurrence({ weekday, timeOfDay, latestOccurrenceDate }, now) {
  const latestStart = parseIndiaTime(latestOccurrenceDate, timeOfDay);
  const dayCount = (weekday - getIndiaFields(latestStart).weekday + 7) % 7 || 7;
  const firstStartMs = latestStart.getTime() + dayCount * DAY_MS;
  const missedWeekCount = Math.max(Math.floor((now.getTime() - firstStartMs) / WEEK_MS) + 1, 0);
  const startsAt = new Date(firstStartMs + missedWeekCount * WEEK_MS).toISOString();
  return { occurrenceDate: getIndiaFields(startsAt).date, startsAt };
}
