import { formatDeliverySymbol, isBoundaryShot } from '@toli/domain';
import { Animated, StyleSheet } from 'react-native';
import { Column, Text, useTiming } from '../../../components';
import { radius, spacing, useIsMotionReduced, useTheme } from '../../../theme';

export const BALL_CHIP_SIZE = 34;

const ENTER_DURATION_MS = 160;
const SHAKE_DURATION_MS = 200;

export function getDeliveryTone(delivery) {
  if (delivery.wicketType) return { fill: 'deliveryWicket', content: 'white' };
  if (delivery.extraType !== 'none') return { fill: 'deliveryExtra', content: 'black' };
  if (delivery.runs < 2) return { fill: 'surfaceMuted', content: 'textDefault' };
  if (!isBoundaryShot(delivery)) return { fill: 'deliveryRuns', content: 'black' };
  return { fill: delivery.runs === 4 ? 'deliveryFour' : 'deliverySix', content: 'black' };
}

export function BallChip({ delivery, size = BALL_CHIP_SIZE }) {
  const { colors } = useTheme();
  const { fill, content } = getDeliveryTone(delivery);
  const symbol = formatDeliverySymbol(delivery);
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.chip, { minWidth: size, height: size, backgroundColor: colors[fill] }]}
    >
      <Text
        variant={symbol.length > 1 ? 'label' : 'subtitle'}
        color={content}
        weight={700}
        allowFontScaling={false}
        style={symbol.length > 2 && styles.longSymbol}
      >
        {symbol}
      </Text>
    </Column>
  );
}

/** A BallChip that scales in when it mounts, or shakes for a wicket. */
export function AnimatedBallChip({ delivery }) {
  const isMotionReduced = useIsMotionReduced();
  const isWicket = Boolean(delivery.wicketType);
  const progress = useTiming(1, isWicket ? SHAKE_DURATION_MS : ENTER_DURATION_MS, 0);

  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.6, 1] });
  const translateX = progress.interpolate({
    inputRange: [0, 0.25, 0.75, 1],
    outputRange: [0, -4, 4, 0],
  });
  const transform = [isWicket ? { translateX } : { scale }];

  return (
    <Animated.View style={isMotionReduced ? { opacity: progress } : { transform }}>
      <BallChip delivery={delivery} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radius.pill },
  longSymbol: { marginHorizontal: spacing.sm },
});
