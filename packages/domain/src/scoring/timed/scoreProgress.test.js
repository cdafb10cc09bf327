import { buildCard, buildScore, playMatch } from '../../../test/timedFactories.js';
import { getScoreProgress } from './scoreProgress.js';

test('goals in the same minute are spread across it, and a card is no step', () => {
  const state = playMatch('football', [
    buildScore('A', { clock: '5' }),
    buildCard('A', { clock: '5' }),
    buildScore('B', { clock: '5' }),
  ]);

  expect(getScoreProgress(state).steps).toEqual([
    { minute: 4.25, score: { A: 1, B: 0 } },
    { minute: 4.75, score: { A: 1, B: 1 } },
  ]);
});

test('leading again after a level score is not a lead change', () => {
  const goals = [...'ABABB'].map((team) => buildScore(team, { clock: '1' }));

  expect(getScoreProgress(playMatch('football', goals)).leadChangeCount).toBe(1);
});

test('there are no steps when a goal has no clock', () => {
  expect(getScoreProgress(playMatch('football', [buildScore('A')])).steps).toEqual([]);
});
