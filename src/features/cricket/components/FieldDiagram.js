import { isBoundaryShot } from '@toli/domain';
import { Circle, G, Line, Rect } from 'react-native-svg';
import { darkColors } from '../../../theme/colors';
import { getDeliveryTone } from './BallChip';

/** In viewBox units. The origin is the centre of the field, which is dark in both themes. */
export const FIELD_RADIUS = 100;

const BATTER_Y = -10;

export function getFieldPoint(angleDeg, distance) {
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: distance * Math.sin(angleRad), y: -distance * Math.cos(angleRad) };
}

/** The inverse of getFieldPoint: an integer from 0 to 359. */
export function getFieldAngleDeg(x, y) {
  return (Math.round((Math.atan2(x, -y) * 180) / Math.PI) + 360) % 360;
}

function getShotDistance(shot) {
  if (isBoundaryShot(shot)) return shot.runs === 6 ? FIELD_RADIUS + 9 : FIELD_RADIUS;
  return shot.runs === 1 ? 50 : 72;
}

/** The inner circle and the pitch. */
export function FieldMarkings() {
  return (
    <G>
      <Rect
        x={-39}
        y={-48}
        width={78}
        height={96}
        rx={39}
        fill="none"
        stroke={darkColors.white}
        strokeOpacity={0.4}
        strokeWidth={0.7}
        strokeDasharray="2 2.5"
      />
      <Rect x={-5.5} y={-16} width={11} height={36} rx={1.5} fill={darkColors.pitch} />
    </G>
  );
}

export function BatterMark() {
  return <Circle cy={BATTER_Y} r={3.5} fill={darkColors.primary} stroke={darkColors.black} />;
}

export function ShotLine({ shot }) {
  const { x, y } = getFieldPoint(shot.angleDeg, getShotDistance(shot));
  const { fill } = getDeliveryTone({
    runs: shot.runs,
    isBoundary: shot.isBoundary,
    extraType: 'none',
  });
  const color = shot.runs === 1 ? darkColors.textSubtle : darkColors[fill];
  return (
    <G>
      <Line
        x1={0}
        y1={BATTER_Y}
        x2={x}
        y2={y}
        stroke={color}
        strokeWidth={isBoundaryShot(shot) ? 2 : 1.2}
        strokeLinecap="round"
      />
      {isBoundaryShot(shot) && <Circle cx={x} cy={y} r={3.5} fill={color} />}
    </G>
  );
}
