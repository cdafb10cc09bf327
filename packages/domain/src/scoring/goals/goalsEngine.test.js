import {
  buildCard,
  buildScore,
  findViolation,
  MATCH_ENDED,
  playMatch,
  TWO_PERIODS,
} from '../../../test/timedFactories.js';
import { getMatchOutcome } from '../matchState.js';
import { goalsEngine } from './goalsEngine.js';

function getFigures(sport, events) {
  return goalsEngine.getPlayerFigures(playMatch(sport, events));
}

describe('score and outcome', () => {
  test('an own goal counts for the opponent', () => {
    expect(playMatch('football', [buildScore('A', { kind: 'own_goal' })]).score).toEqual({
      A: 0,
      B: 1,
    });
  });

  test('baskets count 1, 2 and 3 points', () => {
    const state = playMatch('basketball', [
      buildScore('A', { kind: 'free_throw' }),
      buildScore('B', { kind: 'field_goal' }),
      buildScore('B', { kind: 'three_pointer' }),
    ]);

    expect(state.score).toEqual({ A: 1, B: 5 });
  });

  test('a level match stays live after its last period', () => {
    expect(getMatchOutcome(playMatch('football', TWO_PERIODS))).toBeNull();
  });

  test('marginText starts with the score of the winner', () => {
    const state = playMatch('hockey', [buildScore('B'), MATCH_ENDED]);

    expect(getMatchOutcome(state)).toEqual({ winner: 'B', marginText: '1–0' });
  });
});

describe('corrections after the match', () => {
  test('an added goal changes the result', () => {
    const state = playMatch('futsal', [buildScore('B'), MATCH_ENDED, buildScore('A')]);

    expect(getMatchOutcome(state).winner).toBe('draw');
  });

  test('moving a goal to the other team changes the winner', () => {
    const amendment = {
      type: 'amend',
      payload: { eventId: 'event-1', replacement: buildScore('A').payload },
    };

    const state = playMatch('football', [buildScore('B'), MATCH_ENDED, amendment]);

    expect(getMatchOutcome(state).winner).toBe('A');
  });

  test('a basket is added to the totals of an entered result', () => {
    const totals = [
      { team: 'A', points: 40 },
      { team: 'B', scorerId: 'b1', points: 39 },
    ];

    const state = playMatch('basketball', [
      { type: 'result_entered', payload: { totals } },
      buildScore('B', { kind: 'field_goal', scorerId: 'b1' }),
    ]);

    expect(getMatchOutcome(state)).toEqual({ winner: 'B', marginText: '41–40' });
    expect(goalsEngine.getPlayerFigures(state).b1.points).toBe(41);
  });
});

describe('player figures', () => {
  test('goalCount includes penalties and excludes own goals', () => {
    const figures = getFigures('football', [
      buildScore('A', { scorerId: 'a1' }),
      buildScore('A', { scorerId: 'a1', kind: 'penalty_goal' }),
      buildScore('A', { scorerId: 'a1', kind: 'own_goal' }),
      buildScore('A', { scorerId: 'a2', assistId: 'a1' }),
    ]);

    expect(figures.a1).toEqual({
      goalCount: 2,
      penaltyGoalCount: 1,
      ownGoalCount: 1,
      assistCount: 1,
      yellowCardCount: 0,
      redCardCount: 0,
    });
  });

  test('basketball counts points and each kind of basket', () => {
    const figures = getFigures('basketball', [
      buildScore('B', { scorerId: 'b2', kind: 'three_pointer' }),
      buildScore('B', { scorerId: 'b2', kind: 'free_throw' }),
    ]);

    expect(figures.b2).toEqual({
      points: 4,
      freeThrowCount: 1,
      twoPointerCount: 0,
      threePointerCount: 1,
      assistCount: 0,
    });
  });

  test.each([
    ['football', 1],
    ['hockey', 0],
  ])('two yellow cards in %s give redCardCount %i', (sport, expected) => {
    const card = buildCard('A', { playerId: 'a1' });

    expect(getFigures(sport, [card, card]).a1.redCardCount).toBe(expected);
  });
});

describe('a sending-off', () => {
  test('counts once when a red card follows the second yellow', () => {
    const cards = ['yellow_card', 'yellow_card', 'red_card'].map((kind) =>
      buildCard('A', { kind, playerId: 'a1' }),
    );

    expect(getFigures('football', cards).a1.redCardCount).toBe(1);
  });

  test('is the later yellow card by minute, for any recording order', () => {
    const cards = ['30', '10'].map((clock) => buildCard('A', { playerId: 'a1', clock }));

    expect(playMatch('football', cards).entries).toMatchObject([
      { clock: '10', isSendingOff: false },
      { clock: '30', isSendingOff: true },
    ]);
  });
});

describe('violations', () => {
  test.each([
    [buildScore('A', { kind: 'three_pointer' }), 'Football has no three-pointer.'],
    [buildCard('A', { kind: 'green_card' }), 'Football has no green card.'],
    [{ type: 'score', payload: { team: 'A', kind: 'goal', points: 2 } }, 'Goal counts 1 point.'],
    [
      {
        type: 'score',
        payload: { team: 'A', kind: 'goal', points: 1, scorerId: 'a1', assistId: 'a1' },
      },
      'The scorer can’t have the assist too.',
    ],
  ])('football refuses %j', (event, expected) => {
    expect(findViolation(playMatch('football', []), event)).toBe(expected);
  });
});

test('describeEntry puts an own goal on the side that it counts for', () => {
  const state = playMatch('football', [buildScore('A', { kind: 'own_goal', scorerId: 'a1' })]);

  expect(goalsEngine.describeEntry(state.entries[0], () => 'Kabir')).toEqual({
    team: 'B',
    entryName: 'Own goal',
    playerName: 'Kabir',
    caption: 'Own goal',
  });
});
