import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { createStyles, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { Row } from './Stack';
import { Text } from './Text';

const ENTER_DURATION_MS = 240;
const VISIBLE_DURATION_MS = 4000;
const EXIT_DURATION_MS = 180;

const ToastContext = createContext(null);
const ShowToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!toast) return undefined;
    const fadeTo = (toValue, duration) =>
      Animated.timing(opacity, {
        toValue,
        duration,
        easing: Easing.out(Easing.ease),
        useNativeDriver: false,
      });
    AccessibilityInfo.announceForAccessibility(toast.message);
    fadeTo(1, ENTER_DURATION_MS).start();
    const timer = setTimeout(
      () => fadeTo(0, EXIT_DURATION_MS).start(({ finished }) => finished && setToast(null)),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, opacity]);

  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast && { ...toast, opacity }}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Returns `showToast({ message, icon, action })`, where `action` is `{ label, onPress }`. */
export function useToast() {
  return useContext(ShowToastContext);
}

/** Draws the current toast. Only its action receives touches. */
export function Toast({ style }) {
  const styles = useStyles();
  const toast = useContext(ToastContext);
  const showToast = useToast();
  if (!toast) return null;
  const { message, icon = 'check-circle-outline', action, opacity } = toast;

  function handleAction() {
    showToast(null);
    action.onPress?.();
  }

  return (
    <Animated.View style={[styles.toast, { opacity }, style]}>
      <Row role="status" isFlexible style={styles.message}>
        <Icon name={icon} color="onInverse" />
        <Text color="onInverse" weight={500} style={styles.text}>
          {message}
        </Text>
      </Row>
      {action && <LinkButton label={action.label} color="onInverse" onPress={handleAction} />}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.cardInset,
    borderRadius: radius.md,
    backgroundColor: colors.inverse,
    pointerEvents: 'box-none',
  },
  message: { paddingVertical: spacing.sm, pointerEvents: 'none' },
  text: { flex: 1 },
}));
