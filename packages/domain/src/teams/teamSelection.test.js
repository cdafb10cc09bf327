import fc from 'fast-check';
import { balanceSides, shuffleSides } from './teamSelection.js';

test('balanceSides pairs the best record with the worst', () => {
  const recordsById = {
    best: { winCount: 9, lossCount: 1 },
    good: { winCount: 7, lossCount: 3 },
    worst: { winCount: 1, lossCount: 9 },
  };

  const sides = balanceSides({ A: ['best', 'good'], B: ['unrated', 'worst'] }, recordsById);

  expect(sides).toEqual({ A: ['best', 'worst'], B: ['good', 'unrated'] });
});

test('balanceSides rates 8 wins in 10 matches above 1 win in 1', () => {
  const recordsById = {
    newcomer: { winCount: 1, lossCount: 0 },
    regular: { winCount: 8, lossCount: 2 },
  };

  const sides = balanceSides({ A: ['newcomer', 'regular'], B: ['unrated'] }, recordsById);

  expect(sides).toEqual({ A: ['regular'], B: ['newcomer', 'unrated'] });
});

test('balanceSides keeps a player on both sides', () => {
  const sides = balanceSides({ A: ['a', 'b', 'shared'], B: ['shared'] }, {});

  expect(sides).toEqual({ A: ['a', 'shared'], B: ['b', 'shared'] });
});

test('shuffleSides orders the players by the random values', () => {
  const randomValues = [0.9, 0.1, 0.5, 0.3, 0.7];

  const sides = shuffleSides({ A: ['a', 'b', 'c', 'd'], B: ['e'] }, () => randomValues.shift());

  expect(sides).toEqual({ A: ['b', 'd', 'c'], B: ['e', 'a'] });
});

test('balanceSides assigns every player once, to sides that differ by at most 1', () => {
  const recordArbitrary = fc.record({ winCount: fc.nat(60), lossCount: fc.nat(60) });
  const property = fc.property(fc.array(recordArbitrary, { maxLength: 30 }), (records) => {
    const recordsById = { ...records };
    const ids = Object.keys(recordsById);

    const sides = balanceSides({ A: ids, B: [] }, recordsById);

    expect([...sides.A, ...sides.B].sort()).toEqual([...ids].sort());
    expect(Math.abs(sides.A.length - sides.B.length)).toBeLessThanOrEqual(1);
  });

  fc.assert(property, { seed: 2027 });
});
