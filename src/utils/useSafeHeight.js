import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height between the top and bottom safe area insets. */
export function useSafeHeight() {
  const { top, bottom } = useSafeAreaInsets();
  return useSafeAreaFrame().height - top - bottom;
}
