import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../../components';
import { radius, spacing, teamTones, useTheme } from '../../../theme';

const TEXT_COLORS = { A: 'white', B: 'inverse' };

/** A label on the CourtHalf of `team`. */
export function CourtPill({ team, icon, label }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[teamTones[team].content] }]}>
      {icon && <Icon name={icon} size={16} color={TEXT_COLORS[team]} />}
      <Text variant="label" color={TEXT_COLORS[team]} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: 30,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
