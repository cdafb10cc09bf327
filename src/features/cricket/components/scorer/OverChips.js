import { BALLS_PER_OVER, formatDeliverySymbol, listOverDeliveries } from '@toli/domain';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Column, Row, Text, Touchable } from '../../../../components';
import { createStyles, radius, sizes } from '../../../../theme';
import { useIsNarrowScreen } from '../../../../utils/useIsNarrowScreen';
import { AnimatedBallChip, BALL_CHIP_SIZE } from '../BallChip';

const CHIP_GAP = 3;
const VISIBLE_BALL_COUNT = 6;
const CHIP_HIT_SLOP = (sizes.touchTarget - BALL_CHIP_SIZE) / 2;

/** The balls of `over`, and outlines for those still to come. `onEdit` makes them pressable. */
export function OverChips({ over, onEdit }) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const scrollViewRef = useRef(null);
  const remainingCount = Math.max(BALLS_PER_OVER - over.legalBallCount, 0);

  function scrollToNewestBall(contentWidth) {
    const x = contentWidth - (VISIBLE_BALL_COUNT + remainingCount) * (BALL_CHIP_SIZE + CHIP_GAP);
    scrollViewRef.current?.scrollTo({ x: Math.max(x, 0) });
  }

  function renderChip(entry) {
    const { id, payload } = entry;
    if (!onEdit) return <AnimatedBallChip key={id} delivery={payload} />;
    return (
      <Touchable
        key={id}
        aria-label={`Edit ball ${payload.over}.${payload.ball}: ${formatDeliverySymbol(payload)}`}
        hitSlop={CHIP_HIT_SLOP}
        onPress={() => onEdit(entry)}
      >
        <AnimatedBallChip delivery={payload} />
      </Touchable>
    );
  }

  return (
    <Row>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
        onContentSizeChange={scrollToNewestBall}
      >
        {listOverDeliveries(over).map(renderChip)}
        {Array.from({ length: remainingCount }, (_, index) => (
          <View key={index} style={styles.remainingBall} />
        ))}
      </ScrollView>
      <Column align="flex-end">
        <Text variant="bodyStrong">{over.runs}</Text>
        <Text variant="label" color="textSubtle" weight={400}>
          {isNarrowScreen ? 'total' : 'this over'}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  chips: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: CHIP_GAP,
  },
  remainingBall: {
    width: BALL_CHIP_SIZE,
    height: BALL_CHIP_SIZE,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
