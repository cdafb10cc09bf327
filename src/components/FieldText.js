import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

export function FieldLabel({ children }) {
  return (
    <Text variant="caption" color="textSubtle" weight={600}>
      {children}
    </Text>
  );
}

/** Renders nothing without a `message`. */
export function FieldError({ message }) {
  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="danger" weight={500}>
      {message}
    </Text>
  );
}
