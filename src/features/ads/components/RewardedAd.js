import { formatCount, PLAN_LIMITS } from '@toli/domain';
import { useEffect, useState } from 'react';
import { Modal, StatusBar, StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Column,
  CourtIllustration,
  IconButton,
  Logo,
  Screen,
  ScreenBody,
  ScreenFooter,
  SegmentBar,
  TabHeader,
  Text,
} from '../../../components';
import { spacing, ThemeProvider } from '../../../theme';

const SLIDES = [
  {
    sport: 'cricket',
    title: 'Play as often\nas you like.',
    message: 'Midweek nets, a Sunday double-header. Captain has no game limit.',
  },
  {
    sport: 'football',
    title: 'Bring the\nwhole toli.',
    message: `Run ${PLAN_LIMITS.captain.groupCount} groups, with up to ${PLAN_LIMITS.captain.memberCount} players in each.`,
  },
  {
    sport: 'badminton',
    title: 'Settle who’s\nthe best.',
    message: 'Group leaderboards and all-time stats, with no ads in between.',
  },
];

/** Counts timer ticks instead of reading the clock, so that time in the background does not count. */
function useElapsedSeconds(durationSeconds) {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedSeconds((seconds) => Math.min(seconds + 1, durationSeconds)),
      1000,
    );
    return () => clearInterval(timer);
  }, [durationSeconds]);

  return elapsedSeconds;
}

function Slide({ sport, title, message }) {
  return (
    <ScreenBody style={styles.slide}>
      <Column isFlexible align="center" justify="center" style={styles.illustration}>
        <CourtIllustration sport={sport} width={300} rotationDeg={-20} color="primary" />
      </Column>
      <Text variant="overline" color="primary">
        Toli Captain
      </Text>
      <Text role="heading" variant="display" weight={800}>
        {title}
      </Text>
      <Text color="textSubtle">{message}</Text>
    </ScreenBody>
  );
}

/** Toli's own full-screen promotion. `onClose` receives `earned` or `failed`. */
export function RewardedAd({ durationSeconds, onClose }) {
  const elapsedSeconds = useElapsedSeconds(durationSeconds);
  const remainingSeconds = durationSeconds - elapsedSeconds;
  const isEarned = remainingSeconds === 0;
  const slideIndex = Math.floor((elapsedSeconds / durationSeconds) * SLIDES.length);
  const handleClose = () => onClose(isEarned ? 'earned' : 'failed');

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={handleClose}
    >
      <ThemeProvider scheme="dark">
        <StatusBar barStyle="light-content" />
        <Screen
          banner={null}
          header={
            <TabHeader leading={<Logo />} title="Toli">
              <Badge label="Ad" tone="primary" />
              <IconButton
                icon="close"
                label="Close the ad"
                variant="filled"
                onPress={handleClose}
              />
            </TabHeader>
          }
        >
          <Slide {...(SLIDES[slideIndex] ?? SLIDES.at(-1))} />
          <ScreenFooter style={styles.footer}>
            <SegmentBar
              parts={[
                { count: elapsedSeconds, color: 'primary' },
                { count: remainingSeconds, color: 'border' },
              ]}
            />
            <Button
              label={
                isEarned
                  ? 'Use my bonus game'
                  : `Bonus game in ${formatCount(remainingSeconds, 'second')}`
              }
              icon={isEarned ? 'check' : 'lock-outline'}
              isDisabled={!isEarned}
              onPress={handleClose}
            />
          </ScreenFooter>
        </Screen>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  slide: { gap: spacing.sm },
  illustration: { minHeight: 260 },
  footer: { gap: spacing.md },
});
