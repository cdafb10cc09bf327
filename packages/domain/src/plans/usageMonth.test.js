import { getCurrentUsage, getUsageMonth } from './usageMonth.js';

const MAY_USAGE = { month: '2027-05', gamesCreated: 6, bonusUsed: true };

test.each([
  ['2027-05-31T23:59:59+05:30', '2027-05'],
  ['2027-06-01T00:15:00+05:30', '2027-06'],
  ['2027-12-31T18:30:00Z', '2028-01'],
])('getUsageMonth of %s is %s', (time, expected) => {
  expect(getUsageMonth(new Date(time))).toBe(expected);
});

test('getCurrentUsage keeps the usage of the current month', () => {
  expect(getCurrentUsage(MAY_USAGE, new Date('2027-05-20T00:00:00Z'))).toBe(MAY_USAGE);
});

test('getCurrentUsage resets the usage of an earlier month', () => {
  expect(getCurrentUsage(MAY_USAGE, new Date('2027-06-01T00:00:00Z'))).toEqual({
    month: '2027-06',
    gamesCreated: 0,
    bonusUsed: false,
  });
});
