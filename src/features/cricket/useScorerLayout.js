import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const RUN_KEY_HEIGHT = { min: 56, max: 82 };
const RUN_KEY_ROW_COUNT = 2;

// The screen heights, between the safe area insets, that each layout needs.
const FULL_LAYOUT_HEIGHT = 776;
const PARTNERSHIP_LAYOUT_HEIGHT = 724;
const LARGE_SCORE_LAYOUT_HEIGHT = 690;

/** On a short screen the run keys shrink first, then the partnership goes, then the score shrinks. */
export function useScorerLayout() {
  const { top, bottom } = useSafeAreaInsets();
  const height = useSafeAreaFrame().height - top - bottom;
  const shortfall = Math.max(FULL_LAYOUT_HEIGHT - height, 0);
  return {
    runKeyHeight: Math.max(RUN_KEY_HEIGHT.max - shortfall / RUN_KEY_ROW_COUNT, RUN_KEY_HEIGHT.min),
    hasPartnership: height >= PARTNERSHIP_LAYOUT_HEIGHT,
    isCompact: height < LARGE_SCORE_LAYOUT_HEIGHT,
  };
}
