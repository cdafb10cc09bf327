import { createRef, useImperativeHandle, useState } from 'react';
import { HouseBanner } from './components/HouseBanner';
import { RewardedAd } from './components/RewardedAd';

/**
 * @typedef {object} AdsProvider
 * @property {() => import('react').ReactNode} showBanner Returns the content of a 320 × 50 slot.
 * @property {() => Promise<'earned' | 'failed'>} showRewarded Resolves when the ad closes.
 * @property {import('react').ComponentType} [Host] Mounted once over the screens, for a provider
 *   that draws its full-screen ad with React.
 */

/**
 * Shows Toli's own promotions.
 * @returns {AdsProvider}
 */
export function createHouseAds({ rewardedDurationSeconds }) {
  const hostRef = createRef();

  function Host() {
    const [request, setRequest] = useState(null);
    useImperativeHandle(hostRef, () => ({ openAd: setRequest }), []);

    function handleClose(result) {
      setRequest(null);
      request.resolve(result);
    }

    return (
      request && <RewardedAd durationSeconds={rewardedDurationSeconds} onClose={handleClose} />
    );
  }

  return {
    Host,
    showBanner: () => <HouseBanner />,
    showRewarded: () => new Promise((resolve) => hostRef.current.openAd({ resolve })),
  };
}
