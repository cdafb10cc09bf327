export const PLAN_LIMITS = {
  free: {
    groupCount: 5,
    memberCount: 20,
    monthlyGameCount: 5,
    statsWindowDays: 90,
    hasAds: true,
    hasGroupStats: false,
    hasAnalytics: false,
  },
  player: {
    groupCount: 10,
    memberCount: 40,
    monthlyGameCount: 15,
    statsWindowDays: 365,
    hasAds: true,
    hasGroupStats: false,
    hasAnalytics: false,
  },
  captain: {
    groupCount: 25,
    memberCount: 75,
    monthlyGameCount: Infinity,
    statsWindowDays: Infinity,
    hasAds: false,
    hasGroupStats: true,
    hasAnalytics: false,
  },
  club: {
    groupCount: 50,
    memberCount: 150,
    monthlyGameCount: Infinity,
    statsWindowDays: Infinity,
    hasAds: false,
    hasGroupStats: true,
    hasAnalytics: true,
  },
};

/** Returns the plan that applies at `now`: `free` once `planExpiresAt` has passed. */
export function getEffectivePlan({ plan, planExpiresAt }, now) {
  return planExpiresAt && new Date(planExpiresAt) <= now ? 'free' : plan;
}
