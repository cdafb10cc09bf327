import { formatRupees } from '@toli/domain';
import moment from 'moment';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Column, Row, Text, useChartWidth } from '../../../../components';
import { useTheme } from '../../../../theme';
import { useColumnScale } from '../../../../utils/useColumnScale';

const BAR_HEIGHT = 18;
const BAR_RADIUS = 5;
const BAR_GAP = 2;
// The width that the month and one or two amounts need beside a bar.
const LABELS_WIDTH = 106;
const PENDING_LABELS_WIDTH = 150;

function MonthRow({ collection, widthPerPaisa }) {
  const { colors } = useTheme();
  const { month, collectedPaise, pendingPaise, totalPaise } = collection;
  const collectedWidth = collectedPaise * widthPerPaisa;
  const barProps = { height: BAR_HEIGHT, rx: BAR_RADIUS };

  return (
    <Row accessible gap="xs">
      <Text variant="caption" color="textSubtle" style={styles.month}>
        {moment(month, 'YYYY-MM').format('MMM')}
      </Text>
      <Svg aria-hidden width={totalPaise * widthPerPaisa + BAR_GAP} height={BAR_HEIGHT}>
        <Rect {...barProps} width={collectedWidth} fill={colors.inverse} />
        <Rect
          {...barProps}
          x={collectedWidth + BAR_GAP}
          width={pendingPaise * widthPerPaisa}
          fill={colors.deliveryExtra}
        />
      </Svg>
      <Text variant="caption" weight={600} style={styles.amounts}>
        {formatRupees(collectedPaise)}
        {pendingPaise > 0 && (
          <Text color="warning" weight={600}>{` + ${formatRupees(pendingPaise)}`}</Text>
        )}
      </Text>
    </Row>
  );
}

/** A bar for each of `collections`, as listMonthlyCollections returns them. */
export function CollectionChart({ collections }) {
  const chartWidth = useChartWidth();
  const scale = useColumnScale();

  function getMaxWidthPerPaisa({ pendingPaise, totalPaise }) {
    const labelsWidth = pendingPaise > 0 ? PENDING_LABELS_WIDTH : LABELS_WIDTH;
    return (chartWidth - labelsWidth * scale) / totalPaise;
  }

  const widthPerPaisa = Math.min(...collections.map(getMaxWidthPerPaisa));
  return (
    <Column gap="md">
      {collections.map((collection) => (
        <MonthRow key={collection.month} collection={collection} widthPerPaisa={widthPerPaisa} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ month: { minWidth: 30 }, amounts: { flex: 1 } });
