import { useMemo } from 'react';
import { Animated, PanResponder } from 'react-native';
import { startTiming } from './animations';

const MIN_DISMISS_DISTANCE = 64;
const RETURN_DURATION_MS = 180;

/** Returns the `panHandlers` of a drag area, and the `dragStyle` of the view that follows it down. */
export function useSwipeToDismiss(onDismiss) {
  return useMemo(() => {
    const translateY = new Animated.Value(0);
    const resetPosition = () => startTiming(translateY, 0, RETURN_DURATION_MS);
    const { panHandlers } = PanResponder.create({
      // A Modal claims every touch that no descendant claims at its start.
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (event, { dy }) => translateY.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (event, { dy }) =>
        dy >= MIN_DISMISS_DISTANCE ? onDismiss() : resetPosition(),
      onPanResponderTerminate: resetPosition,
    });
    return { panHandlers, dragStyle: { transform: [{ translateY }] } };
  }, [onDismiss]);
}
