import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A text action in a header or a card, such as "Mark attendance" or "All 5". */
export function LinkButton({
  label,
  icon,
  hasChevron,
  hasMenu,
  color = 'accentText',
  style,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} style={[styles.link, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-right" size={18} color={color} />}
      {hasMenu && <Icon name="chevron-down" size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
