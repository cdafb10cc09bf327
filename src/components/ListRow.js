import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * `leading` (or `icon`), `title` over `caption`, then `trailing`: together one press target.
 * `control` is a separate target at the end, such as a Button, a Switch or a Stepper.
 */
export function ListRow({
  icon,
  leading,
  title,
  caption,
  trailing,
  control,
  hasChevron,
  isDestructive,
  minHeight = 58,
  ...touchableProps
}) {
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Row>
      <Container style={[styles.content, { minHeight }]} {...touchableProps}>
        {icon ? (
          <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'textSubtle'} />
        ) : (
          leading
        )}
        <Column isFlexible>
          <Text
            variant="bodyStrong"
            color={isDestructive ? 'danger' : 'textDefault'}
            numberOfLines={2}
          >
            {title}
          </Text>
          {Boolean(caption) && (
            <Text variant="caption" color="textSubtle" numberOfLines={2}>
              {caption}
            </Text>
          )}
        </Column>
        {trailing}
        {hasChevron && <Icon name="chevron-right" size={22} color="textSubtle" />}
      </Container>
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
