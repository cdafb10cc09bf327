import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

/** `color` is a colour token. */
export function LegendItem({ color, label }) {
  const { colors } = useTheme();
  return (
    <Row style={styles.item}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text variant="caption" color="textSubtle" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { flexShrink: 1, gap: 6 },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
