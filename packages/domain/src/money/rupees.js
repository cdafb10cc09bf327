export const PAISE_PER_RUPEE = 100;

/**
 * Returns `amountPaise` with Indian digit grouping, for example "₹1,20,000" or "₹86.40".
 * Intl.NumberFormat is not used because its output on Hermes varies by operating system.
 */
export function formatRupees(amountPaise) {
  const sign = amountPaise < 0 ? '−' : '';
  const rupees = Math.floor(Math.abs(amountPaise) / PAISE_PER_RUPEE);
  const paise = Math.abs(amountPaise) % PAISE_PER_RUPEE;
  const groupedRupees = String(rupees).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
  const fraction = paise === 0 ? '' : `.${String(paise).padStart(2, '0')}`;
  return `${sign}₹${groupedRupees}${fraction}`;
}
