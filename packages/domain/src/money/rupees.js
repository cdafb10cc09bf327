import { formatInteger } from '../input/text.js';

export const PAISE_PER_RUPEE = 100;

/** Returns `amountPaise` with Indian digit grouping, for example "₹1,20,000" or "₹86.40". */
export function formatRupees(amountPaise) {
  const sign = amountPaise < 0 ? '−' : '';
  const rupees = Math.floor(Math.abs(amountPaise) / PAISE_PER_RUPEE);
  const paise = Math.abs(amountPaise) % PAISE_PER_RUPEE;
  const fraction = paise === 0 ? '' : `.${String(paise).padStart(2, '0')}`;
  return `${sign}₹${formatInteger(rupees)}${fraction}`;
}
