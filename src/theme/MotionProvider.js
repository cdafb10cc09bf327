import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(false);

export function MotionProvider({ children }) {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>;
}

/** When this returns true, animations change opacity only. */
export function useIsMotionReduced() {
  return useContext(ReducedMotionContext);
}
