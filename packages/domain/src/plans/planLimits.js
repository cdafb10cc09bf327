/** Ordered from the lowest limits to the highest. */
export const PLAN_KEYS = ['free', 'player', 'captain', 'club'];

export const PLAN_NAMES = { free: 'Free', player: 'Player', captain: 'Captain', club: 'Club' };

export const PLAN_LIMITS = {
  free: {
    groupCount: 5,
    memberCount: 20,
    monthlyGameCount: 5,
    statsWindowDays: 90,
    hasBonusGame: true,
    hasAds: true,
    hasGroupStats: false,
    hasAnalytics: false,
  },
  player: {
    groupCount: 10,
    memberCount: 40,
    monthlyGameCount: 15,
    statsWindowDays: 365,
    hasBonusGame: false,
    hasAds: true,
    hasGroupStats: false,
    hasAnalytics: false,
  },
  captain: {
    groupCount: 25,
    memberCount: 75,
    monthlyGameCount: Infinity,
    statsWindowDays: Infinity,
    hasBonusGame: false,
    hasAds: false,
    hasGroupStats: true,
    hasAnalytics: false,
  },
  club: {
    groupCount: 50,
    memberCount: 150,
    monthlyGameCount: Infinity,
    statsWindowDays: Infinity,
    hasBonusGame: false,
    hasAds: false,
    hasGroupStats: true,
    hasAnalytics: true,
  },
};

/** Returns the plan that applies at `now`: `free` once `planExpiresAt` has passed. */
export function getEffectivePlan({ plan, planExpiresAt }, now) {
  return planExpiresAt && new Date(planExpiresAt) <= now ? 'free' : plan;
}

export function isHigherPlan(plan, otherPlan) {
  return PLAN_KEYS.indexOf(plan) > PLAN_KEYS.indexOf(otherPlan);
}
