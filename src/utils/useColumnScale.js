import { useWindowDimensions } from 'react-native';
import { typography } from '../theme';

/** Returns the factor by which a table's fixed column widths grow with the system's text size. */
export function useColumnScale() {
  return Math.min(useWindowDimensions().fontScale, typography.label.maxScale);
}
