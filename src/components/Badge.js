import { StyleSheet } from 'react-native';
import { radius, spacing, tones, useTheme } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function Badge({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { fill, content } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text variant="label" color={content}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 24, paddingHorizontal: spacing.sm, borderRadius: radius.xs },
});
