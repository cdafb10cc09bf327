import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, sizes, spacing, useTheme } from '../theme';
import { useIsTextEnlarged } from '../utils/useIsTextEnlarged';
import { FillFade } from './FillFade';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surfaceMuted', content: 'textDefault' },
  inverse: { fill: 'inverse', content: 'onInverse' },
  outline: { fill: 'transparent', content: 'textDefault', border: 'textDefault' },
  text: { fill: 'transparent', content: 'textDefault' },
  success: { fill: 'successSubtle', content: 'success' },
  warning: { fill: 'warningSubtle', content: 'warning' },
  danger: { fill: 'dangerSubtle', content: 'danger' },
};
const DISABLED_VARIANT = { fill: 'surfaceMuted', content: 'textSubtle' };

export function Button({
  label,
  icon,
  variant = 'primary',
  isSmall,
  isFlexible,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  // In a shared row, an enlarged label needs the icon's space.
  const isIconHidden = useIsTextEnlarged() && isFlexible;
  const {
    fill,
    content,
    border = 'transparent',
  } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        isFlexible && styles.flexible,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      <FillFade color={fill} borderRadius={isSmall ? radius.sm : radius.md} />
      <Row justify="center" style={isLoading && styles.hidden}>
        {icon && !isIconHidden && <Icon name={icon} color={content} />}
        <Text
          variant={isSmall ? 'bodyStrong' : 'subtitle'}
          color={content}
          align="center"
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
      {isLoading && <ActivityIndicator color={colors[content]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  small: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.cardInset,
    borderRadius: radius.sm,
  },
  flexible: { flex: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
