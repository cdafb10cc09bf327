import { changePointsPerSet, findPresetIndex } from './rallyPresets.js';

function buildRules([pointsPerSet, finalSetPoints, pointCap]) {
  return { pointsPerSet, finalSetPoints, pointCap };
}

test.each([
  [[21, 21, 30], 0],
  [[15, 15, 21], 1],
  [[15, 15, null], -1],
])('badminton rules %j have preset index %i', (values, expectedIndex) => {
  expect(findPresetIndex({ sport: 'badminton', rules: buildRules(values) })).toBe(expectedIndex);
});

test.each([
  [[21, 21, 30], 35, [35, 35, 35]],
  [[25, 15, null], 21, [21, 15, null]],
  [[25, 15, null], 11, [11, 11, null]],
])('changePointsPerSet from %j to %i gives %j', (values, pointsPerSet, expectedValues) => {
  expect(changePointsPerSet(buildRules(values), pointsPerSet)).toEqual(buildRules(expectedValues));
});
