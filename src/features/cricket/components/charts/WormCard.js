import {
  BALLS_PER_OVER,
  formatCount,
  formatInningsScore,
  getShortTeamName,
  getTeamName,
  isOverComplete,
  listOvers,
} from '@toli/domain';
import { Circle, G, Polyline } from 'react-native-svg';
import { buildChartAxes, Card, Chart, ChartLabel, SectionHeader } from '../../../../components';
import { teamTones, useTheme } from '../../../../theme';

const TOTAL_LABEL_WIDTH = 26;

function getRunsAfter(over) {
  return over.entries.at(-1).score.runs;
}

/** Returns `{ elapsedBallCount, runs }` at the start, at each wicket and after each over. */
function listWormPoints(innings) {
  const overEnds = listOvers(innings).map((over) => ({
    elapsedBallCount: Math.min((over.index + 1) * BALLS_PER_OVER, innings.elapsedBallCount),
    runs: getRunsAfter(over),
  }));
  return [{ elapsedBallCount: 0, runs: 0 }, ...innings.fallOfWickets, ...overEnds].sort(
    (first, second) => first.elapsedBallCount - second.elapsedBallCount,
  );
}

/** Compares the sides after the chase's latest full over, for example "Level on 61 after 6 overs". */
function formatComparison(match, [firstInnings, chase]) {
  const chaseOver = chase && listOvers(chase).findLast(isOverComplete);
  const firstOver = listOvers(firstInnings).find((over) => over.index === chaseOver?.index);
  if (!firstOver) return undefined;
  const lead = getRunsAfter(chaseOver) - getRunsAfter(firstOver);
  const oversText = `after ${formatCount(chaseOver.index + 1, 'over')}`;
  if (lead === 0) return `Level on ${getRunsAfter(chaseOver)} ${oversText}`;
  const leaderName = getShortTeamName(match, lead > 0 ? chase.team : firstInnings.team);
  return `${leaderName} ${Math.abs(lead)} ahead ${oversText}`;
}

function Worm({ axes, innings, isHighest }) {
  const { colors } = useTheme();
  const getX = (point) => axes.getX(point.elapsedBallCount / BALLS_PER_OVER);
  const getY = (point) => axes.getY(point.runs);
  const points = listWormPoints(innings).map((point) => `${getX(point)},${getY(point)}`);
  return (
    <G>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors[teamTones[innings.team].fill]}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {innings.fallOfWickets.map((wicket) => (
        <Circle
          key={wicket.wickets}
          cx={getX(wicket)}
          cy={getY(wicket)}
          r={4}
          fill={colors.danger}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      ))}
      <ChartLabel
        x={getX(innings) + 6}
        y={getY(innings) + (isHighest ? -3 : 10)}
        color="textDefault"
        weight={700}
      >
        {String(innings.runs)}
      </ChartLabel>
    </G>
  );
}

export function WormCard({ match, allInnings, overCount, width }) {
  const runs = allInnings.flatMap(listWormPoints).map((point) => point.runs);
  const axes = buildChartAxes({
    width,
    maxX: overCount,
    values: runs,
    rightInset: TOTAL_LABEL_WIDTH,
  });
  const [highestInnings] = [...allInnings].sort((first, second) => second.runs - first.runs);
  const summaries = allInnings.map(
    (innings) => `${getTeamName(match, innings.team)} ${formatInningsScore(innings)}`,
  );

  return (
    <Card gap="xs">
      <SectionHeader title="Worm" note={formatComparison(match, allInnings)} />
      <Chart axes={axes} label={`Total runs by over. ${summaries.join('. ')}`}>
        {allInnings.map((innings) => (
          <Worm
            key={innings.team}
            axes={axes}
            innings={innings}
            isHighest={innings === highestInnings}
          />
        ))}
      </Chart>
    </Card>
  );
}
