import { createHouseAds } from '../src/features/ads/houseAds';

/** Returns an AdsProvider with a 3-second rewarded ad. A `rewardedAdResult` replaces that ad. */
export function createFakeAdsProvider({ rewardedAdResult } = {}) {
  const houseAds = createHouseAds({ rewardedDurationSeconds: 3 });
  return { ...houseAds, showRewarded: async () => rewardedAdResult ?? houseAds.showRewarded() };
}
