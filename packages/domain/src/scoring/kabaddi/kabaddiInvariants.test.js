import fc from 'fast-check';
import { buildPlayers, buildRaid, playMatch } from '../../../test/timedFactories.js';
import { addScores } from '../teamScores.js';
import { sumPointsBySource } from './kabaddiFigures.js';
import { getMat } from './kabaddiState.js';
import { countOnMat } from './raid.js';

const playerCountArbitrary = fc.integer({ min: 1, max: 7 });

// These raids include illegal ones, which a correction can leave in a log.
const raidArbitrary = fc
  .record({
    team: fc.constantFrom('A', 'B'),
    points: fc.integer({ min: 0, max: 4 }),
    hasBonus: fc.boolean(),
    isRaiderOut: fc.boolean(),
    clock: fc.integer({ min: 1, max: 40 }).map(String),
  })
  .map((fields) => buildRaid(fields.team, fields));

function checkEveryMatch(checkMatch) {
  const property = fc.property(
    fc.array(raidArbitrary, { maxLength: 40, size: 'max' }),
    fc.record({ A: playerCountArbitrary, B: playerCountArbitrary }).map(buildPlayers),
    (raids, players) => checkMatch(playMatch('kabaddi', raids, { players }), raids),
  );
  fc.assert(property, { seed: 20270502 });
}

test.each(['A', 'B'])('team %s has between one and all of its players on the mat', (team) => {
  checkEveryMatch((state) => {
    const onMatCount = countOnMat(getMat(state)[team]);

    expect(onMatCount).toBeGreaterThanOrEqual(1);
    expect(onMatCount).toBeLessThanOrEqual(state.players[team].length);
  });
});

test('the point sources sum to the score', () => {
  checkEveryMatch((state) => {
    const sourceScores = ['raid', 'tackle', 'bonus', 'allOut'].map((source) =>
      sumPointsBySource(state, source),
    );

    expect(sourceScores.reduce(addScores)).toEqual(state.score);
  });
});

test('raids recorded out of order give the same score and mat as in minute order', () => {
  checkEveryMatch((state, raids) => {
    const sortedRaids = [...raids].sort(
      (first, second) => first.payload.clock - second.payload.clock,
    );
    const expected = playMatch('kabaddi', sortedRaids, { players: state.players });

    expect([state.score, getMat(state)]).toEqual([expected.score, getMat(expected)]);
  });
});
