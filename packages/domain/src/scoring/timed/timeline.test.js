import {
  buildScore,
  MATCH_ENDED,
  PERIOD_STARTED,
  playMatch,
  TWO_PERIODS,
} from '../../../test/timedFactories.js';
import { listPeriodScores, listTimelineRows } from './timeline.js';

const UNORDERED_EVENTS = [
  ...TWO_PERIODS,
  buildScore('A', { clock: '26' }),
  MATCH_ENDED,
  buildScore('B', { clock: '25+2' }),
  buildScore('A', { clock: '6' }),
];

test('rows are ordered by minute, with breaks and a running score', () => {
  const rows = listTimelineRows(playMatch('football', UNORDERED_EVENTS));

  expect(rows).toMatchObject([
    { entry: { clock: '6' }, score: { A: 1, B: 0 } },
    { entry: { clock: '25+2' }, score: { A: 1, B: 1 } },
    { breakName: 'Half-time', score: { A: 1, B: 1 } },
    { entry: { clock: '26' }, score: { A: 2, B: 1 } },
    { breakName: 'Full-time', score: { A: 2, B: 1 } },
  ]);
});

test('a goal in added time belongs to the period that it extends', () => {
  expect(listPeriodScores(playMatch('football', UNORDERED_EVENTS))).toEqual([
    { period: 1, score: { A: 1, B: 1 } },
    { period: 2, score: { A: 1, B: 0 } },
  ]);
});

test('a running period has no break row', () => {
  expect(listTimelineRows(playMatch('football', [PERIOD_STARTED]))).toEqual([]);
});

test('the running score is null when a goal has no clock', () => {
  const state = playMatch('football', [buildScore('A', { clock: '12' }), buildScore('B')]);

  expect(listTimelineRows(state).map((row) => row.score)).toEqual([null, null]);
});

test('a match that ends in its first half has no half-time row', () => {
  const [row] = listTimelineRows(playMatch('football', [PERIOD_STARTED, MATCH_ENDED]));

  expect(row.breakName).toBe('Ended early');
});
