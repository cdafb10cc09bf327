import { getTeamName } from '@toli/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { teamTones, useTheme } from '../../../theme';
import { Key } from '../../matches/components/Key';

// Each path is drawn in a 36 × 80 box, at one end of the key.
const PENALTY_AREA_PATH = 'M0 2H26V78H0M0 22H10V58H0M26 26a16 16 0 0 1 0 28';
const CENTRE_CIRCLE_PATH = 'M36 14a26 26 0 0 0 0 52';

/** A team's main scoring key, drawn as its half of the pitch. */
export function TeamKey({ match, team, ...keyProps }) {
  const { colors } = useTheme();
  const { fill, content } = teamTones[team];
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
        {[PENALTY_AREA_PATH, CENTRE_CIRCLE_PATH].map((path) => (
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
