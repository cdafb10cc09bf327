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
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger" weight={500}>
      {message}
    </Text>
  );
}
