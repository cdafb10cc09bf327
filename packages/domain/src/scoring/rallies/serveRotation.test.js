import { buildWinners, reduceRallies, SINGLES } from '../../../test/rallyFactories.js';
import { getPointStake } from './pointStatus.js';
import { ralliesEngine } from './ralliesEngine.js';
import { getServePlayerIds } from './serve.js';

function formatServe(state) {
  const { serverId, receiverId } = getServePlayerIds(state);
  return `${serverId} to ${receiverId}`;
}

describe('badminton doubles', () => {
  test.each([
    ['', 'a1 to b1', 'right'],
    ['A', 'a1 to b2', 'left'],
    ['AB', 'b2 to a1', 'left'],
    ['ABA', 'a2 to b1', 'right'],
    ['ABAB', 'b1 to a2', 'right'],
    ['ABABB', 'b1 to a1', 'left'],
  ])('after %j the serve is %s from the %s', (winners, expectedServe, expectedCourt) => {
    const state = reduceRallies({ sport: 'badminton' }, winners);

    expect([formatServe(state), state.serve.court]).toEqual([expectedServe, expectedCourt]);
  });

  test('serve_changed selects the server and the receiver', () => {
    const payload = { team: 'B', serverId: 'b2', receiverId: 'a2' };

    const state = reduceRallies({ sport: 'badminton' }, { type: 'serve_changed', payload });

    expect(formatServe(state)).toBe('b2 to a2');
  });

  test('the winner of a set serves first in the next', () => {
    const state = reduceRallies(
      { sport: 'badminton', rulesJson: { setsToWin: 2 } },
      buildWinners(10, 21),
    );

    expect(state.serve).toMatchObject({ team: 'B', court: 'right' });
  });
});

describe('table tennis', () => {
  test.each([
    [1, 0, 'a1 to b1'],
    [1, 1, 'b1 to a2'],
    [2, 2, 'a2 to b2'],
    [3, 3, 'b2 to a1'],
    [10, 10, 'a2 to b2'],
    [11, 10, 'b2 to a1'],
  ])('at %i–%i the serve is %s', (pointsA, pointsB, expectedServe) => {
    const state = reduceRallies({ sport: 'table_tennis' }, buildWinners(pointsA, pointsB));

    expect(formatServe(state)).toBe(expectedServe);
  });

  test('a set to 21 has five serves each', () => {
    const state = reduceRallies(
      { sport: 'table_tennis', rulesJson: { pointsPerSet: 21 } },
      buildWinners(6, 5),
    );

    expect(state.sets[0].rallies.map((rally) => rally.servingTeam).join('')).toBe('AAAAABBBBBA');
  });
});

describe('pickleball', () => {
  test.each([
    ['A', { A: 1, B: 0 }, 'a1 to b2', 2],
    ['AB', { A: 1, B: 0 }, 'b1 to a2', 1],
    ['ABA', { A: 1, B: 0 }, 'b2 to a1', 2],
    ['ABAB', { A: 1, B: 1 }, 'b2 to a2', 2],
    ['ABABA', { A: 1, B: 1 }, 'a2 to b2', 1],
  ])('side-out doubles after %j is %j, %s, server %i', (winners, score, serve, serverNumber) => {
    const state = reduceRallies({ sport: 'pickleball' }, winners);

    expect([state.sets[0].score, formatServe(state), state.serve.serverNumber]).toEqual([
      score,
      serve,
      serverNumber,
    ]);
  });

  test('side-out singles has one server a side', () => {
    const state = reduceRallies({ sport: 'pickleball', players: SINGLES }, 'BA');

    expect(state.serve.team).toBe('A');
  });

  test('the receiving side has no match point under side-out scoring', () => {
    const state = reduceRallies({ sport: 'pickleball' }, 'A'.repeat(10), 'B');

    expect(getPointStake(state, 'A')).toBeNull();
  });

  test('the receiving side scores under rally scoring', () => {
    const state = reduceRallies({ sport: 'pickleball', rulesJson: { scoringMode: 'rally' } }, 'B');

    expect(state.sets[0].score).toEqual({ A: 0, B: 1 });
  });
});

describe('volleyball', () => {
  const BEST_OF_THREE = { sport: 'volleyball', rulesJson: { setsToWin: 2 } };
  const ONE_SET_ALL = buildWinners(25, 20) + buildWinners(20, 25);
  const TOSS = { type: 'serve_changed', payload: { team: 'B' } };

  test('the first serve alternates by set', () => {
    expect(reduceRallies(BEST_OF_THREE, buildWinners(25, 20)).serve.team).toBe('B');
  });

  test('the deciding set takes no rally before its toss', () => {
    const state = reduceRallies(BEST_OF_THREE, ONE_SET_ALL);

    expect(ralliesEngine.findViolation(state, { type: 'rally', payload: { team: 'A' } })).toBe(
      'Pick who serves first in the deciding set.',
    );
  });

  test('the deciding set ends at finalSetPoints', () => {
    const state = reduceRallies(BEST_OF_THREE, ONE_SET_ALL, TOSS, buildWinners(15, 13));

    expect(state.sets[2].winner).toBe('A');
  });
});
