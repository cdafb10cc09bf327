import {
  BALLS_PER_OVER,
  countRemainingBalls,
  formatChaseEquation,
  formatCount,
  formatOverPosition,
  formatRunRate,
  getChaseTarget,
  getCricketPhase,
  getCurrentInnings,
  getProjectedRuns,
  getRequiredRuns,
  isBoundaryShot,
} from '@toli/domain';
import { View } from 'react-native';
import { Column, Row, Text } from '../../../../components';
import { createStyles, radius, spacing } from '../../../../theme';
import { AnimatedScore } from '../../../matches/components/AnimatedScore';
import { LabeledValue } from '../LabeledValue';

// As in 61/2 after 5.5 overs. A longer score needs smaller overs to fit a narrow phone.
const MAX_FULL_SIZE_CHARACTER_COUNT = 6;

/** Returns the share of the overs that is used or, in the chase, of the target that is scored. */
function getProgress(state) {
  const { runs, elapsedBallCount } = getCurrentInnings(state);
  if (state.innings.length === 1) {
    return elapsedBallCount / (state.rules.overCount * BALLS_PER_OVER);
  }
  return Math.max(runs, 0) / Math.max(getChaseTarget(state), 1);
}

function formatHeadline(state, isComplete) {
  if (state.innings.length === 2) {
    return isComplete ? `Target ${getChaseTarget(state)}` : formatChaseEquation(state);
  }
  const projectedRuns = getProjectedRuns(state);
  return isComplete || projectedRuns === null ? 'First innings' : `On course for ${projectedRuns}`;
}

export function ScoreHeader({ state, isCompact }) {
  const styles = useStyles();
  const { runs, wickets, elapsedBallCount, currentOver } = getCurrentInnings(state);
  const lastEntry = currentOver.entries.at(-1);
  const isComplete = getCricketPhase(state) === 'complete';
  const requiredRuns = isComplete ? null : getRequiredRuns(state);
  const scoreVariant = isCompact ? 'display' : 'scoreLg';
  const { overCount } = state.rules;
  const oversText = formatOverPosition(elapsedBallCount);
  const isScoreWide = `${runs}${wickets}${oversText}`.length > MAX_FULL_SIZE_CHARACTER_COUNT;

  return (
    <Column gap={isCompact ? 'xs' : 'sm'} style={[styles.header, !isCompact && styles.largeHeader]}>
      <Row
        accessible
        role="heading"
        aria-label={`${runs} for ${wickets} after ${oversText} overs`}
        aria-live="polite"
        align="baseline"
        gap="none"
      >
        <AnimatedScore
          value={runs}
          variant={scoreVariant}
          isCelebrated={lastEntry?.type === 'delivery' && isBoundaryShot(lastEntry.payload)}
        />
        <Text variant={scoreVariant} weight={500} color="textSubtle" isTabular>
          /{wickets}
        </Text>
        <Row isFlexible gap="xs" align="baseline" justify="flex-end">
          <Text variant={isCompact || isScoreWide ? 'heading' : 'display'} isTabular>
            {oversText}
          </Text>
          <Text color="textSubtle">
            of {isScoreWide ? overCount : formatCount(overCount, 'over')}
          </Text>
        </Row>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${Math.min(getProgress(state), 1) * 100}%` }]} />
      </View>
      <Row justify="space-between" isWrapped style={styles.rates}>
        <Text variant="title" color="accentText">
          {formatHeadline(state, isComplete)}
        </Text>
        <Row gap="none">
          <LabeledValue label="Rate" value={formatRunRate(runs, elapsedBallCount)} />
          {requiredRuns !== null && (
            <LabeledValue
              label=" · Required"
              value={formatRunRate(requiredRuns, countRemainingBalls(state))}
            />
          )}
        </Row>
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingHorizontal: spacing.xs },
  largeHeader: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
  rates: { rowGap: 0 },
}));
