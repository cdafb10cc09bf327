import { View } from 'react-native';
import { Badge, Card, Column, Icon, Row, Text } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';

/** `barHeights` draw a decorative chart, with `icon` over its tallest bar. */
export function LockedHero({ planName, title, icon, barHeights }) {
  const styles = useStyles();
  const maxHeight = Math.max(...barHeights);
  return (
    <Card gap="md" style={styles.card}>
      <Column isFlexible gap="md" align="flex-start" style={styles.text}>
        <Badge label={`${planName} plan`} icon="lock" tone="primary" />
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </Column>
      <Row aria-hidden gap="xs" align="flex-end" style={styles.chart}>
        {barHeights.map((height) => (
          <Column key={height} isFlexible gap="xs" align="center">
            {height === maxHeight && <Icon name={icon} size={18} color="accentText" />}
            <View style={[styles.bar, { height }, height === maxHeight && styles.tallestBar]} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: 'row', paddingVertical: 0 },
  text: { paddingVertical: spacing.xl },
  chart: { width: 108 },
  bar: {
    alignSelf: 'stretch',
    borderTopLeftRadius: radius.xs,
    borderTopRightRadius: radius.xs,
    backgroundColor: colors.border,
  },
  tallestBar: { backgroundColor: colors.primary },
}));
