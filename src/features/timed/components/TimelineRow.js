import { formatClock, formatScoreline, sumScore } from '@toli/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Divider, Row, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { useStableCallback } from '../../../utils/useStableCallback';
import { describeEntry, formatEntry } from '../timedText';
import { EntryMarker } from './EntryMarker';

export function BreakRow({ row: { breakName, score } }) {
  return (
    <Row gap="md" style={styles.breakRow}>
      <Divider style={styles.flexible} />
      <Text variant="label" color="textSubtle">
        {score ? `${breakName} ${formatScoreline(score)}` : breakName}
      </Text>
      <Divider style={styles.flexible} />
    </Row>
  );
}

const MemoizedEntry = memo(function Entry({
  sport,
  entry,
  team,
  label,
  title,
  scoreText,
  caption,
  onPress,
}) {
  const isMirrored = team === 'A';
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={label}
      style={[styles.entryRow, isMirrored && styles.mirrored]}
      onPress={onPress}
    >
      <View style={styles.flexible} />
      <Text variant="label" color="textSubtle" align="center" style={styles.minute}>
        {entry.clock ? formatClock(entry.clock) : '–'}
      </Text>
      <Row isFlexible style={isMirrored && styles.mirrored}>
        <EntryMarker sport={sport} kind={entry.kind} team={team} points={entry.scoreChange[team]} />
        <Column isFlexible>
          <Row gap="xs" justify={isMirrored ? 'flex-end' : 'flex-start'}>
            <Text
              variant="bodyStrong"
              align={isMirrored ? 'right' : 'left'}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            {Boolean(scoreText) && (
              <Text variant="caption" color="textSubtle">
                {scoreText}
              </Text>
            )}
          </Row>
          {Boolean(caption) && (
            <Text variant="caption" color="textSubtle" align={isMirrored ? 'right' : 'left'}>
              {caption}
            </Text>
          )}
        </Column>
      </Row>
    </Container>
  );
});

/**
 * An entry on its team's side of the minute. It is pressable if it has `onPress`. A new `session`
 * re-renders it only if its text changes.
 */
export function EntryRow({ session, row: { entry, score }, onPress }) {
  const handlePress = useStableCallback(onPress);
  const { team, entryName, playerName, caption } = describeEntry(session, entry);
  const canAddScorer = session.canCorrect && entry.kind === 'goal' && !playerName;
  const hasScored = sumScore(entry.scoreChange) > 0;

  return (
    <MemoizedEntry
      sport={session.match.sport}
      entry={entry}
      team={team}
      label={formatEntry(session, entry)}
      title={playerName ?? entryName}
      scoreText={score && hasScored && formatScoreline(score)}
      caption={canAddScorer ? 'Add the scorer' : caption}
      onPress={onPress && handlePress}
    />
  );
}

const styles = StyleSheet.create({
  breakRow: { minHeight: 28 },
  entryRow: {
    // Fits a caption too. FlashList ignores a height change of 1, which would leave a gap.
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  mirrored: { flexDirection: 'row-reverse' },
  flexible: { flex: 1 },
  minute: { minWidth: 40 },
  title: { flexShrink: 1 },
});
