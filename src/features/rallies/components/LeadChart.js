import { Rect } from 'react-native-svg';
import { buildChartAxes, Card, Chart, SectionHeader, useChartWidth } from '../../../components';
import { spacing, teamTones, useTheme } from '../../../theme';
import { TeamLegend } from './TeamLegend';

const MAX_BAR_WIDTH = 16;
const BAR_WIDTH_RATIO = 0.72;

/** A bar for each of `totals`: team A's lead is above the axis, and team B's below it. */
export function LeadChart({ match, totals }) {
  const { colors } = useTheme();
  const leads = totals.map((total) => total.A - total.B);
  const note = `Biggest lead ${Math.max(...leads.map(Math.abs))}`;
  const axes = buildChartAxes({
    width: useChartWidth(),
    maxX: leads.length,
    values: leads,
    rightInset: spacing.xs,
  });
  const barWidth = Math.min(axes.unitWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);

  return (
    <Card gap="xs">
      <SectionHeader title="Who was ahead" note={note} />
      <Chart
        axes={axes}
        label={`The lead after each point. ${note}`}
        labelOffset={-0.5}
        formatY={(lead) => String(Math.abs(lead))}
      >
        {leads.map((lead, index) => (
          <Rect
            key={index}
            x={axes.getX(index + 0.5) - barWidth / 2}
            y={axes.getY(Math.max(lead, 0))}
            width={barWidth}
            height={Math.abs(axes.getY(lead) - axes.getY(0))}
            rx={2}
            fill={colors[teamTones[lead > 0 ? 'A' : 'B'].fill]}
          />
        ))}
      </Chart>
      <TeamLegend match={match} />
    </Card>
  );
}
