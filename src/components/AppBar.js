import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** The header of a pushed screen. `isModal` shows Close instead of Back; `children` are actions. */
export function AppBar({ title, subtitle, isCompact = Boolean(subtitle), isModal, children }) {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.appBar}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <Column isFlexible>
        {Boolean(title) && (
          <Text role="heading" variant={isCompact ? 'subtitle' : 'title'} numberOfLines={1}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSubtle" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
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
  lastButton: { marginRight: -spacing.md },
  tabHeader: { minHeight: 60, paddingHorizontal: spacing.lg },
  tabTitle: { flexGrow: 1 },
});
