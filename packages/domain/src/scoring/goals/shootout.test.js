import {
  buildCard,
  buildScore,
  buildShootout,
  findViolation,
  playMatch,
  TWO_PERIODS,
} from '../../../test/timedFactories.js';
import { getMatchOutcome } from '../matchState.js';
import { goalsEngine } from './goalsEngine.js';
import { getKickingTeam, listEligibleKickerIds } from './shootout.js';

const SHOOTOUT_STARTED = { type: 'shootout_started', payload: { team: 'A' } };

function playShootout(kickLetters, matchFields) {
  return playMatch('football', [...TWO_PERIODS, ...buildShootout(kickLetters)], matchFields);
}

function buildKick(scorerId) {
  return { type: 'shootout_kick', payload: { team: 'A', kind: 'shootout_goal', scorerId } };
}

test.each([
  ['AbAbA', null],
  ['AbAbAb', { winner: 'A', marginText: '3–0 on penalties' }],
  ['ABABABABABA', null],
  ['ABABABABABaB', { winner: 'B', marginText: '6–5 on penalties' }],
])('the outcome after the kicks %s is %j', (kickLetters, expected) => {
  expect(getMatchOutcome(playShootout(kickLetters))).toEqual(expected);
});

test('shootoutKickCount sets the length of the shoot-out', () => {
  const state = playShootout('AbAb', { rulesJson: { shootoutKickCount: 3 } });

  expect(getMatchOutcome(state).winner).toBe('A');
});

test('shoot-out goals are reported apart from the score', () => {
  expect(goalsEngine.getScores(playShootout('AbAbAb')).A).toEqual({ text: '0', detail: '3 pen' });
});

test('the first team opens every round', () => {
  expect(getKickingTeam(playShootout('Ba').shootout)).toBe('B');
});

test('a goal added afterwards overrides the shoot-out', () => {
  const state = playMatch('football', [
    ...TWO_PERIODS,
    ...buildShootout('AbAbAb'),
    buildScore('B'),
  ]);

  expect(getMatchOutcome(state)).toEqual({ winner: 'B', marginText: '1–0' });
});

test('a shoot-out needs a level score', () => {
  const state = playMatch('football', [buildScore('A'), ...TWO_PERIODS]);

  expect(findViolation(state, SHOOTOUT_STARTED)).toBe(
    'A shoot-out needs a level score at full-time.',
  );
});

test('an entered shoot-out cannot be level', () => {
  const result = { type: 'result_entered', payload: { shootoutScore: { A: 3, B: 3 } } };

  expect(findViolation(playMatch('football', []), result)).toBe(
    'A shoot-out can’t end level. One side has to score more.',
  );
});

test('a player who has kicked or was sent off cannot kick', () => {
  const redCard = buildCard('A', { kind: 'red_card', playerId: 'a2' });

  const state = playMatch('football', [redCard, SHOOTOUT_STARTED, buildKick('a1')]);

  expect(listEligibleKickerIds(state, 'A')).toEqual(['a3']);
});

test('every player can kick again once all have kicked', () => {
  const state = playMatch('football', [SHOOTOUT_STARTED, ...['a1', 'a2', 'a3'].map(buildKick)]);

  expect(listEligibleKickerIds(state, 'A')).toEqual(['a1', 'a2', 'a3']);
});

test.each([
  ['a new kick', undefined, 'The shoot-out is already won.'],
  ['a correction', 'event-6', null],
])('findViolation for %s in a decided shoot-out', (_, id, expected) => {
  expect(findViolation(playShootout('AbAbAb'), { id, ...buildKick('a1') })).toBe(expected);
});
