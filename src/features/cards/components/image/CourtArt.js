import { Ellipse, G, Path } from 'react-native-svg';
import { CourtMarkings } from '../../../../components';
import { CARD_CENTER_X, getGroundCenterY } from '../../cardLayout';
import { CardLayer, useCardCanvas } from './CardCanvas';
import { Star } from './Star';

// The trophy is 100 high, with its base at the origin.
const CUP_PATH =
  'M-31 -100H31V-95H28V-72C28 -52 16 -42 5 -39C5 -28 7 -21 16 -17H-16C-7 -21 -5 -28 -5 -39C-16 -42 -28 -52 -28 -72V-95H-31Z';
const BASE_PATH = 'M-21 -14H21L25 0H-25Z';
const HANDLES_PATH = 'M-28 -88H-43C-43 -68 -36 -58 -22 -55M28 -88H43C43 -68 36 -58 22 -55';
const TROPHY_X = 258;

/** The sport's court and a trophy, for a match with no data to draw. */
export function CourtArt({ sport }) {
  const { format, palette } = useCardCanvas();
  const centerY = getGroundCenterY(format) + 10;
  const courtTransform = `translate(${CARD_CENTER_X} ${centerY}) scale(1.62 ${format.groundDepth / 130}) rotate(-14) translate(-100 -60)`;

  return (
    <CardLayer>
      <CourtMarkings
        sport={sport}
        color={palette.accentToken}
        strokeWidth={1.1}
        opacity={0.55}
        transform={courtTransform}
      />
      <G transform={`translate(${TROPHY_X} ${centerY}) scale(${format.groundDepth / 88})`}>
        <Ellipse rx={34} ry={6} fill={palette.text} fillOpacity={0.16} />
        <Path
          d={HANDLES_PATH}
          fill="none"
          stroke={palette.accent}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Path d={CUP_PATH + BASE_PATH} fill={palette.accent} />
        <Star x={0} y={-72} radius={15} color={palette.onAccent} />
      </G>
    </CardLayer>
  );
}
