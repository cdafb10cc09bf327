import { buildTotals } from '../../test/statsFactories.js';
import { SPORT_KEYS } from '../sports.js';
import { describeRecentFigures, describeSportTotals } from './sportTotals.js';

function getStatistic(totals, label) {
  const { statistics } = describeSportTotals('cricket', buildTotals(totals));
  return statistics.find((statistic) => statistic.label === label).text;
}

test('innings of 10, 20 not out and did not bat are 3 matches, 2 innings and an average of 30', () => {
  const totals = { matchCount: 3, inningsCount: 2, dismissalCount: 1, runs: 30 };

  expect(describeSportTotals('cricket', buildTotals(totals))).toMatchObject({
    value: 30,
    caption: 'runs in 2 innings',
  });
  expect(getStatistic(totals, 'Matches')).toBe('3');
  expect(getStatistic(totals, 'Average')).toBe('30.0');
});

test('the average is a dash without a dismissal', () => {
  expect(getStatistic({ inningsCount: 1, runs: 20 }, 'Average')).toBe('–');
});

test.each([
  ['Average', '30.0'],
  ['Strike rate', '150.0'],
])('%s excludes enteredRuns', (label, expectedText) => {
  const totals = { runs: 80, enteredRuns: 50, dismissalCount: 1, ballCount: 20 };

  expect(getStatistic(totals, label)).toBe(expectedText);
});

test.each([
  ['cricket', { runs: 80, enteredRuns: 50, inningsCount: 1 }, 80, 'runs in 2 matches'],
  ['hockey', { goalCount: 1 }, 1, 'goal in 2 matches'],
  ['basketball', { points: 31 }, 31, 'points in 2 matches'],
  ['kabaddi', { points: 9 }, 9, 'points in 2 matches'],
  ['badminton', { pointsWon: 60 }, 60, 'points in 2 matches'],
  ['tennis', { gamesWon: 12, pointsWon: 70 }, 12, 'games in 2 matches'],
])('the headline of %s uses its own counter', (sport, counters, value, caption) => {
  const totals = buildTotals({ matchCount: 2, ...counters });

  expect(describeSportTotals(sport, totals)).toMatchObject({ value, caption });
});

test.each(SPORT_KEYS)('every statistic of %s reads only COUNTER_NAMES', (sport) => {
  const totals = buildTotals({
    matchCount: 1,
    dismissalCount: 1,
    ballCount: 1,
    bowledBallCount: 1,
  });

  expect(JSON.stringify(describeSportTotals(sport, totals))).not.toMatch(/NaN|undefined/);
});

test('recent figures include a score of 0 and omit a match without an innings', () => {
  expect(describeRecentFigures('cricket', [{ runs: 12 }, { wickets: 2 }, { runs: 0 }])).toEqual({
    values: [12, 0],
    caption: 'Last 2 innings',
  });
});
