import { formatNameList, getInitials } from './names';

test.each([
  ['rohan kulkarni', 'RK'],
  ['Asha', 'A'],
  ['रोहन कुलकर्णी', 'रोकु'],
  ['🏏 Asha Rao', 'AR'],
  ['🏏', '🏏'],
])('getInitials(%j) is %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('formatNameList lists up to maxCount names', () => {
  expect(formatNameList(['Sameer', 'Tejas'])).toBe('Sameer, Tejas');
});

test('formatNameList counts the names beyond maxCount', () => {
  expect(formatNameList(['Manish', 'Sameer', 'Tejas', 'Joel'])).toBe('Manish and 3 more');
});
