import { formatRupees } from './rupees.js';

test.each([
  [0, '₹0'],
  [15000, '₹150'],
  [180005, '₹1,800.05'],
  [12000000, '₹1,20,000'],
  [-40000, '−₹400'],
])('formatRupees formats %i paise as %s', (amountPaise, expected) => {
  expect(formatRupees(amountPaise)).toBe(expected);
});
