import Svg, { G, Rect } from 'react-native-svg';
import { ChartLabel, Column, Text, useChartWidth } from '../../../../components';
import { radius, useTheme } from '../../../../theme';

const MIN_SLOT_COUNT = 5;
const HEIGHT = 80;
const LABEL_HEIGHT = 17;
const BAR_GAP = 8;
const MIN_BAR_HEIGHT = 2;

/** A labelled bar for each of `values`, oldest first. The highest is in the primary colour. */
export function RecentFiguresChart({ values, caption }) {
  const { colors } = useTheme();
  const width = useChartWidth();
  const slotWidth = (width + BAR_GAP) / Math.max(values.length, MIN_SLOT_COUNT);
  const barWidth = slotWidth - BAR_GAP;
  const maxValue = Math.max(1, ...values);

  function renderBar(value, index) {
    const height = Math.max((value / maxValue) * (HEIGHT - LABEL_HEIGHT), MIN_BAR_HEIGHT);
    const isBest = value === maxValue;
    return (
      <G key={index} transform={`translate(${index * slotWidth} ${HEIGHT - height})`}>
        <ChartLabel
          x={barWidth / 2}
          y={-6}
          textAnchor="middle"
          weight={600}
          color={isBest ? 'accentText' : 'textSubtle'}
        >
          {String(value)}
        </ChartLabel>
        <Rect
          width={barWidth}
          height={height}
          rx={Math.min(radius.xs, height / 2)}
          fill={isBest ? colors.primary : colors.borderStrong}
        />
      </G>
    );
  }

  return (
    <Column accessible role="img" aria-label={`${caption}: ${values.join(', ')}`} gap="xs">
      <Svg width={width} height={HEIGHT}>
        {values.map(renderBar)}
      </Svg>
      <Text variant="caption" color="textSubtle">
        {caption}
      </Text>
    </Column>
  );
}
