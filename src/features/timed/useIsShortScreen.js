import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_TALL_SAFE_HEIGHT = 740;

/** On a short screen the keys shrink, so that the score stays in view. */
export function useIsShortScreen() {
  const { top, bottom } = useSafeAreaInsets();
  return useSafeAreaFrame().height - top - bottom < MIN_TALL_SAFE_HEIGHT;
}
