import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../../theme';
import { interpolateValue, projectPoint } from '../../cardLayout';
import { useCardCanvas } from './CardCanvas';

const NET_HEIGHT = 30;
const NET_DEPTH = 14;
const MESH_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const PANEL_ANGLES_DEG = [0, 72, 144, 216, 288];

/** The goal at `lengthFraction` 0 or 1 of the pitch. */
export function GoalNet({ lengthFraction }) {
  const { format, palette } = useCardCanvas();
  const far = projectPoint(format, lengthFraction, 0.3);
  const near = projectPoint(format, lengthFraction, 0.64);
  const depth = lengthFraction === 0 ? -NET_DEPTH : NET_DEPTH;
  const meshPaths = MESH_FRACTIONS.map((fraction) => {
    const x = interpolateValue(far.x, near.x, fraction);
    const y = interpolateValue(far.y, near.y, fraction);
    const rise = (NET_HEIGHT - 4) * fraction;
    const upright = `M${x} ${y - NET_HEIGHT}l${depth} 4V${y}`;
    return `${upright}M${far.x + depth} ${far.y - rise}L${near.x + depth} ${near.y - rise}H${near.x}`;
  });
  const framePath = `M${far.x} ${far.y}v${-NET_HEIGHT}L${near.x} ${near.y - NET_HEIGHT}V${near.y}`;

  return (
    <G fill="none" stroke={palette.text} strokeLinejoin="round" strokeLinecap="round">
      <Path d={meshPaths.join('')} strokeWidth={0.6} strokeOpacity={0.6} />
      <Path d={framePath} strokeWidth={2.2} />
    </G>
  );
}

function Ball({ x, y, radius, hasPanels }) {
  const { colors } = useTheme();
  return (
    <G
      transform={`translate(${x} ${y}) scale(${radius / 10})`}
      fill={colors.black}
      stroke={colors.black}
    >
      <Circle r={10} fill={colors.white} strokeWidth={1.4} />
      {hasPanels &&
        PANEL_ANGLES_DEG.map((angleDeg) => (
          <Path
            key={angleDeg}
            d="M0 0V-3.6L3.4 -1.1ZM0 -3.6V-7.4L-2.8 -9.4H2.8L0 -7.4Z"
            strokeWidth={0.8}
            strokeLinejoin="round"
            transform={`rotate(${angleDeg})`}
          />
        ))}
    </G>
  );
}

/** The flight of a goal from `start` into the right net. The player's own is solid, with a ball. */
export function GoalArc({ sport, start, isByPlayer }) {
  const { format, palette } = useCardCanvas();
  const goalLine = projectPoint(format, 1, 0.47);
  const end = { x: goalLine.x + NET_DEPTH / 2, y: goalLine.y - NET_HEIGHT / 2 };
  const rangeFraction = (end.x - start.x) / 300;
  const heightFraction = interpolateValue(0.25, 1, rangeFraction) * (isByPlayer ? 0.95 : 0.7);
  const height = (start.y - format.artTopY) * heightFraction;
  // The peak is near the net, which keeps the arc clear of the figure.
  const peak = { x: interpolateValue(start.x, end.x, 0.7), y: start.y - height };
  const ascent = `M${start.x} ${start.y}Q${interpolateValue(start.x, peak.x, 0.7)} ${peak.y} ${peak.x} ${peak.y}`;
  const descent = `Q${interpolateValue(peak.x, end.x, 0.65)} ${peak.y} ${end.x} ${end.y}`;

  return (
    <G>
      <Path
        d={ascent + descent}
        fill="none"
        stroke={palette.accent}
        strokeWidth={isByPlayer ? 3.2 : 1.8}
        strokeDasharray={isByPlayer ? undefined : '0.1 5'}
        strokeLinecap="round"
      />
      {isByPlayer && (
        <Ball
          {...peak}
          radius={interpolateValue(9, 18, rangeFraction)}
          hasPanels={sport !== 'hockey'}
        />
      )}
    </G>
  );
}
