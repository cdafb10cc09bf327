import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, spacing } from '../theme';
import { IconButton } from './IconButton';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { useSheet } from './SheetProvider';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useSwipeToDismiss } from './useSwipeToDismiss';

/**
 * The frame of a sheet's content, for `openSheet`. `children` scroll above the pinned `footer`.
 * Pass `isScrollable={false}` when the children are a list that scrolls itself.
 */
export function BottomSheet({ leading, title, caption, footer, isScrollable = true, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { closeSheet } = useSheet();
  const { panHandlers, dragStyle } = useSwipeToDismiss(closeSheet);

  return (
    <Animated.View
      style={[styles.sheet, { paddingBottom: bottom + spacing.md }, dragStyle]}
      onAccessibilityEscape={closeSheet}
    >
      <View style={styles.header} {...panHandlers}>
        <View style={styles.handle} />
        {Boolean(title) && (
          <Row gap="md" style={styles.section}>
            {leading}
            <Column isFlexible>
              <Text role="heading" variant="title" numberOfLines={3}>
                {title}
              </Text>
              {Boolean(caption) && (
                <Text variant="caption" color="textSubtle">
                  {caption}
                </Text>
              )}
            </Column>
            <IconButton icon="close" label="Close" variant="filled" onPress={closeSheet} />
          </Row>
        )}
      </View>
      {isScrollable && children ? (
        <KeyboardAwareScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.section, styles.content]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer && (
        <Column gap="sm" style={styles.section}>
          {footer}
        </Column>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.md, paddingTop: spacing.sm, userSelect: 'none' },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  section: { paddingHorizontal: spacing.lg },
  content: { gap: spacing.md, paddingBottom: spacing.xs },
}));
