import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { Row } from './Stack';
import { Text } from './Text';

const ENTER_DURATION_MS = 240;
const VISIBLE_DURATION_MS = 4000;
const EXIT_DURATION_MS = 180;
const MIN_BOTTOM_OFFSET = sizes.tabBar + spacing.sm;

const ToastContext = createContext(null);
const ShowToastContext = createContext(null);
const SetToastOffsetContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [bottomOffset, setBottomOffset] = useState(0);
  const [isExpired, setIsExpired] = useState(false);

  useEffect(() => {
    if (!toast) return undefined;
    const timers = [
      setTimeout(() => setIsExpired(true), VISIBLE_DURATION_MS),
      setTimeout(() => setToast(null), VISIBLE_DURATION_MS + EXIT_DURATION_MS),
    ];
    AccessibilityInfo.announceForAccessibility(toast.message);
    return () => {
      timers.forEach((timer) => clearTimeout(timer));
      setIsExpired(false);
    };
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <SetToastOffsetContext value={setBottomOffset}>
        <ToastContext value={toast && { ...toast, isExpired, bottomOffset }}>
          {children}
        </ToastContext>
      </SetToastOffsetContext>
    </ShowToastContext>
  );
}

/** Returns `showToast({ message, icon, action })`, where `action` is `{ label, onPress }`. */
export function useToast() {
  return useContext(ShowToastContext);
}

/** Returns `showErrorToast(message)`. */
export function useErrorToast() {
  const showToast = useToast();
  return useCallback(
    (message) => showToast({ message, icon: 'alert-circle-outline' }),
    [showToast],
  );
}

/** Returns the `onLayout` of a panel at the bottom of a screen, which keeps toasts above it. */
export function useToastClearance(tabBarHeight = 0) {
  const setBottomOffset = useContext(SetToastOffsetContext);
  // Undefined on a screen outside the navigator, which is always focused.
  const navigation = useContext(NavigationContext);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const applyHeight = () => setBottomOffset(height);
    if (navigation?.isFocused() ?? true) applyHeight();
    return navigation?.addListener('focus', applyHeight);
  }, [height, navigation, setBottomOffset]);

  useEffect(
    () => navigation?.addListener('blur', () => setBottomOffset(0)),
    [navigation, setBottomOffset],
  );

  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height + tabBarHeight);
}

/** The bar owns its fade, because it is remounted whenever a sheet opens or closes. */
function useFadeOpacity(isExpired) {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: isExpired ? 0 : 1,
      duration: isExpired ? EXIT_DURATION_MS : ENTER_DURATION_MS,
      easing: Easing.out(Easing.ease),
      useNativeDriver: true,
    }).start();
  }, [isExpired, opacity]);

  return opacity;
}

function ToastBar({ toast, isOverSheet }) {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const showToast = useToast();
  const { message, icon = 'check-circle-outline', action, isExpired, bottomOffset } = toast;
  const opacity = useFadeOpacity(isExpired);
  const position = isOverSheet
    ? { top: insets.top + spacing.sm }
    : { bottom: insets.bottom + Math.max(bottomOffset, MIN_BOTTOM_OFFSET) + spacing.xs };

  function handleAction() {
    showToast(null);
    action.onPress?.();
  }

  return (
    <Animated.View style={[styles.toast, { opacity }, position]}>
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

/** Draws the current toast, at the top if `isOverSheet`. Only its action receives touches. */
export function Toast({ isOverSheet }) {
  const toast = useContext(ToastContext);
  return toast && <ToastBar toast={toast} isOverSheet={isOverSheet} />;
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
