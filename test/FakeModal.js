import { useEffect } from 'react';
import { useStableCallback } from '../src/utils/useStableCallback';

export const NATIVE_DISMISSAL_MS = 50;

/** React Native's Modal on iOS. The Jest preset's own mock never calls `onDismiss`. */
export function FakeModal({ visible = true, onDismiss, children }) {
  const handleDismiss = useStableCallback(() => onDismiss?.());

  useEffect(() => {
    if (!visible) return undefined;
    return () => setTimeout(handleDismiss, NATIVE_DISMISSAL_MS);
  }, [visible, handleDismiss]);

  return visible ? children : null;
}
