import { playCricket } from '../../test/cricketFactories.js';
import { reduceRallies } from '../../test/rallyFactories.js';
import { buildRaid, buildScore, MATCH_ENDED, playMatch } from '../../test/timedFactories.js';
import { findCandidate, rankCandidates } from './candidates.js';

function listLeaders(state, count) {
  return rankCandidates(state)
    .slice(0, count)
    .map(({ membershipId, summary }) => `${membershipId}: ${summary}`);
}

test('a wicket ranks above 10 runs, and 10 runs above a catch', () => {
  const { state } = playCricket([4, 6, { wicketType: 'caught', fielderId: 'b2' }]);

  expect(listLeaders(state, 3)).toEqual([
    'b1: 1/10 in 0.3 overs',
    'a1: 10 off 3 balls',
    'b2: 1 catch',
  ]);
});

test('a batter who is not out has an asterisk', () => {
  const { state } = playCricket([4]);

  expect(listLeaders(state, 1)).toEqual(['a1: 4* off 1 ball']);
});

test('a goal with an assist ranks above a goal', () => {
  const state = playMatch('football', [
    buildScore('A', { scorerId: 'a1', assistId: 'a2' }),
    buildScore('A', { scorerId: 'a2' }),
  ]);

  expect(listLeaders(state, 2)).toEqual(['a2: 1 goal · 1 assist', 'a1: 1 goal']);
});

test('a winner ranks above a loser with equal figures', () => {
  const state = playMatch('football', [
    buildScore('A', { scorerId: 'a1' }),
    buildScore('B', { scorerId: 'b1' }),
    buildScore('B'),
    MATCH_ENDED,
  ]);

  expect(listLeaders(state, 3)).toEqual(['b1: 1 goal', 'a1: 1 goal', 'b2: ']);
});

test('an own goal adds nothing to a rating', () => {
  const state = playMatch('football', [buildScore('A', { kind: 'own_goal', scorerId: 'a1' })]);

  expect(findCandidate(state, 'a1')).toMatchObject({ rating: 0, summary: '' });
});

test('a raider is ranked by points', () => {
  const state = playMatch('kabaddi', [buildRaid('B', { points: 2, scorerId: 'b2' })]);

  expect(listLeaders(state, 1)).toEqual(['b2: 2 points · 1 raid']);
});

test('a match of one game is summarized by its points', () => {
  const result = { type: 'result_entered', payload: { sets: [{ A: 7, B: 11 }] } };

  const state = reduceRallies({ sport: 'table_tennis' }, result);

  expect(listLeaders(state, 1)).toEqual(['b1: 11–7 in points']);
});
