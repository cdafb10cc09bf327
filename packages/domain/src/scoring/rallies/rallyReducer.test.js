import { buildEnding } from '../../../test/matchFactories.js';
import { buildWinners, reduceRallies } from '../../../test/rallyFactories.js';
import { getMatchOutcome } from '../matchState.js';
import { getPlayDurationMs } from './playClock.js';
import { getPointStake, isDeuce } from './pointStatus.js';
import { ralliesEngine } from './ralliesEngine.js';

const BADMINTON = { sport: 'badminton' };
const BEST_OF_THREE = { sport: 'badminton', rulesJson: { setsToWin: 2 } };
const RALLY = { type: 'rally', payload: { team: 'A' } };

test.each([
  ['badminton', 21, 19, { winner: 'A', marginText: '21–19' }],
  ['badminton', 21, 20, null],
  ['badminton', 20, 22, { winner: 'B', marginText: '22–20' }],
  ['badminton', 30, 29, { winner: 'A', marginText: '30–29' }],
  ['table_tennis', 31, 30, null],
  ['volleyball', 15, 3, null],
  ['volleyball', 25, 23, { winner: 'A', marginText: '25–23' }],
])('%s with default rules at %i–%i has outcome %j', (sport, pointsA, pointsB, expectedOutcome) => {
  const state = reduceRallies({ sport }, buildWinners(pointsA, pointsB));

  expect(getMatchOutcome(state)).toEqual(expectedOutcome);
});

test('a best of 3 lists every set and has the set count as its margin', () => {
  const state = reduceRallies(
    BEST_OF_THREE,
    buildWinners(21, 17),
    buildWinners(18, 21),
    buildWinners(21, 16),
  );

  expect(ralliesEngine.getScores(state).A).toEqual({ text: '21 18 21', detail: null });
  expect(getMatchOutcome(state)).toEqual({ winner: 'A', marginText: '2–1' });
});

test('a stored rally after the last point changes no score', () => {
  const state = reduceRallies(BADMINTON, buildWinners(21, 0), 'B');

  expect(state.sets.map((set) => set.score)).toEqual([{ A: 21, B: 0 }]);
});

test.each([
  ['by_score', { winner: 'A', marginText: '14–11' }],
  ['no_result', { winner: null, marginText: null }],
])('ending %s at 14–11 keeps the score', (ending, expectedOutcome) => {
  const state = reduceRallies(BADMINTON, buildWinners(14, 11), buildEnding(ending));

  expect(state.sets[0].score).toEqual({ A: 14, B: 11 });
  expect(getMatchOutcome(state)).toEqual(expectedOutcome);
});

test('a match that ends early at a level score is a draw', () => {
  const state = reduceRallies(BADMINTON, buildWinners(9, 9), buildEnding('by_score'));

  expect(getMatchOutcome(state).winner).toBe('draw');
});

test('sets won outrank the unfinished set when a match ends early', () => {
  const state = reduceRallies(BEST_OF_THREE, buildWinners(21, 17), 'BBB', buildEnding('by_score'));

  expect(getMatchOutcome(state)).toEqual({ winner: 'A', marginText: '1–0' });
});

test('a set that had not started is omitted from the final scores', () => {
  const state = reduceRallies(BEST_OF_THREE, buildWinners(21, 17), buildEnding('by_score'));

  expect(ralliesEngine.getScores(state).B.text).toBe('17');
});

test.each([
  [BADMINTON, 19, 18, [null, null]],
  [BADMINTON, 20, 18, ['match', null]],
  [BEST_OF_THREE, 18, 20, [null, 'set']],
  [BEST_OF_THREE, 29, 29, ['set', 'set']],
])('the stakes in %j at %i–%i are %j', (matchFields, pointsA, pointsB, expectedStakes) => {
  const state = reduceRallies(matchFields, buildWinners(pointsA, pointsB));

  expect([getPointStake(state, 'A'), getPointStake(state, 'B')]).toEqual(expectedStakes);
});

test.each([
  [19, false],
  [20, true],
  [28, true],
  [29, false],
])('isDeuce at %i all is %s', (points, expectedValue) => {
  expect(isDeuce(reduceRallies(BADMINTON, buildWinners(points, points)))).toBe(expectedValue);
});

test('a set whose pointCap equals its target has no deuce', () => {
  const state = reduceRallies({ ...BADMINTON, rulesJson: { pointCap: 21 } }, buildWinners(20, 20));

  expect(isDeuce(state)).toBe(false);
});

test('the playing time excludes a pause', () => {
  const { clock } = reduceRallies(
    BADMINTON,
    { ...RALLY, occurredAt: '2027-05-02T01:00:00Z' },
    { type: 'play_paused', occurredAt: '2027-05-02T01:02:00Z' },
    { type: 'play_resumed', occurredAt: '2027-05-02T01:30:00Z' },
  );

  expect(getPlayDurationMs(clock, Date.parse('2027-05-02T01:31:00Z'))).toBe(180_000);
});

test.each([
  [{ type: 'play_paused' }, 'Play is paused. Resume it first.'],
  [buildWinners(21, 0), 'This match is over.'],
])('a rally after %j is refused', (step, expectedViolation) => {
  const state = reduceRallies(BADMINTON, step);

  expect(ralliesEngine.findViolation(state, RALLY)).toBe(expectedViolation);
});

test('a scorer from the other side is refused', () => {
  const event = { type: 'rally', payload: { team: 'A', scorerId: 'b1' } };

  expect(ralliesEngine.findViolation(reduceRallies(BADMINTON), event)).toBe(
    'That player is on the other side.',
  );
});
