import { formatClock } from '@toli/domain';
import { Circle } from 'react-native-svg';
import {
  CARD_GUTTER,
  CARD_WIDTH,
  interpolateValue,
  projectPoint,
  spreadPositions,
} from '../../cardLayout';
import { CardLayer, useCardCanvas } from './CardCanvas';
import { CardLegend } from './CardLegend';
import { CardText } from './CardText';
import { GoalArc, GoalNet } from './GoalShapes';
import { PitchGround } from './Grounds';

// As fractions of the pitch.
const CLOCK_START = 0.06;
const CLOCK_END = 0.92;
const MARKER_GAP = 0.12;
const TEAM_DEPTH = 0.42;
const OPPONENT_DEPTH = 0.8;

/** Returns `goals` in one row by minute, each with the `x`, `y` and `radius` of its marker. */
function layOutMarkers(format, goals, lastMinute, depthFraction) {
  const gap = Math.min(MARKER_GAP, (CLOCK_END - CLOCK_START) / goals.length);
  const positions = goals.map(({ minute }) =>
    interpolateValue(CLOCK_START, CLOCK_END, minute / lastMinute),
  );
  return spreadPositions(positions, gap, CLOCK_END).map((position, index) => ({
    ...goals[index],
    ...projectPoint(format, position, depthFraction),
    radius: ((goals[index].isByPlayer ? 17 : 13) * gap) / MARKER_GAP,
  }));
}

/** The pitch's length is the match clock, with a marker at the minute of each goal. */
export function GoalsArt({ sport, goals, lastMinute, teamNames }) {
  const { format, palette } = useCardCanvas();
  const teamGoals = goals.filter((goal) => goal.isForTeam);
  const opponentGoals = goals.filter((goal) => !goal.isForTeam);
  const teamMarkers = layOutMarkers(format, teamGoals, lastMinute, TEAM_DEPTH);
  const markers = [
    ...teamMarkers,
    ...layOutMarkers(format, opponentGoals, lastMinute, OPPONENT_DEPTH),
  ];
  const axisProps = { y: format.legendY, size: 12, weight: 500 };
  const legendItems = [
    { label: teamNames[0], color: palette.accent },
    { label: teamNames[1], color: palette.secondary },
  ];

  return (
    <>
      <CardLayer>
        <PitchGround />
        <GoalNet lengthFraction={0} />
        <GoalNet lengthFraction={1} />
        {teamMarkers.map((marker, index) => (
          <GoalArc key={index} sport={sport} start={marker} isByPlayer={marker.isByPlayer} />
        ))}
        {markers.map(({ x, y, radius, isForTeam }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={radius}
            fill={isForTeam ? palette.accent : palette.secondary}
          />
        ))}
      </CardLayer>
      {markers.map(({ x, y, radius, isForTeam, clock }, index) => (
        <CardText
          key={index}
          x={x}
          y={y}
          align="center"
          size={radius * 0.9}
          weight={800}
          maxWidth={radius * 1.6}
          color={isForTeam ? palette.onAccent : palette.onSecondary}
        >
          {formatClock(clock)}
        </CardText>
      ))}
      <CardText {...axisProps}>{formatClock(0)}</CardText>
      <CardLegend items={legendItems} x={92} itemWidth={100} />
      <CardText {...axisProps} x={CARD_WIDTH - CARD_GUTTER} align="right">
        {formatClock(lastMinute)}
      </CardText>
    </>
  );
}
