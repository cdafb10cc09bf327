import { computeRallyTeamStats } from '@toli/domain';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Row, SectionHeader, Text } from '../../../components';
import { radius, teamTones, useTheme } from '../../../theme';
import { formatPlayDuration } from '../rallyText';

const COMMON_STATS = [
  { key: 'ralliesWon', label: 'Rallies won' },
  { key: 'wonOnServe', label: 'On serve' },
  { key: 'wonOnReturn', label: 'On return' },
  { key: 'longestRun', label: 'Longest run' },
];
const TENNIS_STATS = [...COMMON_STATS, { key: 'breakCount', label: 'Breaks' }];
const POINT_STATS = [...COMMON_STATS, { key: 'largestLead', label: 'Biggest lead' }];

function StatBar({ team, values }) {
  const backgroundColor = useTheme().colors[teamTones[team].fill];
  const percent = (100 * values[team]) / Math.max(values.A, values.B, 1);
  return (
    <Column isFlexible align={team === 'A' ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </Column>
  );
}

function StatRow({ label, values }) {
  return (
    <Row accessible aria-label={`${label}: ${values.A} to ${values.B}`}>
      <Text variant="bodyStrong" isTabular style={styles.value}>
        {values.A}
      </Text>
      <StatBar team="A" values={values} />
      <Text variant="caption" color="textSubtle" align="center" style={styles.label}>
        {label}
      </Text>
      <StatBar team="B" values={values} />
      <Text variant="bodyStrong" align="right" isTabular style={styles.value}>
        {values.B}
      </Text>
    </Row>
  );
}

export function TeamComparison({ state }) {
  const statsOfA = computeRallyTeamStats(state, 'A');
  const statsOfB = computeRallyTeamStats(state, 'B');
  return (
    <Card gap="sm">
      <SectionHeader
        title="Head to head"
        note={`${formatPlayDuration(state.clock.elapsedMs)} of play`}
      />
      {(state.sport === 'tennis' ? TENNIS_STATS : POINT_STATS).map(({ key, label }) => (
        <StatRow key={key} label={label} values={{ A: statsOfA[key], B: statsOfB[key] }} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 26 },
  label: { width: 80 },
  bar: { height: 8, borderRadius: radius.pill },
});
