import { createHouseAds } from '../src/features/ads/houseAds';

/** Returns an AdsProvider with a short rewarded ad. A `rewardedAdResult` replaces that ad. */
export function createFakeAdsProvider({ rewardedDurationSeconds = 3, rewardedAdResult } = {}) {
  const houseAds = createHouseAds({ rewardedDurationSeconds });
  return { ...houseAds, showRewarded: async () => rewardedAdResult ?? houseAds.showRewarded() };
}
