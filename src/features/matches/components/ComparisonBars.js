import { StyleSheet, View } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { radius, teamTones, useTheme } from '../../../theme';
import { useColumnScale } from '../../../utils/useColumnScale';

const LABEL_WIDTH = 96;

function TeamBar({ team, value, maxValue }) {
  const { colors } = useTheme();
  const isMirrored = team === 'A';
  const barStyle = {
    width: `${(100 * value) / maxValue}%`,
    backgroundColor: colors[teamTones[team].fill],
  };
  return (
    <Row isFlexible gap="xs" style={isMirrored && styles.mirrored}>
      <Column isFlexible align={isMirrored ? 'flex-end' : 'flex-start'}>
        <View style={[styles.bar, barStyle]} />
      </Column>
      <Text
        variant="bodyStrong"
        align={isMirrored ? 'left' : 'right'}
        isTabular
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

/** Compares the teams in `rows`: `[{ label, score }]`. All bars share one scale. */
export function ComparisonBars({ match, rows }) {
  const labelWidth = LABEL_WIDTH * useColumnScale();
  const maxValue = Math.max(1, ...rows.flatMap(({ score }) => [score.A, score.B]));
  return (
    <Column gap="sm">
      {rows.map(({ label, score }) => (
        <Row
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${match.teamA} ${score.A}, ${match.teamB} ${score.B}`}
          gap="none"
        >
          <TeamBar team="A" value={score.A} maxValue={maxValue} />
          <Text variant="caption" color="textSubtle" align="center" style={{ width: labelWidth }}>
            {label}
          </Text>
          <TeamBar team="B" value={score.B} maxValue={maxValue} />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  mirrored: { flexDirection: 'row-reverse' },
  bar: { height: 6, borderRadius: radius.pill },
  value: { minWidth: 22 },
});
