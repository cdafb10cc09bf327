import {
  BALLS_PER_OVER,
  formatRunRate,
  getChaseTarget,
  getNextBattingTeam,
  getTeamName,
} from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Card, CourtIllustration, Row, Text } from '../../../../components';
import { radius, spacing, ThemeProvider } from '../../../../theme';
import { formatToss } from '../../matchText';

function describeNextInnings(match, state) {
  const { overCount } = state.rules;
  const teamName = getTeamName(match, getNextBattingTeam(state));
  if (!state.innings[0].hasStarted) {
    return {
      overline: `${teamName} bat first`,
      value: overCount,
      unit: overCount === 1 ? 'over a side' : 'overs a side',
      caption: formatToss(match, state.rules),
    };
  }
  // Runs lost for wickets can leave the first innings below zero.
  const target = Math.max(getChaseTarget(state), 0);
  const ballCount = overCount * BALLS_PER_OVER;
  return {
    overline: `${teamName} need`,
    value: target,
    unit: `off ${ballCount} balls`,
    caption: `Required rate ${formatRunRate(target, ballCount)}`,
  };
}

export function InningsHero({ match, state }) {
  const { overline, value, unit, caption } = describeNextInnings(match, state);
  return (
    <ThemeProvider scheme="dark">
      <Card accessible style={styles.card}>
        <CourtIllustration
          sport="cricket"
          color="primary"
          width={200}
          rotationDeg={-30}
          opacity={0.4}
          style={styles.court}
        />
        <Text variant="overline" style={styles.text}>
          {overline}
        </Text>
        <Row align="baseline">
          <Text variant="scoreLg" color="primary">
            {value}
          </Text>
          <Text variant="title">{unit}</Text>
        </Row>
        <Text color="textSubtle" style={styles.text}>
          {caption}
        </Text>
      </Card>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xl, borderRadius: radius.xl },
  court: { position: 'absolute', top: 0, right: -76 },
  text: { maxWidth: '72%' },
});
