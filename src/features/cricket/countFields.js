import { BALLS_PER_OVER, MAX_OVER_COUNT, parseOvers } from '@toli/domain';
import { number } from 'yup';

/** Returns a schema whose value is `parse(text)`, or undefined for blank text. */
function buildNumberField(parse, message) {
  return number()
    .transform((_value, text) => (text.trim() === '' ? undefined : (parse(text) ?? NaN)))
    .typeError(message);
}

function parseCount(text) {
  return /^\d+$/.test(text.trim()) ? Number(text) : null;
}

export const runsField = buildNumberField(parseCount, 'Use digits only.').max(999, 'At most 999.');

export const wicketsField = buildNumberField(parseCount, 'Use digits only.').max(99, 'At most 99.');

/** The value is a count of balls. */
export const oversField = buildNumberField(parseOvers, 'Overs, then 0 to 5 balls, like 7.4.').max(
  MAX_OVER_COUNT * BALLS_PER_OVER,
  `At most ${MAX_OVER_COUNT}.`,
);
