import { formatCount } from '@toli/domain';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { getGroundCenterY, interpolateValue } from '../../cardLayout';
import { CardLayer, useCardCanvas } from './CardCanvas';
import { CardLegend } from './CardLegend';
import { OvalGround } from './Grounds';

const STUMPS_X = 266;
const MAX_DELIVERY_COUNT = 10;

/** Broken stumps that are 100 high, with their base at the origin. */
function Stumps({ scale }) {
  const { palette } = useCardCanvas();
  const stumpProps = { x: -3.5, y: -100, width: 7, height: 100, rx: 3.5, fill: palette.text };
  const bailProps = { x: -9, y: -2, width: 18, height: 4.5, rx: 2, fill: palette.accent };
  return (
    <G transform={`scale(${scale})`}>
      <Ellipse rx={30} ry={5} fill={palette.text} fillOpacity={0.15} />
      <Rect {...stumpProps} transform="translate(-16 0) rotate(-4)" />
      <Rect {...stumpProps} transform="rotate(6)" />
      <Rect {...stumpProps} transform="translate(16 -4) rotate(18)" />
      <Rect {...bailProps} transform="translate(-8 -118) rotate(-32)" />
      <Rect {...bailProps} transform="translate(32 -124) rotate(48)" />
    </G>
  );
}

/** A ball that bounces once and reaches the stumps. `fraction`, from 0 to 1, selects its length. */
function Delivery({ fraction, stumpHeight }) {
  const { palette } = useCardCanvas();
  const startY = -stumpHeight * interpolateValue(0.5, 0.2, fraction);
  const bounceX = -interpolateValue(60, 160, fraction);
  const end = { x: -stumpHeight * 0.27, y: -stumpHeight * interpolateValue(0.1, 0.85, fraction) };
  const flight = `M${-STUMPS_X} ${startY}Q${bounceX - 60} ${startY} ${bounceX} 4`;
  const rebound = `Q${(bounceX + end.x) / 2} ${end.y * 0.75} ${end.x} ${end.y}`;
  return (
    <G>
      <Ellipse cx={bounceX} cy={5} rx={8} ry={2.5} fill={palette.accent} fillOpacity={0.4} />
      <Path
        d={flight + rebound}
        fill="none"
        stroke={palette.accent}
        strokeWidth={2.4}
        strokeLinejoin="round"
      />
      <Circle cx={end.x} cy={end.y} r={7} fill={palette.accent} stroke={palette.fill} />
    </G>
  );
}

/** One ball into the stumps for each of a bowler's wickets. */
export function WicketsArt({ wicketCount }) {
  const { format, palette } = useCardCanvas();
  const baseY = getGroundCenterY(format) + 12;
  const stumpHeight = Math.min((baseY - format.artTopY) * 0.72, 160);
  const deliveryCount = Math.min(wicketCount, MAX_DELIVERY_COUNT);

  return (
    <>
      <CardLayer>
        <OvalGround />
        <G transform={`translate(${STUMPS_X} ${baseY})`}>
          <Stumps scale={stumpHeight / 100} />
          {Array.from({ length: deliveryCount }, (_, index) => (
            <Delivery
              key={index}
              fraction={(index + 0.5) / deliveryCount}
              stumpHeight={stumpHeight}
            />
          ))}
        </G>
      </CardLayer>
      <CardLegend
        items={[{ label: formatCount(wicketCount, 'wicket'), color: palette.accent }]}
        itemWidth={100}
      />
    </>
  );
}
