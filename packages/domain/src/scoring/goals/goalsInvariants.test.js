import fc from 'fast-check';
import { buildScore, buildShootout, playMatch, TWO_PERIODS } from '../../../test/timedFactories.js';
import { getMatchOutcome } from '../matchState.js';
import { addScores } from '../teamScores.js';
import { listPeriodScores } from '../timed/timeline.js';
import { goalsEngine } from './goalsEngine.js';

const RUN_OPTIONS = { seed: 20270502 };

const goalsArbitrary = fc.array(
  fc
    .record({
      scorerId: fc.constantFrom('a1', 'a2', 'b1', 'b2'),
      kind: fc.constantFrom('goal', 'penalty_goal', 'own_goal'),
      clock: fc.integer({ min: 1, max: 50 }).map(String),
    })
    .map((fields) => buildScore(fields.scorerId[0].toUpperCase(), fields)),
);

const fiveRoundsArbitrary = fc
  .array(fc.constantFrom('AB', 'Ab', 'aB', 'ab'), { minLength: 5, maxLength: 5 })
  .map((rounds) => rounds.join(''));

function checkEveryMatch(checkState) {
  const property = fc.property(goalsArbitrary, (goals) =>
    checkState(playMatch('football', [...TWO_PERIODS, ...goals])),
  );
  fc.assert(property, RUN_OPTIONS);
}

test('the period scores sum to the score', () => {
  checkEveryMatch((state) => {
    const periodScores = listPeriodScores(state).map(({ score }) => score);

    expect(periodScores.reduce(addScores)).toEqual(state.score);
  });
});

test('the goals and own goals of the players sum to the score', () => {
  checkEveryMatch((state) => {
    const goalCount = Object.values(goalsEngine.getPlayerFigures(state)).reduce(
      (sum, figures) => sum + figures.goalCount + figures.ownGoalCount,
      0,
    );

    expect(goalCount).toBe(state.score.A + state.score.B);
  });
});

test('entries are sorted by minute for any recording order', () => {
  checkEveryMatch((state) => {
    const minutes = state.entries.map((entry) => Number(entry.clock));

    expect(minutes).toEqual([...minutes].sort((first, second) => first - second));
  });
});

test('the remaining kicks cannot change the winner of a decided shoot-out', () => {
  const getWinner = (kickLetters) =>
    getMatchOutcome(playMatch('football', buildShootout(kickLetters)))?.winner;

  const property = fc.property(
    fiveRoundsArbitrary,
    fc.integer({ min: 6, max: 9 }),
    (kickLetters, kickCount) => {
      const earlyWinner = getWinner(kickLetters.slice(0, kickCount));
      fc.pre(earlyWinner !== undefined);

      expect(getWinner(kickLetters)).toBe(earlyWinner);
    },
  );

  fc.assert(property, RUN_OPTIONS);
});
