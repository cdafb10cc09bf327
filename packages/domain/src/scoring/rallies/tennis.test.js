import { buildLoveGames, buildWinners, reduceRallies } from '../../../test/rallyFactories.js';
import { getPointStake, isDeuce } from './pointStatus.js';
import { ralliesEngine } from './ralliesEngine.js';
import { formatCurrentGame, isTiebreakInPlay, listTennisGames } from './tennis.js';

const SIX_GAMES_ALL = buildLoveGames(buildWinners(6, 6));
const ONE_SET_ALL = buildLoveGames('AAAAAABBBBBB');

function reduceTennis(rulesJson, ...steps) {
  return reduceRallies({ sport: 'tennis', rulesJson: { setsToWin: 2, ...rulesJson } }, ...steps);
}

test.each([
  ['AAB', { A: '30', B: '15' }],
  ['ABABAB', { A: '40', B: '40' }],
  ['ABABABB', { A: '40', B: 'Ad' }],
  ['ABABABBA', { A: '40', B: '40' }],
])('the calls after %j are %j', (winners, expectedCalls) => {
  expect(formatCurrentGame(reduceTennis({}, winners))).toEqual(expectedCalls);
});

test('40–40 is deuce', () => {
  expect(isDeuce(reduceTennis({}, 'ABABAB'))).toBe(true);
});

test('30–40 is a break point', () => {
  expect(getPointStake(reduceTennis({}, 'ABABB'), 'B')).toBe('break');
});

test('the point after deuce wins the game when hasAdvantage is false', () => {
  const state = reduceTennis({ hasAdvantage: false }, 'ABABABB');

  expect(state.sets[0].score).toEqual({ A: 0, B: 1 });
});

test('the four doubles players serve a game each in turn', () => {
  const state = reduceTennis({}, buildLoveGames('ABABA'));

  const serverIds = listTennisGames(state.sets[0]).map(([rally]) => rally.serverId);

  expect(serverIds).toEqual(['a1', 'b1', 'a2', 'b2', 'a1']);
});

test('a tiebreak has one serve and then two each', () => {
  const state = reduceTennis({}, SIX_GAMES_ALL, buildWinners(7, 2));

  const tiebreakRallies = listTennisGames(state.sets[0]).at(-1);

  expect(tiebreakRallies.map((rally) => rally.servingTeam).join('')).toBe('ABBAABBAA');
});

test('a set that a tiebreak decides is 7–6 and keeps the tiebreak points', () => {
  const state = reduceTennis({}, SIX_GAMES_ALL, buildWinners(9, 7));

  expect(state.sets[0]).toMatchObject({ score: { A: 7, B: 6 }, points: { A: 9, B: 7 } });
});

test('the side that received first in a tiebreak serves the next set', () => {
  expect(reduceTennis({}, SIX_GAMES_ALL, buildWinners(7, 0)).serve.team).toBe('B');
});

test('undoing the first tiebreak point restores the score and the server', () => {
  const state = reduceTennis(
    {},
    SIX_GAMES_ALL,
    { id: 'tiebreak-point', type: 'rally', payload: { team: 'A' } },
    { type: 'void', payload: { eventIds: ['tiebreak-point'] } },
  );

  expect(state.sets[0]).toMatchObject({ score: { A: 6, B: 6 }, points: { A: 0, B: 0 } });
  expect(state.serve.team).toBe('A');
});

test('an advantage final set has no tiebreak', () => {
  const state = reduceTennis({ finalSet: 'advantage' }, ONE_SET_ALL, SIX_GAMES_ALL);

  expect(isTiebreakInPlay(state)).toBe(false);
});

test('a match tiebreak goes to 10 and is recorded as 1–0', () => {
  const state = reduceTennis({ finalSet: 'match_tiebreak' }, ONE_SET_ALL, buildWinners(10, 4));

  expect(state.sets[2]).toMatchObject({ score: { A: 1, B: 0 }, points: { A: 10, B: 4 } });
});

test('live scores have the game in play as their detail', () => {
  expect(ralliesEngine.getScores(reduceTennis({}, buildLoveGames('AAAAAAB'), 'AAB'))).toEqual({
    A: { text: '6 0', detail: '30' },
    B: { text: '0 1', detail: '15' },
  });
});
