import { formatNameList } from './names';

test('formatNameList lists up to maxCount names', () => {
  expect(formatNameList(['Sameer', 'Tejas'])).toBe('Sameer, Tejas');
});

test('formatNameList counts the names beyond maxCount', () => {
  expect(formatNameList(['Manish', 'Sameer', 'Tejas', 'Joel'])).toBe('Manish and 3 more');
});
