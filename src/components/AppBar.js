import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * The header of a pushed screen. `isModal` shows Close instead of Back, `onTitlePress` makes the
 * title a link, and `children` are actions.
 */
export function AppBar({
  title,
  subtitle,
  isCompact = Boolean(subtitle),
  isModal,
  onTitlePress,
  children,
}) {
  const navigation = useNavigation();
  const titleLines = (
    <>
      {Boolean(title) && (
        <Row gap="none">
          <Text
            role="heading"
            variant={isCompact ? 'subtitle' : 'title'}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </Text>
          {onTitlePress && <Icon name="chevron-right" size={20} color="textSubtle" />}
        </Row>
      )}
      {Boolean(subtitle) && (
        <Text variant="caption" color="textSubtle" numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <Row gap="xs" style={styles.appBar}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      {onTitlePress ? (
        <Touchable role="link" style={styles.titleLink} onPress={onTitlePress}>
          {titleLines}
        </Touchable>
      ) : (
        <Column isFlexible>{titleLines}</Column>
      )}
      {children}
    </Row>
  );
}

/** The last action of an AppBar, offset so that its icon aligns with the screen gutter. */
export function AppBarButton(iconButtonProps) {
  return <IconButton style={styles.lastButton} {...iconButtonProps} />;
}

/** The header of a tab's screen. `children` are actions. */
export function TabHeader({ leading, title, children }) {
  return (
    <Row style={styles.tabHeader}>
      {leading}
      <Text role="heading" variant="heading" numberOfLines={1} style={styles.tabTitle}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  appBar: { minHeight: 56, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  title: { flexShrink: 1 },
  titleLink: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  lastButton: { marginRight: -spacing.md },
  tabHeader: { minHeight: 60, paddingHorizontal: spacing.lg },
  tabTitle: { flexGrow: 1 },
});
