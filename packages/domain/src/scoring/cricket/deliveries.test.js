import { playCricket } from '../../../test/cricketFactories.js';
import { listPossibleDismissals } from './delivery.js';
import { editDelivery } from './deliveryEditing.js';
import { formatRunRate } from './notation.js';
import { getCricketPhase } from './progress.js';
import { proposeBatters, proposeDelivery } from './proposals.js';

const DOT_BALL = {
  batterId: 'a1',
  nonStrikerId: 'a2',
  bowlerId: 'b1',
  runs: 0,
  extraType: 'none',
  extraRuns: 0,
};

function playInnings(steps, rules) {
  return playCricket(steps, { rules }).state.innings[0];
}

describe('extras', () => {
  test('a wide adds a run and no ball when re-bowl is enabled', () => {
    expect(playInnings([{ extraType: 'wide' }])).toMatchObject({
      runs: 1,
      legalBallCount: 0,
      extras: { wide: 1 },
      batting: { a1: { ballCount: 0 } },
    });
  });

  test('a wide counts as a ball when re-bowl is disabled', () => {
    const innings = playInnings([{ extraType: 'wide' }], { isRebowlEnabled: false });

    expect(innings).toMatchObject({ runs: 1, legalBallCount: 1 });
  });

  test('a four off a no-ball gives the batter 4 and costs the bowler 5', () => {
    expect(playInnings([{ extraType: 'noball', runs: 4 }])).toMatchObject({
      batting: { a1: { runs: 4, ballCount: 1, fourCount: 1 } },
      bowling: { b1: { runs: 5, legalBallCount: 0 } },
    });
  });

  test('byes off a no-ball are not charged to the bowler', () => {
    expect(playInnings([{ extraType: 'noball', byeType: 'bye', extraRuns: 2 }])).toMatchObject({
      runs: 3,
      extras: { noball: 1, bye: 2 },
      bowling: { b1: { runs: 1 } },
    });
  });

  test('byes are excluded from the economy', () => {
    const steps = [...Array(10).fill(2), 0, 0, 0, 0, { extraType: 'bye', extraRuns: 4 }];

    const [innings] = playCricket(steps, { players: { A: ['a1', 'a2'], B: ['b1'] } }).state.innings;

    expect(innings).toMatchObject({ runs: 24, elapsedBallCount: 15 });
    expect(formatRunRate(innings.bowling.b1.runs, innings.bowling.b1.legalBallCount)).toBe('8.00');
  });

  test('penalty runs go to extras and use no ball', () => {
    const innings = playInnings([0, { type: 'penalty_awarded', payload: { runs: 5 } }]);

    expect(innings).toMatchObject({ runs: 5, legalBallCount: 1, extras: { penalty: 5 } });
  });
});

describe('overs', () => {
  test('five dots and a leg bye are a maiden', () => {
    expect(playInnings([0, 0, 0, 0, 0, { extraType: 'legbye' }]).bowling.b1.maidenCount).toBe(1);
  });

  test('an over that two bowlers share is not a maiden', () => {
    const change = { type: 'bowler_changed', payload: { bowlerId: 'b2' } };

    expect(playInnings([0, 0, change, 0, 0, 0, 0]).bowling).toMatchObject({
      b1: { legalBallCount: 2, maidenCount: 0 },
      b2: { legalBallCount: 4, maidenCount: 0 },
    });
  });

  test.each([
    ['a single', [1], 'a2'],
    ['a two', [2], 'a1'],
    ['a wide', [{ extraType: 'wide' }], 'a1'],
    ['a wide with one run', [{ extraType: 'wide', extraRuns: 1 }], 'a2'],
    ['six dots', [0, 0, 0, 0, 0, 0], 'a2'],
    ['a single off the last ball', [0, 0, 0, 0, 0, 1], 'a1'],
  ])('the striker after %s', (_title, steps, expectedId) => {
    expect(playInnings(steps).strikerId).toBe(expectedId);
  });
});

describe('wickets', () => {
  const RUN_OUT = { runs: 1, wicketType: 'run_out', dismissedId: 'a2' };

  test('a run out keeps the completed run and is not the bowler’s wicket', () => {
    expect(playInnings([RUN_OUT])).toMatchObject({
      runs: 1,
      wickets: 1,
      elapsedBallCount: 1,
      batting: { a1: { runs: 1, ballCount: 1, dismissal: null } },
      bowling: { b1: { wickets: 0 } },
    });
  });

  test('the scorer can choose who faces after a run out', () => {
    const { state } = playCricket([RUN_OUT]);

    expect(getCricketPhase(state)).toBe('batter');
    expect(proposeBatters(state, 'a3', 'a1')).toEqual({ batterId: 'a1', nonStrikerId: 'a3' });
  });

  test('the survivor faces after a wicket off the last ball of an over', () => {
    const { state } = playCricket([0, 0, 0, 0, 0, { wicketType: 'bowled' }, 0]);

    expect(proposeDelivery(state)).toMatchObject({ batterId: 'a2', nonStrikerId: 'a3' });
  });

  test('a wicket ends the partnership', () => {
    const innings = playInnings([1, 4, { extraType: 'wide' }, { wicketType: 'bowled' }, 2]);

    expect(innings.partnerships).toEqual([
      { batterIds: ['a1', 'a2'], runs: 6, ballCount: 3, runsByBatter: { a1: 1, a2: 4 } },
      { batterIds: ['a3', 'a1'], runs: 2, ballCount: 1, runsByBatter: { a3: 2 } },
    ]);
  });

  test.each([
    [{ extraType: 'wide' }, false, ['run_out', 'stumped', 'hit_wicket', 'obstructing_field']],
    [{ extraType: 'noball' }, false, ['run_out', 'obstructing_field', 'hit_ball_twice']],
    [{ extraType: 'bye', extraRuns: 1 }, false, ['run_out', 'obstructing_field']],
    [{}, true, ['run_out', 'obstructing_field', 'hit_ball_twice']],
    [{ extraType: 'wide' }, true, ['run_out', 'obstructing_field']],
  ])('the dismissals for %j with isFreeHit %s', (fields, isFreeHit, expected) => {
    expect(listPossibleDismissals({ ...DOT_BALL, ...fields }, isFreeHit)).toEqual(expected);
  });
});

describe('editDelivery', () => {
  test('changing a four to byes moves its runs to extras and drops its direction', () => {
    const edited = editDelivery({ ...DOT_BALL, runs: 4, angleDeg: 240 }, { extraType: 'bye' });

    expect(edited).toStrictEqual({ ...DOT_BALL, extraType: 'bye', extraRuns: 4 });
  });

  test('removing a wicket drops its batter and fielder', () => {
    const caught = { ...DOT_BALL, wicketType: 'caught', dismissedId: 'a1', fielderId: 'b2' };

    expect(editDelivery(caught, { wicketType: undefined })).toStrictEqual(DOT_BALL);
  });

  test('crediting the non-striker swaps the batters', () => {
    const edited = editDelivery(DOT_BALL, { batterId: 'a2' });

    expect(edited).toMatchObject({ batterId: 'a2', nonStrikerId: 'a1' });
  });
});
