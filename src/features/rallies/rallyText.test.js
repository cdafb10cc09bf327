import { buildWinners, reduceRallies, SINGLES } from '../../../packages/domain/test/rallyFactories';
import { formatMarginRule, formatMatchFormat, formatPlayDuration, formatStake } from './rallyText';

test.each([
  [{ sport: 'badminton', rulesJson: { setsToWin: 2 } }, 'Doubles · best of 3 to 21'],
  [{ sport: 'tennis', rulesJson: { setsToWin: 2 }, players: SINGLES }, 'Singles · best of 3 sets'],
  [{ sport: 'volleyball' }, '2 v 2 · one set to 25'],
])('the format of %j is %j', (matchFields, expectedText) => {
  expect(formatMatchFormat(reduceRallies(matchFields))).toBe(expectedText);
});

test.each([
  [null, 'Win by 2'],
  [30, 'Win by 2, up to 30'],
  [21, 'No deuce'],
])('the margin rule of a game to 21 with pointCap %j is %j', (pointCap, expectedText) => {
  expect(formatMarginRule({ sport: 'badminton', rules: { pointsPerSet: 21, pointCap } })).toBe(
    expectedText,
  );
});

test.each([
  ['badminton', 20, 'Game point'],
  ['volleyball', 24, 'Set point'],
])('the last point of a first set in %s, at %i–10, is %j', (sport, points, expectedText) => {
  const state = reduceRallies({ sport, rulesJson: { setsToWin: 2 } }, buildWinners(points, 10));

  expect(formatStake(state, 'A')).toBe(expectedText);
});

test.each([
  [3_599_000, '59 min'],
  [6_120_000, '1 h 42 min'],
])('formatPlayDuration(%i) is %j', (durationMs, expectedText) => {
  expect(formatPlayDuration(durationMs)).toBe(expectedText);
});
