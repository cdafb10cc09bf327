import { useWindowDimensions } from 'react-native';

const MIN_FULL_KEYPAD_HEIGHT = 780;

/** On a short screen the keys shrink, so that the score stays in view. */
export function useIsShortScreen() {
  return useWindowDimensions().height < MIN_FULL_KEYPAD_HEIGHT;
}
