import { useSafeHeight } from '../../utils/useSafeHeight';

const RUN_KEY_HEIGHT = { min: 56, max: 108 };
const RUN_KEY_ROW_COUNT = 2;

// Heights between the safe area insets.
const HEIGHT_WITHOUT_RUN_KEYS = 604;
const MIN_HEIGHT_WITH_PARTNERSHIP = 716;
const MIN_HEIGHT_WITH_LARGE_SCORE = 690;

/** On a short screen the run keys shrink first, then the partnership goes, then the score shrinks. */
export function useScorerLayout() {
  const height = useSafeHeight();
  const rowHeight = (height - HEIGHT_WITHOUT_RUN_KEYS) / RUN_KEY_ROW_COUNT;
  return {
    runKeyHeight: Math.min(Math.max(rowHeight, RUN_KEY_HEIGHT.min), RUN_KEY_HEIGHT.max),
    hasPartnership: height >= MIN_HEIGHT_WITH_PARTNERSHIP,
    isCompact: height < MIN_HEIGHT_WITH_LARGE_SCORE,
  };
}
