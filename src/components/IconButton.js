import { createStyles, radius, sizes } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is read by screen readers. `variant` is `plain`, `filled` or `outline`. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = 'textDefault',
  isDisabled,
  style,
  children,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={isDisabled ? 'borderStrong' : color} />
      {children}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.surfaceMuted },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
