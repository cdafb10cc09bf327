import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { COURT_MARKINGS } from './courtMarkings';

function Marking({ marking, color }) {
  if (marking.isFilled) return <Path d={marking.d} fill={color} fillOpacity={0.22} stroke="none" />;
  return <Path d={marking.d} strokeDasharray={marking.isDashed ? '3 4' : undefined} />;
}

/** A sport's markings as a 200 × 120 SVG group, for use in a larger drawing. */
export function CourtMarkings({ sport, color = 'borderStrong', strokeWidth = 1.5, ...groupProps }) {
  const stroke = useTheme().colors[color];
  const markings = COURT_MARKINGS[sport];
  const renderMarking = (marking) => <Marking key={marking.d} marking={marking} color={stroke} />;
  return (
    <G fill="none" stroke={stroke} strokeWidth={strokeWidth} strokeLinejoin="round" {...groupProps}>
      {markings.map(renderMarking)}
      <G transform="translate(200 0) scale(-1 1)">
        {markings.filter((marking) => marking.isMirrored).map(renderMarking)}
      </G>
    </G>
  );
}

export function CourtIllustration({ width, rotationDeg = 0, opacity = 1, style, ...markingProps }) {
  return (
    <View
      aria-hidden
      style={[
        styles.illustration,
        { opacity, transform: [{ rotate: `${rotationDeg}deg` }] },
        style,
      ]}
    >
      <Svg width={width} height={width * 0.6} viewBox="0 0 200 120">
        <CourtMarkings {...markingProps} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ illustration: { pointerEvents: 'none' } });
