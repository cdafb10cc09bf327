import { buildLoveGames, reduceRallies } from '../../../test/rallyFactories.js';
import { computeRallyTeamStats, getPlayerFigures } from './rallyFigures.js';

const NAMED_RALLY = { type: 'rally', payload: { team: 'A', scorerId: 'a2' } };

test('an entered result gives each player the sets and points of their side', () => {
  const result = { type: 'result_entered', payload: { sets: [{ A: 21, B: 17 }] } };

  expect(getPlayerFigures(reduceRallies({ sport: 'badminton' }, result)).b2).toEqual({
    setsWon: 0,
    setsLost: 1,
    pointsWon: 17,
    pointsLost: 21,
    winningShots: 0,
    serves: 0,
    servesWon: 0,
  });
});

test('serves are credited without a named scorer', () => {
  const figures = getPlayerFigures(reduceRallies({ sport: 'badminton' }, 'AAB'));

  expect(figures.a1).toMatchObject({ serves: 3, servesWon: 2 });
});

test('a winning shot is credited to the named scorer only', () => {
  const figures = getPlayerFigures(reduceRallies({ sport: 'badminton' }, NAMED_RALLY));

  expect([figures.a1.winningShots, figures.a2.winningShots]).toEqual([0, 1]);
});

test('a player on both sides has personal figures only', () => {
  const players = { A: ['a1', 'a2'], B: ['b1', 'a2'] };

  const figures = getPlayerFigures(reduceRallies({ sport: 'volleyball', players }, NAMED_RALLY));

  expect(figures.a2).toEqual({ winningShots: 1, serves: 0, servesWon: 0 });
});

test('tennis counts games apart from points', () => {
  const figures = getPlayerFigures(reduceRallies({ sport: 'tennis' }, buildLoveGames('AAB')));

  expect(figures.a1).toMatchObject({ gamesWon: 2, gamesLost: 1, pointsWon: 8, pointsLost: 4 });
});

test('team stats divide the rallies won by serve and return', () => {
  const state = reduceRallies({ sport: 'badminton' }, 'AABAAAB');

  expect(computeRallyTeamStats(state, 'A')).toEqual({
    ralliesWon: 5,
    wonOnServe: 4,
    wonOnReturn: 1,
    breakCount: 0,
    longestRun: 3,
    largestLead: 4,
  });
});

test('a game won on return is a break of serve', () => {
  const state = reduceRallies({ sport: 'tennis' }, buildLoveGames('AAAB'));

  expect(computeRallyTeamStats(state, 'A').breakCount).toBe(1);
});
