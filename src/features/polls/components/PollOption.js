import { formatCount } from '@toli/domain';
import { StyleSheet, View } from 'react-native';
import { AvatarStack, RadioMark, Row, Text, Touchable } from '../../../components';
import { createStyles, radius, sizes, spacing, useTheme } from '../../../theme';
import { VoteFill } from './VoteBar';

// The dark theme's white label needs a dimmed yellow behind it for a contrast of 4.5:1.
const SELECTED_FILL_OPACITIES = { light: 1, dark: 0.3 };

/** One `tally` of tallyVotes. It is read-only without `onSelect`. */
export function PollOption({ tally, voters, isSelected, onSelect }) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const voteCount = tally.voterIds.length;

  return (
    <Touchable
      role="radio"
      aria-label={`${tally.label}, ${formatCount(voteCount, 'vote')}`}
      aria-checked={isSelected}
      isDisabled={!onSelect}
      style={styles.option}
      onPress={isSelected ? undefined : onSelect}
    >
      <VoteFill
        fraction={tally.voteFraction}
        color={isSelected ? 'primary' : 'surfaceMuted'}
        opacity={isSelected ? SELECTED_FILL_OPACITIES[scheme] : 1}
      />
      <View
        style={[StyleSheet.absoluteFill, styles.outline, isSelected && styles.selectedOutline]}
      />
      <Row style={styles.content}>
        {onSelect && <RadioMark isSelected={isSelected} />}
        <Text variant="bodyStrong" style={styles.label}>
          {tally.label}
        </Text>
        <AvatarStack players={voters} maxCount={3} size={28} />
        <Text variant="subtitle" align="right" isTabular style={styles.count}>
          {voteCount}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  option: { borderRadius: radius.md, overflow: 'hidden' },
  outline: { borderRadius: radius.md, borderWidth: 1, borderColor: colors.border },
  selectedOutline: { borderWidth: 2, borderColor: colors.accentText },
  content: {
    minHeight: sizes.control,
    paddingHorizontal: sizes.cardInset,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
  count: { minWidth: spacing.lg },
}));
