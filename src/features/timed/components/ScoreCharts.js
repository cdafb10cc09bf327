import {
  formatCount,
  getOpponent,
  getPeriodEndMinute,
  getTeamName,
  listPeriodScores,
  TEAMS,
} from '@toli/domain';
import { Circle, G, Line, Path } from 'react-native-svg';
import {
  buildChartAxes,
  Card,
  Chart,
  LegendItem,
  Row,
  SectionHeader,
  useChartWidth,
} from '../../../components';
import { spacing, teamTones, useTheme } from '../../../theme';
import { ComparisonBars } from '../../matches/components/ComparisonBars';

function getLead(score, team) {
  return Math.max(score[team] - score[getOpponent(team)], 0);
}

function useMinuteAxes({ lastMinute }, values) {
  return buildChartAxes({
    width: useChartWidth(),
    maxX: lastMinute,
    values,
    rightInset: spacing.sm,
  });
}

/** Returns a stepped SVG path from 0 through `getValue(score)` of each step, to the last minute. */
function buildStepPath(steps, { getX, getY, maxX }, getValue) {
  const segments = steps.map(({ minute, score }) => `H${getX(minute)}V${getY(getValue(score))}`);
  return `M${getX(0)} ${getY(0)}${segments.join('')}H${getX(maxX)}`;
}

function BreakLines({ state, axes: { getX, getY, maxX, yTicks } }) {
  const { colors } = useTheme();
  return listPeriodScores(state)
    .map(({ period }) => getPeriodEndMinute(state.rules, period))
    .filter((minute) => minute < maxX)
    .map((minute) => (
      <Line
        key={minute}
        x1={getX(minute)}
        x2={getX(minute)}
        y1={getY(yTicks[0])}
        y2={getY(yTicks.at(-1))}
        stroke={colors.borderStrong}
        strokeDasharray="2 4"
      />
    ));
}

function ChartCard({ title, note, formatLegend, children }) {
  return (
    <Card gap="sm">
      <SectionHeader title={title} note={note} />
      {children}
      <Row justify="space-between" isWrapped>
        {TEAMS.map((team) => (
          <LegendItem key={team} color={teamTones[team].fill} label={formatLegend(team)} />
        ))}
      </Row>
    </Card>
  );
}

function ScoreChart({ match, state, progress }) {
  const { colors } = useTheme();
  const axes = useMinuteAxes(progress, Object.values(state.score));

  function renderTeamLine(team) {
    const color = colors[teamTones[team].fill];
    const path = buildStepPath(progress.steps, axes, (score) => score[team]);
    return (
      <G key={team}>
        <Path d={path} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
        <Circle cx={axes.getX(axes.maxX)} cy={axes.getY(state.score[team])} r={4} fill={color} />
      </G>
    );
  }

  return (
    <ChartCard
      title="Score by minute"
      formatLegend={(team) => `${getTeamName(match, team)} ${state.score[team]}`}
    >
      <Chart axes={axes} label="Each team’s score by minute">
        <BreakLines state={state} axes={axes} />
        {renderTeamLine('B')}
        {renderTeamLine('A')}
      </Chart>
    </ChartCard>
  );
}

/** Team A's lead is above the axis, and team B's is below it. */
function LeadChart({ match, state, progress }) {
  const { colors } = useTheme();
  const { steps, leadChangeCount } = progress;
  const getMaxLead = (team) => Math.max(...steps.map((step) => getLead(step.score, team)));
  const axes = useMinuteAxes(progress, [getMaxLead('A'), -getMaxLead('B')]);

  function renderLeadArea(team, sign) {
    const path = buildStepPath(steps, axes, (score) => sign * getLead(score, team));
    return <Path d={`${path}V${axes.getY(0)}Z`} fill={colors[teamTones[team].fill]} />;
  }

  function formatLead(team) {
    const maxLead = getMaxLead(team);
    return `${getTeamName(match, team)} ${maxLead > 0 ? `by up to ${maxLead}` : 'never led'}`;
  }

  return (
    <ChartCard
      title="Who led"
      note={leadChangeCount > 0 && formatCount(leadChangeCount, 'lead change')}
      formatLegend={formatLead}
    >
      <Chart axes={axes} label="The lead by minute" formatY={(lead) => String(Math.abs(lead))}>
        <BreakLines state={state} axes={axes} />
        {renderLeadArea('A', 1)}
        {renderLeadArea('B', -1)}
      </Chart>
    </ChartCard>
  );
}

/** The Charts tab. `progress` is from getScoreProgress, and `comparisonRows` go to ComparisonBars. */
export function ScoreCharts({ match, state, progress, comparisonRows }) {
  return (
    <>
      <ScoreChart match={match} state={state} progress={progress} />
      <LeadChart match={match} state={state} progress={progress} />
      <ChartCard title="Head to head" formatLegend={(team) => getTeamName(match, team)}>
        <ComparisonBars match={match} rows={comparisonRows} />
      </ChartCard>
    </>
  );
}
