import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

/**
 * Like useSelector, but a covered screen keeps its last value until it is focused again. A scoring
 * tap therefore does not re-render the screens under the scorer.
 */
export function useFocusedSelector(selector) {
  const isFocused = useIsFocused();
  return useSelector(selector, (previous, next) => !isFocused || previous === next);
}
