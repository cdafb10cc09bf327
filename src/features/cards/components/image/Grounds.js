import { Ellipse, G, Path } from 'react-native-svg';
import { CARD_CENTER_X, getGroundCenterY, projectPoint } from '../../cardLayout';
import { useCardCanvas } from './CardCanvas';

export const OVAL_RADIUS = 152;

const LINE_OPACITY = 0.5;
const STRIPE_OPACITY = 0.06;
const STRIPE_STARTS = [0, 0.2, 0.4, 0.6, 0.8];

// An area is `[left, far, right, near]`, as fractions of the ground.
const WHOLE_AREA = [0, 0, 1, 1];
const PITCH_AREAS = [
  [0, 0, 0.5, 1],
  [0, 0.2, 0.15, 0.76],
  [0.85, 0.2, 1, 0.76],
];
const COURT_AREAS = [
  [0, 0, 0.5, 1],
  [0, 0.08, 1, 0.9],
  [0.06, 0, 0.35, 1],
  [0.65, 0, 0.94, 1],
];

function buildAreaPath(format, [left, far, right, near]) {
  const corners = [
    projectPoint(format, left, far),
    projectPoint(format, right, far),
    projectPoint(format, right, near),
    projectPoint(format, left, near),
  ];
  return `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

function Areas({ areas, ...pathProps }) {
  const { format } = useCardCanvas();
  return <Path d={areas.map((area) => buildAreaPath(format, area)).join('')} {...pathProps} />;
}

function Lines({ children }) {
  const { palette } = useCardCanvas();
  return (
    <G fill="none" stroke={palette.text} strokeOpacity={LINE_OPACITY} strokeLinejoin="round">
      {children}
    </G>
  );
}

/** A circle on the ground around its centre. `fraction` is 1 at a cricket field's boundary. */
function Ring({ fraction, ...ellipseProps }) {
  const { format } = useCardCanvas();
  return (
    <Ellipse
      cx={CARD_CENTER_X}
      cy={getGroundCenterY(format)}
      rx={OVAL_RADIUS * fraction}
      ry={(format.groundDepth / 2) * fraction}
      {...ellipseProps}
    />
  );
}

export function OvalGround() {
  const { palette } = useCardCanvas();
  return (
    <Lines>
      <Ring fraction={1} fill={palette.ground} strokeWidth={1.4} />
      <Ring fraction={0.84} fill={palette.text} fillOpacity={STRIPE_OPACITY} stroke="none" />
      <Ring fraction={0.66} fill={palette.ground} stroke="none" />
      <Ring
        fraction={0.46}
        fill={palette.text}
        fillOpacity={STRIPE_OPACITY}
        strokeDasharray="2 4"
      />
    </Lines>
  );
}

export function PitchGround() {
  const { palette } = useCardCanvas();
  const stripes = STRIPE_STARTS.map((start) => [start, 0, start + 0.1, 1]);
  return (
    <Lines>
      <Areas areas={[WHOLE_AREA]} fill={palette.ground} stroke="none" />
      <Areas areas={stripes} fill={palette.text} fillOpacity={STRIPE_OPACITY} stroke="none" />
      <Areas areas={[WHOLE_AREA, ...PITCH_AREAS]} />
      <Ring fraction={0.24} />
    </Lines>
  );
}

export function CourtGround() {
  const { palette } = useCardCanvas();
  return (
    <Lines>
      <Areas
        areas={[WHOLE_AREA, ...COURT_AREAS]}
        fill={palette.ground}
        strokeOpacity={LINE_OPACITY / 2}
      />
    </Lines>
  );
}
