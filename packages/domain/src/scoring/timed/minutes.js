// A payload's `clock` is its match minute as a string: "36", or "25+2" in added time.

export const MAX_MINUTE = 999;
export const MAX_ADDED_MINUTE = 99;

const MINUTE_SUFFIX = /['’′]|(st|nd|rd|th)?(minutes?|mins?|m)?\.?$/g;
const CLOCK_PATTERN = /^0*([1-9]\d{0,2})(?:\+0*([1-9]\d?))?$/;

export function joinClock(minute, addedMinute) {
  return addedMinute > 0 ? `${minute}+${addedMinute}` : String(minute);
}

export function splitClock(clock) {
  const [minute, addedMinute = 0] = clock.split('+').map(Number);
  return { minute, addedMinute };
}

/** Returns a number that increases with `clock`: "25+2" sorts between "25" and "26". */
export function getClockSortKey(clock) {
  const { minute, addedMinute } = splitClock(clock);
  return minute * (MAX_ADDED_MINUTE + 1) + addedMinute;
}

/** Returns the `clock` for typed `text`, such as "12'", "12th min" or "45 + 2", or else null. */
export function parseClock(text) {
  const compactText = text.toLowerCase().replace(/\s/g, '').replace(MINUTE_SUFFIX, '');
  const parts = compactText.match(CLOCK_PATTERN);
  return parts && joinClock(Number(parts[1]), Number(parts[2] ?? 0));
}

export function formatClock(clock) {
  return `${clock}'`;
}
