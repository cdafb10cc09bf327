import { findAmountViolation, parseRupees } from './rupeesInput.js';

test.each([
  ['1800', 180000],
  ['1,800', 180000],
  ['₹ 1,800.50', 180050],
  ['Rs. 1800/-', 180000],
  ['rs.1800', 180000],
  ['INR 1,800', 180000],
  ['1800 rupees', 180000],
  [' 1 800 ', 180000],
  ['१८००', 180000],
  ['1,00,000', 10000000],
  ['100,000', 10000000],
  ['86.4', 8640],
  ['19.99', 1999],
  ['0', 0],
])('parseRupees reads %j as %i paise', (text, expected) => {
  expect(parseRupees(text)).toBe(expected);
});

test.each(['', '₹', '86,40', '-5', '1.800', '1e3', '2k', '100+50', '12 34', '9'.repeat(30)])(
  'parseRupees rejects %j',
  (text) => {
    expect(parseRupees(text)).toBeNull();
  },
);

test.each([
  ['10,00,000', null],
  ['10,00,001', 'too_large'],
  ['86,40', 'misplaced_separator'],
  ['-5', 'negative'],
  ['₹ -5', 'negative'],
  ['1.800', 'too_many_decimals'],
  ['two hundred', 'not_a_number'],
])('findAmountViolation returns for %j: %s', (text, expected) => {
  expect(findAmountViolation(text)).toBe(expected);
});
