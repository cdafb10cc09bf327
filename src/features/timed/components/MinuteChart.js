import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { fontFamilies, typography, useTheme } from '../../../theme';

const INSETS = { top: 8, right: 12, bottom: 22, left: 26 };
const MAX_MINUTE_TICK_COUNT = 6;
const MINUTE_TICK_STEPS = [1, 2, 5, 10, 15, 30, 60, 200];

function listMinuteTicks(lastMinute) {
  const step = MINUTE_TICK_STEPS.find((size) => lastMinute / size <= MAX_MINUTE_TICK_COUNT);
  return Array.from({ length: Math.floor(lastMinute / step) }, (_, index) => (index + 1) * step);
}

function AxisLabel(textProps) {
  const { colors } = useTheme();
  const { fontSize, weight } = typography.axis;
  return (
    <SvgText
      fill={colors.textSubtle}
      fontFamily={fontFamilies[weight]}
      fontSize={fontSize}
      {...textProps}
    />
  );
}

/**
 * Axes for values over the minutes of a match. `valueTicks` ascend and set the range.
 * `renderSeries({ getX, getY })` returns the SVG elements of the data.
 */
export function MinuteChart({ label, height, lastMinute, breakMinutes, valueTicks, renderSeries }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const minValue = valueTicks[0];
  const maxValue = valueTicks.at(-1);
  const getX = (minute) =>
    INSETS.left + (minute / lastMinute) * (width - INSETS.left - INSETS.right);
  const getY = (value) =>
    INSETS.top +
    ((maxValue - value) / (maxValue - minValue)) * (height - INSETS.top - INSETS.bottom);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {valueTicks.map((value) => (
            <G key={value}>
              <Line
                x1={getX(0)}
                x2={getX(lastMinute)}
                y1={getY(value)}
                y2={getY(value)}
                stroke={colors.border}
              />
              <AxisLabel x={INSETS.left - 6} y={getY(value) + 4} textAnchor="end">
                {String(Math.abs(value))}
              </AxisLabel>
            </G>
          ))}
          {breakMinutes.map((minute) => (
            <Line
              key={minute}
              x1={getX(minute)}
              x2={getX(minute)}
              y1={getY(maxValue)}
              y2={getY(minValue)}
              stroke={colors.borderStrong}
              strokeDasharray="2 4"
            />
          ))}
          {listMinuteTicks(lastMinute).map((minute) => (
            <AxisLabel key={minute} x={getX(minute)} y={height - 4} textAnchor="middle">
              {`${minute}'`}
            </AxisLabel>
          ))}
          {renderSeries({ getX, getY })}
        </Svg>
      )}
    </View>
  );
}
