import { formatCount, getInitials, normalizeText } from './text.js';

test('normalizeText collapses whitespace', () => {
  expect(normalizeText('  Asha \n\u00A0Rao ')).toBe('Asha Rao');
});

test('normalizeText removes bidirectional marks', () => {
  expect(normalizeText('\u202AAsha\u202C')).toBe('Asha');
});

test('normalizeText removes a lone surrogate', () => {
  expect(normalizeText('Asha 🏏\uD83C')).toBe('Asha 🏏');
});

test.each(['आशा राव', 'Asha 👩‍👧'])('normalizeText preserves %s', (name) => {
  expect(normalizeText(name)).toBe(name);
});

test.each([
  [0, '0 runs'],
  [1, '1 run'],
  [2, '2 runs'],
])('formatCount formats %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'run')).toBe(expected);
});

test.each([
  ['rohan kulkarni', 'RK'],
  ['Asha', 'A'],
  ['रोहन कुलकर्णी', 'रोकु'],
  ['🏏 Asha Rao', 'AR'],
  ['🏏', '🏏'],
])('getInitials(%j) is %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
