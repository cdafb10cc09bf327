import { findFeatureUpgrade, findPeriodUpgrade } from './statsAccess.js';

test.each([
  ['free', 'quarter', null],
  ['free', 'year', 'player'],
  ['free', 'all_time', 'captain'],
  ['player', 'year', null],
  ['captain', 'all_time', null],
])('plan %s with period %s needs upgrade %s', (plan, period, expectedPlan) => {
  expect(findPeriodUpgrade(plan, period)).toBe(expectedPlan);
});

test.each([
  ['player', 'hasGroupStats', 'captain'],
  ['captain', 'hasGroupStats', null],
  ['captain', 'hasAnalytics', 'club'],
  ['club', 'hasAnalytics', null],
])('plan %s with feature %s needs upgrade %s', (plan, featureName, expectedPlan) => {
  expect(findFeatureUpgrade(plan, featureName, { isExample: false })).toBe(expectedPlan);
});

test('the example group needs no upgrade', () => {
  expect(findFeatureUpgrade('free', 'hasGroupStats', { isExample: true })).toBeNull();
});
