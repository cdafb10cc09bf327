import { HOUR_MS, MINUTE_MS } from '../durations.js';

// Asia/Kolkata is UTC+05:30 and has no daylight saving time.
const UTC_OFFSET_MS = 5 * HOUR_MS + 30 * MINUTE_MS;

const WEEKDAY_NAMES = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Returns a Date whose UTC fields are the Asia/Kolkata fields of `time`. */
function shiftToIndia(time) {
  return new Date(new Date(time).getTime() + UTC_OFFSET_MS);
}

/** Returns `date` (YYYY-MM-DD), `timeOfDay` (HH:mm) and `weekday` (0 is Sunday) in Asia/Kolkata. */
export function getIndiaFields(time) {
  const shifted = shiftToIndia(time);
  const [date, clockText] = shifted.toISOString().split('T');
  return { date, timeOfDay: clockText.slice(0, 5), weekday: shifted.getUTCDay() };
}

/** Returns the Date of `timeOfDay` (HH:mm) on `date` (YYYY-MM-DD) in Asia/Kolkata. */
export function parseIndiaTime(date, timeOfDay) {
  return new Date(Date.parse(`${date}T${timeOfDay}:00Z`) - UTC_OFFSET_MS);
}

/** For example "Sun 2 May". */
export function formatIndiaDay(time) {
  const shifted = shiftToIndia(time);
  const weekdayName = WEEKDAY_NAMES[shifted.getUTCDay()];
  return `${weekdayName} ${shifted.getUTCDate()} ${MONTH_NAMES[shifted.getUTCMonth()]}`;
}

/** For example "7:00 am". */
export function formatIndiaTime(time) {
  const shifted = shiftToIndia(time);
  const hours = shifted.getUTCHours();
  const minutesText = String(shifted.getUTCMinutes()).padStart(2, '0');
  return `${hours % 12 || 12}:${minutesText} ${hours < 12 ? 'am' : 'pm'}`;
}
