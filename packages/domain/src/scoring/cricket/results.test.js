import { playCricket } from '../../../test/cricketFactories.js';
import { summarizeMatch } from '../matchSummary.js';
import { findCricketResultViolation } from './enteredResult.js';
import { getPlayerFigures } from './playerFigures.js';
import { getCricketPhase } from './progress.js';
import { findViolation } from './violations.js';

const FIRST_INNINGS = [4, 0, 0, 0, 0, 0];
const BOWLED = { wicketType: 'bowled' };
const ENTERED_RESULT = {
  battingFirst: 'B',
  playersPerSide: 7,
  scores: { A: { runs: 89, wickets: 3, legalBallCount: 46 }, B: { runs: 86, wickets: 5 } },
  performances: [],
};

function summarizeSteps(steps) {
  const { match, state } = playCricket(steps, { rules: { overCount: 1 } });
  return summarizeMatch(match, state);
}

test.each([
  ['Strikers won by 1 wicket', [BOWLED, 6]],
  ['Chargers won by 3 runs', [1, BOWLED, BOWLED]],
  ['Match tied', [0, 0, 0, 0, 0, 4]],
  [
    'Strikers won by 2 wickets',
    [0, { type: 'overs_revised', payload: { overCount: 1, target: 2 } }, 2],
  ],
  ['Chargers won by 4 runs', [0, { type: 'innings_ended', payload: {} }]],
])('a chase of 5 can end as "%s"', (expected, chase) => {
  expect(summarizeSteps([...FIRST_INNINGS, ...chase]).resultText).toBe(expected);
});

test('the side that chooses to bowl bats second', () => {
  const { state } = playCricket([], { rules: { tossWinner: 'A', tossDecision: 'bowl' } });

  expect(state.innings[0].team).toBe('B');
});

test('no result keeps the scores and names no winner', () => {
  const chase = [6, 6, 4, 4, BOWLED, { type: 'match_ended', payload: { ending: 'no_result' } }];

  expect(summarizeSteps([6, 6, 6, 6, 6, 6, ...chase])).toMatchObject({
    status: 'completed',
    winner: null,
    resultText: 'No result',
    scores: { B: { text: '20/1', detail: '0.5 ov' } },
  });
});

test('adding overs at the break resumes the first innings', () => {
  const steps = [...FIRST_INNINGS, { type: 'overs_revised', payload: { overCount: 2 } }];

  expect(getCricketPhase(playCricket(steps, { rules: { overCount: 1 } }).state)).toBe('bowler');
});

test('overCount cannot be revised below the overs already bowled', () => {
  const { state } = playCricket([...FIRST_INNINGS, 0]);

  expect(findViolation(state, { type: 'overs_revised', payload: { overCount: 1 } })).toBe(
    '1.1 overs have already been bowled.',
  );
});

test('player figures carry batting, bowling and fielding counters', () => {
  const { state } = playCricket([4, 6, { wicketType: 'caught', fielderId: 'b2' }]);

  expect(getPlayerFigures(state)).toEqual({
    a1: { inningsCount: 1, dismissalCount: 1, runs: 10, ballCount: 3, fourCount: 1, sixCount: 1 },
    a2: { inningsCount: 1, dismissalCount: 0, runs: 0, ballCount: 0, fourCount: 0, sixCount: 0 },
    b1: { wickets: 1, bowledBallCount: 3, concededRuns: 10, maidenCount: 0 },
    b2: { catchCount: 1 },
  });
});

describe('a result entered later', () => {
  test('has a winner, a margin and both scores', () => {
    expect(summarizeSteps([{ type: 'result_entered', payload: ENTERED_RESULT }])).toMatchObject({
      resultText: 'Chargers won by 3 wickets',
      scores: { A: { text: '89/3', detail: '7.4 ov' }, B: { text: '86/5', detail: null } },
    });
  });

  test('needs only the runs', () => {
    const payload = { ...ENTERED_RESULT, scores: { A: { runs: 89 }, B: { runs: 86 } } };

    expect(summarizeSteps([{ type: 'result_entered', payload }]).resultText).toBe('Chargers won');
  });

  test.each([
    [{ playersPerSide: 4 }, 'A side of 4 can’t lose 5 wickets.'],
    [
      { scores: { A: { runs: 94 }, B: { runs: 86 } } },
      'The chase ends at 87, so it can’t reach 94. Check who batted first.',
    ],
    [
      { scores: { A: { runs: 87, wickets: 7 }, B: { runs: 86 } } },
      'A side that wins the chase can’t be all out.',
    ],
    [
      { performances: [{ playerId: 'a1', team: 'A', runs: 90, wickets: 0 }] },
      'The batters’ runs add up to more than their side’s 89.',
    ],
    [
      { performances: [{ playerId: 'b1', team: 'B', runs: 0, wickets: 4 }] },
      'The bowlers have more than the 3 wickets that fell.',
    ],
  ])('is refused with %j', (changes, expected) => {
    expect(findCricketResultViolation({ ...ENTERED_RESULT, ...changes })).toBe(expected);
  });
});
