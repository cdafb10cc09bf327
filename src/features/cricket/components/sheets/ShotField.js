import { FIELD_REGION_DEG, FIELD_REGIONS, getFieldRegion } from '@toli/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { Text, Touchable } from '../../../../components';
import { fontFamilies, sizes, useTheme } from '../../../../theme';
import {
  BatterMark,
  FIELD_RADIUS,
  FieldMarkings,
  getFieldAngleDeg,
  getFieldPoint,
  ShotLine,
} from '../FieldDiagram';

const LABEL_WIDTH = 76;

function buildRegionPath(index) {
  const start = getFieldPoint(index * FIELD_REGION_DEG, FIELD_RADIUS);
  const end = getFieldPoint((index + 1) * FIELD_REGION_DEG, FIELD_RADIUS);
  return `M0 0 L${start.x} ${start.y} A${FIELD_RADIUS} ${FIELD_RADIUS} 0 0 1 ${end.x} ${end.y} Z`;
}

function RegionButton({ name, angleDeg, fieldSize, onSelect }) {
  const { x, y } = getFieldPoint(angleDeg, fieldSize * 0.365);
  const position = {
    left: (fieldSize - LABEL_WIDTH) / 2 + x,
    top: (fieldSize - sizes.touchTarget) / 2 + y,
  };
  return (
    <Touchable style={[styles.region, position]} onPress={() => onSelect(angleDeg)}>
      <Text variant="caption" color="white" weight={500} allowFontScaling={false}>
        {name}
      </Text>
    </Touchable>
  );
}

/** A field of `size` points. A touch selects its own angle; a region's name selects its middle. */
export function ShotField({ shot, size, onSelect }) {
  const { colors } = useTheme();
  const hasDirection = shot.angleDeg !== undefined;
  const sideLabelProps = {
    y: -14,
    fill: colors.white,
    fontFamily: fontFamilies[700],
    fontSize: (11 * 204) / size,
    textAnchor: 'middle',
  };

  function getRegionFill(name, index) {
    if (hasDirection && name === getFieldRegion(shot.angleDeg)) return colors.fieldHighlight;
    return index % 2 === 0 ? colors.fieldStripe : colors.field;
  }

  function handleRelease({ nativeEvent: { locationX, locationY } }) {
    onSelect(getFieldAngleDeg(locationX - size / 2, locationY - size / 2));
  }

  return (
    <View style={[styles.field, { width: size, height: size }]}>
      <View
        aria-hidden
        style={styles.touchArea}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleRelease}
      >
        <Svg width={size} height={size} viewBox="-102 -102 204 204">
          {FIELD_REGIONS.map((name, index) => (
            <Path key={name} d={buildRegionPath(index)} fill={getRegionFill(name, index)} />
          ))}
          <Circle r={FIELD_RADIUS} fill="none" stroke={colors.white} />
          <FieldMarkings />
          <SvgText x={-23} {...sideLabelProps}>
            OFF
          </SvgText>
          <SvgText x={23} {...sideLabelProps}>
            LEG
          </SvgText>
          {hasDirection && <ShotLine shot={shot} />}
          <BatterMark />
        </Svg>
      </View>
      {FIELD_REGIONS.map((name, index) => (
        <RegionButton
          key={name}
          name={name}
          angleDeg={Math.round((index + 0.5) * FIELD_REGION_DEG)}
          fieldSize={size}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'center' },
  // A touch's location is relative to the view that it hits, which must not be an SVG shape.
  touchArea: { pointerEvents: 'box-only' },
  region: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
