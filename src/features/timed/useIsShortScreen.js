import { useSafeHeight } from '../../utils/useSafeHeight';

const MIN_TALL_SAFE_HEIGHT = 740;

/** On a short screen the keys shrink, so that the score stays in view. */
export function useIsShortScreen() {
  return useSafeHeight() < MIN_TALL_SAFE_HEIGHT;
}
