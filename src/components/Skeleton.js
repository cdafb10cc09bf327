import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { radius, spacing, useTheme } from '../theme';
import { Card } from './Card';
import { ScreenBody } from './Screen';
import { Column, Row } from './Stack';

const PULSE_DURATION_MS = 900;

/** Pulses its children, which mirror the geometry of the content that is loading. */
export function Skeleton({ children }) {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS / 2, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={{ opacity, gap: spacing.md }}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height = 14, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { width, height, borderRadius: radius.sm, backgroundColor: colors.surfaceMuted },
        style,
      ]}
    />
  );
}

export function SkeletonRows({ rowCount }) {
  return (
    <Card gap="lg">
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          <SkeletonBlock width={44} height={44} />
          <Column isFlexible gap="sm">
            <SkeletonBlock width="80%" />
            <SkeletonBlock width="50%" height={12} />
          </Column>
          <SkeletonBlock width={70} height={44} />
        </Row>
      ))}
    </Card>
  );
}

/** The loading body of a screen that has a summary card over a list. */
export function ScreenSkeleton() {
  return (
    <ScreenBody>
      <Skeleton>
        <Card gap="md">
          <SkeletonBlock width="55%" height={36} />
          <SkeletonBlock width="80%" />
          <SkeletonBlock width="40%" />
        </Card>
        <SkeletonRows rowCount={4} />
      </Skeleton>
    </ScreenBody>
  );
}
