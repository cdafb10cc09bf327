import { getEffectivePlan } from './planLimits.js';

const NOW = new Date('2027-05-01T00:00:00Z');

test('a plan applies before planExpiresAt', () => {
  expect(getEffectivePlan({ plan: 'club', planExpiresAt: '2027-05-01T00:00:01Z' }, NOW)).toBe(
    'club',
  );
});

test('a plan becomes free at planExpiresAt', () => {
  expect(getEffectivePlan({ plan: 'club', planExpiresAt: '2027-05-01T00:00:00Z' }, NOW)).toBe(
    'free',
  );
});

test('a plan without planExpiresAt does not expire', () => {
  expect(getEffectivePlan({ plan: 'club', planExpiresAt: null }, NOW)).toBe('club');
});
