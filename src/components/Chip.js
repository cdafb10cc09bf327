import { createStyles, radius, sizes } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill-shaped button. `hasMenu` adds the arrow of a chip that opens a list of options. */
export function Chip({ label, icon, isSelected, hasMenu, style, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'onInverse' : 'textDefault';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodyStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.control,
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: sizes.cardInset,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.inverse, backgroundColor: colors.inverse },
  label: { flexShrink: 1 },
}));
