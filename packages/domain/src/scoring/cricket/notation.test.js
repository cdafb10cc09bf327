import { describeOverEntry } from './commentary.js';
import { formatDeliverySymbol, formatDismissal, formatOvers, parseOvers } from './notation.js';

const DOT_BALL = { batterId: 'Arjun', bowlerId: 'Imran', runs: 0, extraType: 'none', extraRuns: 0 };

function getName(id) {
  return id;
}

test.each([
  [46, '7.4'],
  [48, '8'],
])('formatOvers(%i) is %s', (ballCount, expected) => {
  expect(formatOvers(ballCount)).toBe(expected);
});

test.each([
  ['8', 48],
  [' 7.4 ', 46],
  ['7,4', 46],
  ['7.6', null],
  ['-1', null],
])('parseOvers(%j) is %s', (text, expected) => {
  expect(parseOvers(text)).toBe(expected);
});

test.each([
  [{ runs: 4 }, '4'],
  [{ extraType: 'wide' }, 'Wd'],
  [{ extraType: 'noball', runs: 6 }, 'Nb+6'],
  [{ extraType: 'legbye', extraRuns: 2 }, '2Lb'],
  [{ runs: 1, wicketType: 'run_out' }, 'W+1'],
  [{ extraType: 'wide', wicketType: 'stumped' }, 'W+Wd'],
])('the symbol of %j is %s', (fields, expected) => {
  expect(formatDeliverySymbol({ ...DOT_BALL, ...fields })).toBe(expected);
});

test.each([
  [{ wicketType: 'caught', fielderId: 'Joel' }, 'c Joel b Imran'],
  [{ wicketType: 'caught', fielderId: 'Imran' }, 'c & b Imran'],
  [{ wicketType: 'caught' }, 'caught b Imran'],
  [{ wicketType: 'run_out', fielderId: 'Joel' }, 'run out (Joel)'],
])('the dismissal %j is "%s"', (fields, expected) => {
  expect(formatDismissal({ bowlerId: 'Imran', ...fields }, getName)).toBe(expected);
});

test('the commentary of a four names its region', () => {
  const entry = { type: 'delivery', payload: { ...DOT_BALL, runs: 4, angleDeg: 240 } };

  expect(describeOverEntry(entry, getName)).toEqual({
    headline: 'Four to Arjun',
    detail: 'through cover',
  });
});
