import { sumField } from '@toli/domain';
import { View } from 'react-native';
import { radius, useTheme } from '../theme';
import { FillFade } from './FillFade';
import { Row } from './Stack';

const MAX_SEGMENT_COUNT = 30;

/**
 * A bar of `parts` (`[{ count, color }]`, with colour tokens). Each unit is one segment; above
 * MAX_SEGMENT_COUNT units, each part is one proportional segment.
 */
export function SegmentBar({ parts, height = 8, style }) {
  const { colors } = useTheme();
  const unitCount = sumField(parts, 'count');
  const segments =
    unitCount > MAX_SEGMENT_COUNT
      ? parts.filter((part) => part.count > 0)
      : parts.flatMap(({ count, color }) => Array(count).fill({ count: 1, color }));

  return (
    <Row aria-hidden gap="xxs" style={[{ borderRadius: radius.pill, overflow: 'hidden' }, style]}>
      {segments.map(({ count, color }, index) => (
        <View key={index} style={{ flex: count, height, backgroundColor: colors[color] }}>
          <FillFade color={color} />
        </View>
      ))}
    </Row>
  );
}
