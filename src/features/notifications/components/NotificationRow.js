import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { UnreadDot } from './UnreadDot';

export const LEADING_SIZE = 40;

/** `control` replaces the chevron, and `children` are actions under the text. */
export function NotificationRow({
  notification,
  leading,
  caption,
  timeText,
  control,
  onPress,
  children,
}) {
  const { title, isRead } = notification;
  return (
    <View>
      <Row>
        <Touchable
          aria-label={`${isRead ? '' : 'Unread: '}${title}, ${caption}, ${timeText}`}
          style={styles.content}
          onPress={onPress}
        >
          <View>
            {leading}
            {!isRead && <UnreadDot style={styles.dot} />}
          </View>
          <Column isFlexible>
            <Text variant={isRead ? 'body' : 'bodyStrong'} numberOfLines={3}>
              {title}
            </Text>
            <Text variant="caption" color="textSubtle" numberOfLines={2}>
              {caption} · {timeText}
            </Text>
          </Column>
          {!control && !children && <Icon name="chevron-right" size={22} color="textSubtle" />}
        </Touchable>
        {control}
      </Row>
      {children && <Row style={styles.actions}>{children}</Row>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  dot: { top: -4, left: -4 },
  actions: { paddingLeft: LEADING_SIZE + spacing.md, paddingBottom: spacing.md },
});
