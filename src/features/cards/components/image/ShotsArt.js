import { formatCount } from '@toli/domain';
import { Circle, G, Path } from 'react-native-svg';
import { getFieldPoint } from '../../../cricket/components/FieldDiagram';
import { CARD_CENTER_X, getGroundCenterY, interpolateValue } from '../../cardLayout';
import { CardLayer, useCardCanvas } from './CardCanvas';
import { CardLegend } from './CardLegend';
import { OVAL_RADIUS, OvalGround } from './Grounds';

// `distance` is 1 at the boundary.
const SHOT_STYLES = {
  single: { distance: 0.5, color: 'text', strokeWidth: 1, opacity: 0.45, ballRadius: 0 },
  runs: { distance: 0.75, color: 'text', strokeWidth: 1, opacity: 0.45, ballRadius: 0 },
  four: { distance: 1, color: 'secondary', strokeWidth: 2, opacity: 1, ballRadius: 3.5 },
  six: { distance: 1.1, color: 'accent', strokeWidth: 2.8, opacity: 1, ballRadius: 5 },
};

function getShotType({ runs, isBoundary }) {
  if (isBoundary) return runs === 6 ? 'six' : 'four';
  return runs === 1 ? 'single' : 'runs';
}

/** The figure is on the left, so the field is seen from the end that puts most sixes on the right. */
function getViewAngleDeg(shots) {
  const sixes = shots.filter((shot) => getShotType(shot) === 'six');
  const leftCount = sixes.filter((shot) => shot.angleDeg >= 180).length;
  return leftCount > sixes.length / 2 ? 180 : 0;
}

/** An arc rises higher the further right it lands, which keeps it clear of the figure. */
function buildArcPath(format, end) {
  const clearance = Math.min(Math.max(end.x / OVAL_RADIUS, 0), 1.1) / 1.1;
  const peakY = interpolateValue(format.captionY + 18, format.artTopY, clearance ** 1.5);
  const height = getGroundCenterY(format) - peakY;
  // The control point that gives a quadratic curve from (0, 0) to `end` its peak at `height`.
  const controlY = -height - Math.sqrt(height * (height + end.y));
  return `M0 0Q${end.x * 0.7} ${controlY} ${end.x} ${end.y}`;
}

function Shot({ type, angleDeg }) {
  const { format, palette } = useCardCanvas();
  const { distance, color, strokeWidth, opacity, ballRadius } = SHOT_STYLES[type];
  const point = getFieldPoint(angleDeg, distance);
  const end = {
    x: Math.round(point.x * OVAL_RADIUS),
    y: Math.round((point.y * format.groundDepth) / 2),
  };
  const path = type === 'six' ? buildArcPath(format, end) : `M0 0L${end.x} ${end.y}`;
  return (
    <G opacity={opacity}>
      <Path
        d={path}
        fill="none"
        stroke={palette[color]}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
      <Circle cx={end.x} cy={end.y} r={ballRadius} fill={palette[color]} />
    </G>
  );
}

/** The player's scoring shots on the field. Sixes are arcs. */
export function ShotsArt({ shots, fourCount, sixCount }) {
  const { format, palette } = useCardCanvas();
  const viewAngleDeg = getViewAngleDeg(shots);
  const shotsByRuns = [...shots].sort((a, b) => a.runs - b.runs);
  const legendItems = [
    sixCount > 0 && { label: formatCount(sixCount, 'six', 'sixes'), color: palette.accent },
    fourCount > 0 && { label: formatCount(fourCount, 'four'), color: palette.secondary },
  ];

  return (
    <>
      <CardLayer>
        <OvalGround />
        <G transform={`translate(${CARD_CENTER_X} ${getGroundCenterY(format)})`}>
          <Path d="M-4 -3H4L8 17H-8Z" fill={palette.text} fillOpacity={0.4} />
          {shotsByRuns.map((shot, index) => (
            <Shot key={index} type={getShotType(shot)} angleDeg={shot.angleDeg + viewAngleDeg} />
          ))}
          <Circle r={3.5} fill={palette.text} />
        </G>
      </CardLayer>
      <CardLegend items={legendItems.filter(Boolean)} />
    </>
  );
}
