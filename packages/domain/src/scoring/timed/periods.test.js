import { SPORTS } from '../sportTable.js';
import { getBreakName, getPeriodName, getPeriodOfMinute, isFinalPeriod } from './periods.js';

test.each([
  ['football', 1, '1st half', 'Half-time'],
  ['football', 2, '2nd half', 'Full-time'],
  ['football', 3, 'Extra time', 'Extra-time break'],
  ['football', 4, 'Extra time 2', 'After extra time'],
  ['hockey', 2, '2nd quarter', 'Half-time'],
  ['basketball', 3, '3rd quarter', 'After 3rd quarter'],
  ['basketball', 5, 'Overtime', 'After overtime'],
])('%s period %i is %j, followed by %j', (sport, period, periodName, breakName) => {
  const rules = SPORTS[sport].defaultRules;

  expect([getPeriodName(rules, period), getBreakName(rules, period)]).toEqual([
    periodName,
    breakName,
  ]);
});

test.each([
  ['football', [2, 4, 6]],
  ['basketball', [4, 5, 6]],
])('%s can end after the periods %j', (sport, expected) => {
  const rules = SPORTS[sport].defaultRules;

  expect([1, 2, 3, 4, 5, 6].filter((period) => isFinalPeriod(rules, period))).toEqual(expected);
});

test.each([
  [25, 1],
  [26, 2],
  [51, 3],
  [56, 4],
])('minute %i of a match with 25-minute halves is in period %i', (minute, expected) => {
  expect(getPeriodOfMinute(SPORTS.football.defaultRules, minute)).toBe(expected);
});
