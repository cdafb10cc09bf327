import { formatSeriesHeadline } from './matchSeries.js';

function buildResult(winner) {
  return { teamA: 'Chargers', teamB: 'Kings', winner };
}

test.each([
  [[], 'live', null],
  [[null, 'draw'], 'live', null],
  [['B'], 'live', 'Kings won'],
  [['A', 'B'], 'live', 'Level at 1–1'],
  [['A', 'B', 'A'], 'live', 'Chargers lead 2–1'],
  [['B', 'draw', 'B'], 'completed', 'Kings won 2–0'],
])('winners %j of a %s game give the headline %s', (winners, status, expectedHeadline) => {
  expect(formatSeriesHeadline({ status, matches: winners.map(buildResult) })).toBe(
    expectedHeadline,
  );
});

test('wins follow a team that changes from side A to side B', () => {
  const matches = [buildResult('A'), { teamA: 'Kings', teamB: 'Chargers', winner: 'B' }];

  expect(formatSeriesHeadline({ status: 'live', matches })).toBe('Chargers lead 2–0');
});

test('a game with more than two teams has no headline', () => {
  const matches = [buildResult('A'), { ...buildResult('A'), teamB: 'Tigers' }];

  expect(formatSeriesHeadline({ status: 'live', matches })).toBeNull();
});
