import { formatSpaces } from './formatSpaces';

test('a separator gets two spaces on each side, and only the last can break', () => {
  expect(formatSpaces('3 won · 1 lost')).toBe('3 won\u00a0\u00a0·\u00a0 1 lost');
});

test('a time is joined to its am or pm', () => {
  expect(formatSpaces('Tomorrow, 7:00 am')).toBe('Tomorrow, 7:00\u00a0am');
});

test('a number before a word that starts with am keeps its space', () => {
  expect(formatSpaces('2 amounts')).toBe('2 amounts');
});
