import { getPeriodAbbreviation, readTimer } from '@toli/domain';
import { Chip, Column, Icon, Row, Text, Touchable } from '../../../components';
import { createStyles, radius, sizes, spacing } from '../../../theme';
import { useNow } from '../../../utils/useNow';
import { getPeriodEndControl } from '../periodEnd';
import { formatPhase } from '../timedText';

// Under a second, so that timer drift cannot skip a displayed second.
const TICK_INTERVAL_MS = 500;

function formatClockLabel(state, { isPaused, isTimeUp }) {
  if (isTimeUp) return 'Time’s up';
  if (!isPaused) return formatPhase(state);
  const { rules, timer } = state;
  return rules.periodCount === 1
    ? 'Paused'
    : `${getPeriodAbbreviation(rules, timer.period)} paused`;
}

function PauseButton({ session }) {
  const styles = useStyles();
  const isRunning = session.state.timer.status === 'running';
  return (
    <Touchable
      aria-label={isRunning ? 'Pause the clock' : 'Resume the clock'}
      style={styles.pauseTarget}
      onPress={() => session.recordEvents([{ type: isRunning ? 'clock_paused' : 'clock_resumed' }])}
    >
      <Column isFlexible align="center" justify="center" style={styles.pauseCircle}>
        <Icon name={isRunning ? 'pause' : 'play'} size={22} color="onInverse" />
      </Column>
    </Touchable>
  );
}

function PeriodClock({ session }) {
  const { state, canScore } = session;
  const styles = useStyles();
  const periodEnd = getPeriodEndControl(session);
  const { text, isTimeUp } = readTimer(state, useNow(TICK_INTERVAL_MS));
  const isPaused = state.timer.status === 'paused';
  const isPlayStopped = isPaused || isTimeUp;

  return (
    <>
      <Row style={styles.pill}>
        <Text variant="caption" color={isPlayStopped ? 'warning' : 'textSubtle'}>
          {formatClockLabel(state, { isPaused, isTimeUp })}
        </Text>
        <Text role="timer" variant="title" isTabular>
          {text}
        </Text>
        {canScore && <PauseButton session={session} />}
      </Row>
      {canScore && isPlayStopped && <Chip label={periodEnd.label} onPress={periodEnd.onPress} />}
    </>
  );
}

/** The period and its time, or the name of the break. The scorer can pause it. */
export function MatchClock({ session }) {
  const { state, outcome } = session;
  const styles = useStyles();
  return (
    <Row justify="center" isWrapped>
      {state.timer.status === 'break' ? (
        <Row style={styles.pill}>
          <Icon name="whistle-outline" color="textSubtle" />
          <Text variant="bodyStrong">{outcome ? 'Final score' : formatPhase(state)}</Text>
        </Row>
      ) : (
        <PeriodClock session={session} />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  pauseTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -spacing.xs,
    marginRight: -spacing.lg,
    padding: 6,
  },
  pauseCircle: { borderRadius: radius.pill, backgroundColor: colors.inverse },
}));
