import { Touchable } from '../../../components';
import { createStyles, radius, sizes, spacing } from '../../../theme';

/** The selectable frame of one plan in a radio group. */
export function PlanOption({ isSelected, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selectedOption, style]}
      {...touchableProps}
    />
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    paddingHorizontal: sizes.cardInset,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding shrinks as the border grows, so that the content does not move.
  selectedOption: {
    paddingHorizontal: sizes.cardInset - 1,
    paddingVertical: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.accentText,
    backgroundColor: colors.primarySubtle,
  },
}));
