import { getShortTeamName, getTeamName, listOvers } from '@toli/domain';
import { Circle, G, Rect } from 'react-native-svg';
import { buildChartAxes, Card, Chart, LegendItem, Row, Text } from '../../../../components';
import { teamTones, useTheme } from '../../../../theme';

const MAX_BAR_WIDTH = 24;

function OverBar({ axes, over, team, inningsIndex, inningsCount }) {
  const { colors } = useTheme();
  const slotWidth = Math.min((axes.unitWidth * 0.76) / inningsCount, MAX_BAR_WIDTH);
  const barWidth = slotWidth * 0.88;
  const centerX = axes.getX(over.index + 0.5) + (inningsIndex - (inningsCount - 1) / 2) * slotWidth;
  const top = axes.getY(Math.max(over.runs, 0));
  const dotRadius = Math.min(Math.max(barWidth / 2, 1.5), 3);

  return (
    <G>
      <Rect
        x={centerX - barWidth / 2}
        y={top}
        width={barWidth}
        height={Math.max(Math.abs(axes.getY(over.runs) - axes.getY(0)), 1)}
        rx={Math.min(barWidth / 2, 3)}
        fill={colors[teamTones[team].fill]}
      />
      {Array.from({ length: over.wickets }, (_, index) => (
        <Circle
          key={index}
          cx={centerX}
          cy={top - (index + 1) * (2 * dotRadius + 1)}
          r={dotRadius}
          fill={colors.danger}
        />
      ))}
    </G>
  );
}

export function RunsPerOverCard({ match, allInnings, overCount, width }) {
  const runs = allInnings.flatMap(listOvers).map((over) => over.runs);
  const axes = buildChartAxes({ width, maxX: overCount, values: runs });
  const summaries = allInnings.map((innings) => {
    const overRuns = listOvers(innings).map((over) => over.runs);
    return `${getTeamName(match, innings.team)}: ${overRuns.join(', ')}`;
  });

  return (
    <Card gap="xs">
      <Row justify="space-between" isWrapped>
        <Text role="heading" variant="subtitle">
          Runs per over
        </Text>
        <Row>
          {allInnings.map(({ team }) => (
            <LegendItem
              key={team}
              color={teamTones[team].fill}
              label={getShortTeamName(match, team)}
            />
          ))}
          <LegendItem color="danger" label="Wicket" />
        </Row>
      </Row>
      <Chart axes={axes} label={`Runs per over. ${summaries.join('. ')}`} labelOffset={-0.5}>
        {allInnings.map((innings, inningsIndex) =>
          listOvers(innings).map((over) => (
            <OverBar
              key={over.entries[0].id}
              axes={axes}
              over={over}
              team={innings.team}
              inningsIndex={inningsIndex}
              inningsCount={allInnings.length}
            />
          )),
        )}
      </Chart>
    </Card>
  );
}
