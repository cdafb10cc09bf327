import {
  findGameLimitViolation,
  findLimitViolation,
  listSufficientPlans,
} from './limitViolations.js';

function buildQuota(overrides) {
  return { gamesCreated: 0, bonusUsed: false, groupRank: 1, memberCount: 12, ...overrides };
}

describe('findLimitViolation', () => {
  test('allows a count at the limit', () => {
    expect(findLimitViolation('free', 'groupCount', 5)).toBeNull();
  });

  test('reports a count over the limit', () => {
    expect(findLimitViolation('free', 'groupCount', 6)).toEqual({
      plan: 'free',
      limitName: 'groupCount',
      maxCount: 5,
      requiredCount: 6,
    });
  });
});

describe('findGameLimitViolation', () => {
  test.each([
    ['free', 4],
    ['player', 14],
    ['captain', 1000],
    ['club', 1000],
  ])('allows a game on %s after %i games', (plan, gamesCreated) => {
    expect(findGameLimitViolation(plan, buildQuota({ gamesCreated }))).toBeNull();
  });

  test('offers the bonus game after 5 games on free', () => {
    expect(findGameLimitViolation('free', buildQuota({ gamesCreated: 5 }))).toMatchObject({
      limitName: 'monthlyGameCount',
      isBonusAvailable: true,
    });
  });

  test('offers no second bonus game', () => {
    const quota = buildQuota({ gamesCreated: 6, bonusUsed: true });

    expect(findGameLimitViolation('free', quota).isBonusAvailable).toBe(false);
  });

  test('offers no bonus game on player', () => {
    const quota = buildQuota({ gamesCreated: 15 });

    expect(findGameLimitViolation('player', quota).isBonusAvailable).toBe(false);
  });

  test('allows a game in a fifth group of 20 on free', () => {
    expect(
      findGameLimitViolation('free', buildQuota({ groupRank: 5, memberCount: 20 })),
    ).toBeNull();
  });

  test.each([
    [{ groupRank: 6 }, 'groupCount'],
    [{ memberCount: 21 }, 'memberCount'],
  ])('makes a group with %j read-only on free', (overrides, limitName) => {
    expect(findGameLimitViolation('free', buildQuota(overrides))).toMatchObject({
      limitName,
      isGroupReadOnly: true,
    });
  });
});

test.each([
  ['groupCount', 6, ['player', 'captain', 'club']],
  ['memberCount', 76, ['club']],
  ['monthlyGameCount', 16, ['captain', 'club']],
  ['groupCount', 51, []],
])('listSufficientPlans for %s %i is %j', (limitName, requiredCount, expected) => {
  expect(listSufficientPlans({ limitName, requiredCount })).toEqual(expected);
});
