import fc from 'fast-check';
import { reduceRallies } from '../../../test/rallyFactories.js';
import { getMatchOutcome } from '../matchState.js';
import { RALLY_SPORTS } from './index.js';
import { ralliesEngine } from './ralliesEngine.js';
import { findSetScoresViolation, listSetScores } from './setScores.js';

const OPTIONS = { seed: 2027, numRuns: 300 };

const teamArbitrary = fc.constantFrom('A', 'B');
const winnersArbitrary = fc.string({ unit: teamArbitrary, maxLength: 150, size: 'max' });
const matchArbitrary = fc.record({
  sport: fc.constantFrom(...Object.keys(RALLY_SPORTS)),
  rulesJson: fc.record({
    setsToWin: fc.integer({ min: 1, max: 3 }),
    pointsPerSet: fc.integer({ min: 3, max: 15 }),
    finalSetPoints: fc.integer({ min: 3, max: 15 }),
    pointCap: fc.constantFrom(null, 15, 17),
    scoringMode: fc.constantFrom('side_out', 'rally'),
    gamesPerSet: fc.integer({ min: 2, max: 6 }),
    hasAdvantage: fc.boolean(),
    finalSet: fc.constantFrom('tiebreak', 'advantage', 'match_tiebreak'),
  }),
});

test('voiding a rally restores the previous state exactly', () => {
  const property = fc.property(
    matchArbitrary,
    winnersArbitrary,
    teamArbitrary,
    (match, winners, team) => {
      const state = reduceRallies(
        match,
        winners,
        { id: 'last-rally', type: 'rally', payload: { team } },
        { type: 'void', payload: { eventIds: ['last-rally'] } },
      );

      expect(state).toEqual(reduceRallies(match, winners));
    },
  );

  fc.assert(property, OPTIONS);
});

test('every score that play reaches is accepted when typed', () => {
  const property = fc.property(matchArbitrary, winnersArbitrary, (match, winners) => {
    const state = reduceRallies(match, winners);

    expect(findSetScoresViolation(state, listSetScores(state))).toBeNull();
  });

  fc.assert(property, OPTIONS);
});

test('typing the scores of a finished match gives the same outcome', () => {
  const property = fc.property(matchArbitrary, winnersArbitrary, (match, winners) => {
    const liveState = reduceRallies(match, winners);
    fc.pre(getMatchOutcome(liveState) !== null);

    const typedState = reduceRallies(match, {
      type: 'result_entered',
      payload: { sets: listSetScores(liveState) },
    });

    expect(getMatchOutcome(typedState)).toEqual(getMatchOutcome(liveState));
  });

  fc.assert(property, OPTIONS);
});

test('points won and lost add up to the rallies that scored', () => {
  const property = fc.property(matchArbitrary, winnersArbitrary, (match, winners) => {
    const state = reduceRallies(match, winners);
    const rallies = state.sets.flatMap((set) => set.rallies);

    const { pointsWon, pointsLost } = ralliesEngine.getPlayerFigures(state).a1;

    expect(rallies.filter((rally) => !rally.isScoreless)).toHaveLength(pointsWon + pointsLost);
  });

  fc.assert(property, OPTIONS);
});
