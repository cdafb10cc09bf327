import { StyleSheet } from 'react-native';
import { Card, Column, IconButton, Text } from '../../../components';
import { radius, spacing } from '../../../theme';
import { formatMarginRule } from '../rallyText';
import { PlayDuration } from './PlayDuration';

/** The target and the clock of a match of one set. */
export function SingleSetBar({ state, onPause }) {
  return (
    <Card gap="sm" style={styles.bar}>
      <Column isFlexible>
        <Text variant="bodyStrong">First to {state.rules.pointsPerSet}</Text>
        <Text variant="caption" color="textSubtle">
          {formatMarginRule(state)}
        </Text>
      </Column>
      <PlayDuration clock={state.clock} variant="subtitle" />
      {onPause && (
        <IconButton
          icon="pause"
          label="Pause"
          variant="filled"
          style={styles.pauseButton}
          onPress={onPause}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  pauseButton: { marginRight: -spacing.sm },
});
