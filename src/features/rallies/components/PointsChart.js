import { formatScoreline, getLeader, TEAMS } from '@toli/domain';
import { G, Polyline } from 'react-native-svg';
import {
  buildChartAxes,
  Card,
  Chart,
  ChartLabel,
  SectionHeader,
  useChartWidth,
} from '../../../components';
import { teamTones, useTheme } from '../../../theme';
import { TeamLegend } from './TeamLegend';

const TOTAL_LABEL_WIDTH = 22;

function TeamLine({ axes: { getX, getY }, totals, team }) {
  const { colors } = useTheme();
  const finalTotal = totals.at(-1);
  const labelOffset = getLeader(finalTotal) === team ? -1 : 9;
  return (
    <G>
      <Polyline
        points={totals.map((total, index) => `${getX(index + 1)},${getY(total[team])}`).join(' ')}
        stroke={colors[teamTones[team].fill]}
        strokeWidth={2.5}
        strokeLinejoin="round"
        fill="none"
      />
      <ChartLabel
        x={getX(totals.length) + 5}
        y={getY(finalTotal[team]) + labelOffset}
        color="textDefault"
        weight={700}
      >
        {String(finalTotal[team])}
      </ChartLabel>
    </G>
  );
}

/** `totals` is the result of listPointTotals. */
export function PointsChart({ match, totals }) {
  const finalTotal = totals.at(-1);
  const lastLevelTotal = totals.findLast((total) => total.A === total.B);
  const axes = buildChartAxes({
    width: useChartWidth(),
    maxX: totals.length,
    values: [finalTotal.A, finalTotal.B],
    rightInset: TOTAL_LABEL_WIDTH,
  });

  return (
    <Card gap="xs">
      <SectionHeader
        title="Points won"
        note={lastLevelTotal ? `Last level at ${formatScoreline(lastLevelTotal)}` : 'Never level'}
      />
      <Chart axes={axes} label={`Points won, up to ${formatScoreline(finalTotal)}`}>
        {TEAMS.map((team) => (
          <TeamLine key={team} axes={axes} totals={totals} team={team} />
        ))}
      </Chart>
      <TeamLegend match={match} />
    </Card>
  );
}
