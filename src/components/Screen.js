import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, sizes, spacing, useTheme } from '../theme';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { useToastClearance } from './Toast';

/** The element that every Screen shows under its header, unless it has its own `banner`. */
export const ScreenBannerContext = createContext(null);

function useHasTabBar() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The tab bar already covers the bottom inset of a tab's screen. */
function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useHasTabBar() ? 0 : bottom;
}

function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textSubtle}
      colors={[colors.onPrimary]}
      progressBackgroundColor={colors.primary}
      onRefresh={handleRefresh}
    />
  );
}

/**
 * The frame of every screen: safe areas, keyboard avoidance, `header` and the banner.
 * Its children are usually a ScreenBody or a ScreenList, then a ScreenFooter.
 */
export function Screen({ header, banner, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const defaultBanner = useContext(ScreenBannerContext);
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    // The keyboard covers the bottom inset, which the offset subtracts.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        {header}
        {banner === undefined ? defaultBanner : banner}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Scrolling content. `onRefresh` returns a promise and enables pull to refresh. */
export function ScreenBody({ onRefresh, style, ...scrollViewProps }) {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, styles.body, style]}
      {...scrollViewProps}
    />
  );
}

/** FlashList throws if a late layout event reaches the handler of an index that was removed. */
function ListCell({ ref, style, onLayout, children }) {
  const layoutHandlerRef = useRef(null);

  useLayoutEffect(() => {
    layoutHandlerRef.current = onLayout;
    return () => {
      layoutHandlerRef.current = null;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => layoutHandlerRef.current?.(event)}>
      {children}
    </View>
  );
}

/** A virtualized ScreenBody, with FlashList's props. */
export function ScreenList({ onRefresh, ...listProps }) {
  const styles = useStyles();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      CellRendererComponent={ListCell}
      // By default FlashList scrolls to keep an item that is added at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

/** Actions pinned to the bottom. `isPanel` puts them on a surface that reaches the screen's edge. */
export function ScreenFooter({ isPanel, style, children }) {
  const styles = useStyles();
  const bottom = useBottomInset();
  const handleLayout = useToastClearance(useHasTabBar() ? sizes.tabBar : 0);
  const panelStyle = [styles.panel, { marginBottom: -bottom, paddingBottom: bottom + spacing.md }];
  return (
    <View style={[styles.footer, isPanel && panelStyle, style]} onLayout={handleLayout}>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  body: { flexGrow: 1, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  panel: {
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
