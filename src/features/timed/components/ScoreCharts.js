import {
  formatCount,
  getOpponent,
  getPeriodEndMinute,
  getTeamName,
  listPeriodScores,
  TEAMS,
} from '@toli/domain';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';
import { Card, Row, SectionHeader, Text } from '../../../components';
import { radius, teamTones, useTheme } from '../../../theme';
import { ComparisonBars } from './ComparisonBars';
import { MinuteChart } from './MinuteChart';

const SCORE_TICK_COUNT = 3;

function getLead(score, team) {
  return Math.max(score[team] - score[getOpponent(team)], 0);
}

/** Returns a stepped SVG path from 0 through `getValue(score)` of each step, to the last minute. */
function buildStepPath({ steps, lastMinute }, { getX, getY }, getValue) {
  const segments = steps.map(({ minute, score }) => `H${getX(minute)}V${getY(getValue(score))}`);
  return `M${getX(0)} ${getY(0)}${segments.join('')}H${getX(lastMinute)}`;
}

function Legend({ formatLabel }) {
  const { colors } = useTheme();
  return (
    <Row gap="lg">
      {TEAMS.map((team) => (
        <Row key={team} gap="xs" style={styles.shrinkable}>
          <View style={[styles.dot, { backgroundColor: colors[teamTones[team].fill] }]} />
          <Text variant="caption" color="textSubtle" numberOfLines={2} style={styles.shrinkable}>
            {formatLabel(team)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

function ScoreChart({ progress, score, ...chartProps }) {
  const { colors } = useTheme();
  const tickStep = Math.ceil(Math.max(score.A, score.B) / SCORE_TICK_COUNT);
  const valueTicks = Array.from({ length: SCORE_TICK_COUNT + 1 }, (_, index) => index * tickStep);

  const renderSeries = (scales) =>
    ['B', 'A'].map((team) => (
      <G key={team}>
        <Path
          d={buildStepPath(progress, scales, (stepScore) => stepScore[team])}
          fill="none"
          stroke={colors[teamTones[team].fill]}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle
          cx={scales.getX(progress.lastMinute)}
          cy={scales.getY(score[team])}
          r={4}
          fill={colors[teamTones[team].fill]}
        />
      </G>
    ));

  return (
    <MinuteChart
      label="Each team’s score by minute"
      height={150}
      valueTicks={valueTicks}
      renderSeries={renderSeries}
      {...chartProps}
    />
  );
}

/** Team A's lead is above the axis, and team B's is below it. */
function LeadChart({ progress, maxLead, ...chartProps }) {
  const { colors } = useTheme();

  const renderSeries = (scales) =>
    TEAMS.map((team) => {
      const sign = team === 'A' ? 1 : -1;
      const path = buildStepPath(progress, scales, (score) => sign * getLead(score, team));
      return (
        <Path key={team} d={`${path}V${scales.getY(0)}Z`} fill={colors[teamTones[team].fill]} />
      );
    });

  return (
    <MinuteChart
      label="The lead by minute"
      height={120}
      valueTicks={[-maxLead, 0, maxLead]}
      renderSeries={renderSeries}
      {...chartProps}
    />
  );
}

/** The Charts tab. `progress` is from getScoreProgress, and `comparisonRows` go to ComparisonBars. */
export function ScoreCharts({ match, state, progress, comparisonRows }) {
  const { steps, lastMinute, leadChangeCount } = progress;
  const getMaxLead = (team) => Math.max(...steps.map((step) => getLead(step.score, team)));
  const breakMinutes = listPeriodScores(state)
    .map(({ period }) => getPeriodEndMinute(state.rules, period))
    .filter((minute) => minute < lastMinute);
  const chartProps = { progress, lastMinute, breakMinutes };

  function formatLead(team) {
    const maxLead = getMaxLead(team);
    return `${getTeamName(match, team)} ${maxLead > 0 ? `by up to ${maxLead}` : 'never led'}`;
  }

  return (
    <>
      <Card gap="sm">
        <SectionHeader title="Score by minute" />
        <ScoreChart score={state.score} {...chartProps} />
        <Legend formatLabel={(team) => `${getTeamName(match, team)} ${state.score[team]}`} />
      </Card>
      <Card gap="sm">
        <SectionHeader
          title="Who led"
          note={leadChangeCount > 0 && formatCount(leadChangeCount, 'lead change')}
        />
        <LeadChart maxLead={Math.max(1, ...TEAMS.map(getMaxLead))} {...chartProps} />
        <Legend formatLabel={formatLead} />
      </Card>
      <Card gap="sm">
        <SectionHeader title="Head to head" />
        <ComparisonBars match={match} rows={comparisonRows} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
});
