import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { CourtMarkings } from '../../../components';
import { useTheme } from '../../../theme';

const COURTS = [
  { sport: 'basketball', x: -20, y: -50 },
  { sport: 'hockey', x: 180, y: -50 },
  { sport: 'football', x: -50, y: 72 },
  { sport: 'futsal', x: 330, y: 72 },
  { sport: 'tennis', x: -100, y: 194 },
  { sport: 'kabaddi', x: 100, y: 194 },
  { sport: 'badminton', x: 300, y: 194 },
];
const FIELDERS = [
  [42, 76],
  [70, 58],
  [90, 36],
  [118, 38],
  [146, 30],
  [134, 56],
  [146, 96],
  [100, 106],
  [88, 84],
];

/** A field of courts around a lit cricket ground. It fills its parent and fades at both ends. */
export function CourtCollage() {
  const { colors } = useTheme();
  return (
    <>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 -30 390 330"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <G transform="rotate(-15 195 150)">
          {COURTS.map(({ sport, x, y }) => (
            <CourtMarkings
              key={sport}
              sport={sport}
              opacity={0.5}
              transform={`translate(${x} ${y})`}
            />
          ))}
          <G transform="translate(150 72)">
            <Ellipse
              cx={100}
              cy={60}
              rx={76}
              ry={56}
              fill={colors.primarySubtle}
              stroke={colors.primary}
              strokeWidth={3}
            />
            <CourtMarkings sport="cricket" color="primary" />
            {FIELDERS.map(([x, y]) => (
              <Circle key={`${x},${y}`} cx={x} cy={y} r={3} fill={colors.white} />
            ))}
          </G>
        </G>
      </Svg>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0.9} />
            <Stop offset="0.2" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.7" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
    </>
  );
}
