import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { fontFamilies, sizes, spacing, typography, useTheme } from '../theme';

const HEIGHT = 150;
const INSETS = { top: 18, left: 28, bottom: 20 };
const MAX_X_LABEL_COUNT = 10;
const Y_STEPS = [1, 2, 4, 6, 8, 10, 20, 30, 50, 100, 200];

function listYTicks(minValue, maxValue) {
  const range = Math.max(maxValue - minValue, 1);
  const step = Y_STEPS.find((candidate) => candidate * 3 >= range) ?? Y_STEPS.at(-1);
  const firstIndex = Math.floor(minValue / step);
  const lastIndex = Math.max(Math.ceil(maxValue / step), 1);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

/** Returns the width inside a Card that spans the screen's gutters. */
export function useChartWidth() {
  return useSafeAreaFrame().width - 2 * (spacing.lg + 1 + sizes.cardInset);
}

/** Returns the axes for x from 0 to `maxX` and y that fits 0 and `values`, with their scales. */
export function buildChartAxes({ width, maxX, values, rightInset = 0 }) {
  const yTicks = listYTicks(Math.min(0, ...values), Math.max(0, ...values));
  const yRange = yTicks.at(-1) - yTicks[0];
  const plotHeight = HEIGHT - INSETS.top - INSETS.bottom;
  const unitWidth = (width - INSETS.left - rightInset) / maxX;
  return {
    width,
    maxX,
    unitWidth,
    yTicks,
    getX: (x) => INSETS.left + x * unitWidth,
    getY: (y) => INSETS.top + ((yTicks.at(-1) - y) / yRange) * plotHeight,
  };
}

/** `color` is a colour token. */
export function ChartLabel({
  color = 'textSubtle',
  weight = typography.axis.weight,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <SvgText
      fill={colors[color]}
      fontFamily={fontFamilies[weight]}
      fontSize={typography.axis.fontSize}
      {...textProps}
    />
  );
}

/** Draws `axes` under the SVG `children`. `labelOffset` moves the x labels, in x units. */
export function Chart({ axes, label, labelOffset = 0, formatY = String, children }) {
  const { colors } = useTheme();
  const { width, maxX, yTicks, getX, getY } = axes;
  const xStep = Math.ceil(maxX / MAX_X_LABEL_COUNT);
  const xTicks = Array.from(
    { length: Math.floor(maxX / xStep) },
    (_, index) => (index + 1) * xStep,
  );

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={HEIGHT}>
        {yTicks.map((y) => (
          <G key={y}>
            <Line x1={getX(0)} x2={getX(maxX)} y1={getY(y)} y2={getY(y)} stroke={colors.border} />
            <ChartLabel x={getX(0) - 6} y={getY(y) + 4} textAnchor="end">
              {formatY(y)}
            </ChartLabel>
          </G>
        ))}
        {xTicks.map((x) => (
          <ChartLabel key={x} x={getX(x + labelOffset)} y={HEIGHT - 3} textAnchor="middle">
            {String(x)}
          </ChartLabel>
        ))}
        {children}
      </Svg>
    </View>
  );
}
