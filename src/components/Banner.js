import { StyleSheet, View } from 'react-native';
import { sizes, spacing, tones, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A full-width notice under the app bar. */
export function Banner({ icon, title, message, tone, onPress }) {
  const { colors } = useTheme();
  const { fill, content } = tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container style={[styles.banner, { backgroundColor: colors[fill] }]} onPress={onPress}>
      <Icon name={icon} color={content} />
      <Text color={content} style={styles.text}>
        <Text weight={600}>{title}</Text> {message}
      </Text>
      {onPress && <Icon name="chevron-right" color={content} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    marginBottom: spacing.sm,
  },
  text: { flex: 1 },
});
