import {
  findAmountViolation,
  findUserMembership,
  formatRupees,
  MAX_AMOUNT_PAISE,
  normalizeText,
  parseRupees,
} from '@toli/domain';
import { array, string } from 'yup';

const AMOUNT_MESSAGES = {
  too_large: `Keep it to ${formatRupees(MAX_AMOUNT_PAISE)} or less.`,
  negative: 'An amount can’t be negative.',
  too_many_decimals: 'Paise take two digits at most, like 86.40.',
  misplaced_separator: 'A comma or point is out of place. Write it like 1,800 or 86.40.',
  not_a_number: 'Enter one amount in digits, like 1,800.',
};

/** The text of an optional amount. */
export const amountField = string()
  .transform(normalizeText)
  .test((text, { createError }) => {
    const violation = text && findAmountViolation(text);
    return violation ? createError({ message: AMOUNT_MESSAGES[violation] }) : true;
  });

export const costFieldSchemas = {
  totalCost: amountField,
  sponsors: array(),
  collectorId: string(),
  collectorUpiId: string().nullable(),
};

/** Returns the text of an amount field, which shows its own rupee sign. */
export function formatAmountInput(amountPaise) {
  return amountPaise ? formatRupees(amountPaise).replace('₹', '') : '';
}

/** Returns the values of CostFields for `game`, or for a new game of `group` if it is undefined. */
export function buildCostDefaults(game, group) {
  return {
    totalCost: formatAmountInput(game?.totalCostPaise),
    sponsors: game?.sponsors ?? [],
    collectorId: game?.collectorId ?? findUserMembership(group, group.ownerId).id,
    // Null, for a collector who has deleted their account, is kept until a captain enters one.
    collectorUpiId: game?.collectorId ? game.collectorUpiId : group.upiId,
  };
}

export function convertCostValues({ totalCost, sponsors, collectorId, collectorUpiId }) {
  return { totalCostPaise: parseRupees(totalCost) || null, sponsors, collectorId, collectorUpiId };
}
