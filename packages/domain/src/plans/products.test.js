import { findPlanProduct, isUpgradeProduct, shouldApplyPurchase } from './products.js';

const NOW = new Date('2027-05-01T00:00:00Z');
const MONTHLY_CAPTAIN = { plan: 'captain', planPeriod: 'monthly', planExpiresAt: '2027-05-20' };

test('findPlanProduct returns the plan and period of a productId', () => {
  expect(findPlanProduct('club_yearly')).toMatchObject({ plan: 'club', planPeriod: 'yearly' });
});

test('the free plan is not a product', () => {
  expect(findPlanProduct('free_monthly')).toBeUndefined();
});

test.each([
  ['club', 'monthly', true],
  ['captain', 'yearly', true],
  ['captain', 'monthly', false],
  ['player', 'lifetime', false],
])('isUpgradeProduct of %s %s over monthly captain is %s', (plan, planPeriod, expected) => {
  expect(isUpgradeProduct({ plan, planPeriod }, MONTHLY_CAPTAIN)).toBe(expected);
});

test.each([
  ['a higher plan', { plan: 'club', planExpiresAt: '2027-05-02' }, true],
  ['a renewal', { plan: 'captain', planExpiresAt: '2027-06-20' }, true],
  ['a lifetime purchase of the same plan', { plan: 'captain', planExpiresAt: null }, true],
  ['the current purchase', MONTHLY_CAPTAIN, false],
  ['a lower plan', { plan: 'player', planExpiresAt: null }, false],
  ['an expired higher plan', { plan: 'club', planExpiresAt: '2027-04-30' }, false],
])('shouldApplyPurchase handles %s', (description, purchase, expected) => {
  expect(shouldApplyPurchase(MONTHLY_CAPTAIN, purchase, NOW)).toBe(expected);
});

test('a lower purchase applies after the current plan has expired', () => {
  const purchase = { plan: 'player', planExpiresAt: null };

  expect(shouldApplyPurchase(MONTHLY_CAPTAIN, purchase, new Date('2027-05-21'))).toBe(true);
});
