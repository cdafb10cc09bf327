import { normalizeText } from '../input/text.js';
import { PAISE_PER_RUPEE } from './rupees.js';

export const MAX_AMOUNT_PAISE = 100_000_000;

const DEVANAGARI_DIGITS = '०१२३४५६७८९';
const CURRENCY_PREFIX = /^(₹|rs\.?|inr|rupees?) ?/i;
const CURRENCY_SUFFIX = / ?(₹|rs\.?|inr|rupees?)? ?(\/[-=]?)?$/i;
// Ungrouped (100000), Indian grouping (1,00,000) or international grouping (100,000).
const AMOUNT_PATTERN = /^(\d+|[1-9]\d?(?:,\d\d)*,\d{3}|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;

/** Returns `text` with ASCII digits, commas as separators and no currency marks. */
function normalizeAmount(text) {
  return normalizeText(text)
    .replace(/[०-९]/g, (digit) => DEVANAGARI_DIGITS.indexOf(digit))
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '')
    .replace(/, | /g, ',');
}

/** Returns the amount in `text` in paise, or null unless `text` is exactly one clear amount. */
export function parseRupees(text) {
  const match = normalizeAmount(text).match(AMOUNT_PATTERN);
  if (!match) return null;
  const [, rupees, fraction = ''] = match;
  const paise =
    Number(rupees.replace(/,/g, '')) * PAISE_PER_RUPEE + Number(fraction.padEnd(2, '0'));
  return Number.isSafeInteger(paise) ? paise : null;
}

/** Returns the reason that `text` is not an amount of at most MAX_AMOUNT_PAISE, or null. */
export function findAmountViolation(text) {
  const amountPaise = parseRupees(text);
  if (amountPaise !== null && amountPaise <= MAX_AMOUNT_PAISE) return null;
  const amount = normalizeAmount(text);
  if (AMOUNT_PATTERN.test(amount)) return 'too_large';
  if (/^[-−–]/.test(amount)) return 'negative';
  if (/^[\d,]+\.\d{3,}$/.test(amount)) return 'too_many_decimals';
  if (/^[\d,.]+$/.test(amount)) return 'misplaced_separator';
  return 'not_a_number';
}
