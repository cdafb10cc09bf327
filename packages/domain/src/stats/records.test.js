import { computeWinPercent, formatRecord, sumRecords } from './records.js';

test('the win percentage excludes draws', () => {
  expect(computeWinPercent({ winCount: 45, lossCount: 31, drawCount: 24 })).toBe(59);
});

test('the win percentage is null without a win or a loss', () => {
  expect(computeWinPercent({ winCount: 0, lossCount: 0, drawCount: 2 })).toBeNull();
});

test('sumRecords adds each count', () => {
  const records = [
    { winCount: 3, lossCount: 1, drawCount: 0 },
    { winCount: 2, lossCount: 2, drawCount: 1 },
  ];

  expect(sumRecords(records)).toEqual({ winCount: 5, lossCount: 3, drawCount: 1 });
});

test('formatRecord omits a count of 0', () => {
  expect(formatRecord({ winCount: 3, lossCount: 0, drawCount: 1 })).toBe('3 won · 1 drawn');
});
