import { useWindowDimensions } from 'react-native';

export function useIsTextEnlarged() {
  return useWindowDimensions().fontScale > 1;
}
