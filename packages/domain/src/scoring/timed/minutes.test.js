import { parseClock } from './minutes.js';

test.each([
  ['12', '12'],
  [' 07 ', '7'],
  ["36'", '36'],
  ['36’', '36'],
  ['21st min', '21'],
  ['45 + 2', '45+2'],
])('parseClock(%j) is %j', (text, expected) => {
  expect(parseClock(text)).toBe(expected);
});

test.each(['', '0', '-3', '1.5', '12:30', '45+', '1000', 'late'])(
  'parseClock(%j) is null',
  (text) => {
    expect(parseClock(text)).toBeNull();
  },
);
