import { getTeamName } from '@toli/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { teamTones, useTheme } from '../../../theme';
import { Key } from '../../matches/components/Key';
import { isBasketSport } from '../goalsLabels';

// Each path is drawn in a 36 × 80 box, at one end of the key.
const PENALTY_AREA_PATH = 'M0 2H26V78H0M0 22H10V58H0M26 26a16 16 0 0 1 0 28';
const FREE_THROW_LANE_PATH =
  'M0 27H20V53H0M20 27a13 13 0 0 1 0 26M3 40a4 4 0 1 0 8 0a4 4 0 1 0 -8 0';
const CENTRE_CIRCLE_PATH = 'M36 14a26 26 0 0 0 0 52';

/** A team's main scoring key, drawn as its half of the pitch or court. */
export function TeamKey({ match, team, ...keyProps }) {
  const { colors } = useTheme();
  const { fill, content } = teamTones[team];
  const endPath = isBasketSport(match.sport) ? FREE_THROW_LANE_PATH : PENALTY_AREA_PATH;
  return (
    <Key
      caption={getTeamName(match, team)}
      variant="heading"
      fill={fill}
      content={content}
      {...keyProps}
    >
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.pitch, team === 'B' && styles.mirrored]}
      >
        {[endPath, CENTRE_CIRCLE_PATH].map((path) => (
          <Svg key={path} width={36} height={80}>
            <Path d={path} fill="none" stroke={colors[content]} strokeWidth={1.5} />
          </Svg>
        ))}
      </View>
    </Key>
  );
}

const styles = StyleSheet.create({
  pitch: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    opacity: 0.22,
    pointerEvents: 'none',
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});
