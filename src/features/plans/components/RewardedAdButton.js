import { getUsageMonth } from '@toli/domain';
import { Button, useSheet, useToast } from '../../../components';
import { useNow } from '../../../utils/useNow';
import { useWatchRewardedAdMutation } from '../plansApi';

/** Closes the sheet and shows the rewarded ad, unless this month's reward is already earned. */
export function RewardedAdButton({ onEarned }) {
  const { closeAllSheets } = useSheet();
  const showToast = useToast();
  // The fixed key keeps the result after the sheet closes, so leaving the form loses no reward.
  const [watchRewardedAd, { data: previousResult }] = useWatchRewardedAdMutation({
    fixedCacheKey: `rewardedAd:${getUsageMonth(useNow())}`,
  });
  const isEarned = previousResult === 'earned';

  async function handlePress() {
    await closeAllSheets();
    if (isEarned || (await watchRewardedAd()).data === 'earned') {
      onEarned();
    } else {
      showToast({ message: 'The ad didn’t finish. No bonus game yet.', icon: 'lock-outline' });
    }
  }

  return (
    <Button
      label={isEarned ? 'Use my bonus game' : 'Watch an ad for one bonus game'}
      icon={isEarned ? 'check' : 'play-circle-outline'}
      onPress={handlePress}
    />
  );
}
