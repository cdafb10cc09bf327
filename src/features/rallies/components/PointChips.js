import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components';
import { radius, spacing, teamTones, useTheme } from '../../../theme';

/** The score after a point, in the colour of the `team` that won it. */
export function PointChip({ team, label, scorerName }) {
  const { colors } = useTheme();
  const { fill, content } = teamTones[team];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      <Text variant="label" weight={700} color={content} numberOfLines={1}>
        {label}
        {Boolean(scorerName) && <Text weight={500}> {scorerName}</Text>}
      </Text>
    </View>
  );
}

/** `points` are the props of each PointChip. */
export function PointChips({ points }) {
  return (
    <Row gap="xs" isWrapped>
      {points.map((point, index) => (
        <PointChip key={index} {...point} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 50,
    maxWidth: '100%',
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
});
