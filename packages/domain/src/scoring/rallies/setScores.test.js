import { buildWinners, reduceRallies } from '../../../test/rallyFactories.js';
import { getMatchOutcome } from '../matchState.js';
import { findRallyResultViolation, parseSetScore } from './setScores.js';

const BADMINTON = { sport: 'badminton' };
const BEST_OF_THREE = { sport: 'badminton', rulesJson: { setsToWin: 2 } };
const TENNIS = { sport: 'tennis', rulesJson: { setsToWin: 2, finalSet: 'match_tiebreak' } };

/** Parses, for example, "21:17 18:21". */
function parseScores(text) {
  return text.split(' ').map((setText) => {
    const [A, B] = setText.split(':').map(parseSetScore);
    return { A, B };
  });
}

function findResultViolation(matchFields, text, isEndedEarly = false) {
  return findRallyResultViolation(reduceRallies(matchFields), {
    sets: parseScores(text),
    isEndedEarly,
  });
}

function buildScoresEntry(type, text) {
  return { type, payload: { sets: parseScores(text) } };
}

test.each([
  [' 21 ', 21],
  ['07', 7],
  ['−1', -1],
  ['2.5', NaN],
  ['', NaN],
])('parseSetScore(%j) is %d', (text, expectedScore) => {
  expect(parseSetScore(text)).toBe(expectedScore);
});

test.each([
  ['−1:21', 'Game 1 can’t have a score below 0.'],
  ['99999999999:0', 'Game 1 can’t go past 30.'],
  ['10:25', 'Game 1 would have ended at 10–21.'],
  ['27:22', 'Game 1 would have ended at 24–22.'],
  ['30:30', 'Game 1 ends when the first side reaches 30.'],
  ['21:', 'Game 1 needs a whole number for each side.'],
  ['0:0', 'Enter the score first.'],
])('%s in a game to 21, cap 30, is refused even as ended early', (text, expectedViolation) => {
  expect(findResultViolation(BADMINTON, text, true)).toBe(expectedViolation);
});

test.each(['21:0', '22:20', '30:28', '30:29'])(
  '%s in a game to 21, cap 30, is accepted',
  (text) => {
    expect(findResultViolation(BADMINTON, text)).toBeNull();
  },
);

test('21–20 is accepted only as ended early', () => {
  expect(findResultViolation(BADMINTON, '21:20')).toBe(
    'Game 1 isn’t finished: it takes 21 and a lead of 2. If you stopped there, turn on Ended early.',
  );
  expect(findResultViolation(BADMINTON, '21:20', true)).toBeNull();
});

test.each([
  ['21:17 18:21 21:16', null],
  ['21:17 21:18 21:16', 'The match was already won before Game 3.'],
  ['15:12 21:18', 'Game 1 isn’t finished: it takes 21 and a lead of 2.'],
  ['21:17', 'Nobody has won 2 games yet. If you stopped there, turn on Ended early.'],
])('the violation for %s in a best of 3 is %j', (text, expectedViolation) => {
  expect(findResultViolation(BEST_OF_THREE, text)).toBe(expectedViolation);
});

test.each([
  ['7:5 6:7 10:8', null],
  ['7:4 6:0', 'Set 1 would have ended at 6–4.'],
  ['8:6 6:0', 'Set 1 can’t go past 7.'],
  ['6:4 4:6 12:3', 'Tiebreak would have ended at 10–3.'],
])('the violation for %s in tennis is %j', (text, expectedViolation) => {
  expect(findResultViolation(TENNIS, text)).toBe(expectedViolation);
});

test('an entered result decides the match without rallies', () => {
  const state = reduceRallies(TENNIS, buildScoresEntry('result_entered', '7:5 6:7 8:10'));

  expect(getMatchOutcome(state)).toEqual({ winner: 'B', marginText: '2–1' });
});

test('replacing the scores of a finished match changes its winner', () => {
  const state = reduceRallies(
    BADMINTON,
    buildWinners(21, 17),
    buildScoresEntry('result_entered', '17:21'),
  );

  expect(getMatchOutcome(state)).toEqual({ winner: 'B', marginText: '21–17' });
});

test('replacing scores keeps the rallies of the unchanged sets only', () => {
  const state = reduceRallies(
    BEST_OF_THREE,
    buildWinners(21, 17),
    buildWinners(21, 10),
    buildScoresEntry('result_entered', '21:17 21:12'),
  );

  expect(state.sets.map((set) => set.rallies.length)).toEqual([38, 0]);
});

test('a live match continues from replaced scores', () => {
  const state = reduceRallies(
    BEST_OF_THREE,
    'AAB',
    buildScoresEntry('sets_replaced', '21:19'),
    'B',
  );

  expect(state.sets.map((set) => set.score)).toEqual([
    { A: 21, B: 19 },
    { A: 0, B: 1 },
  ]);
});
