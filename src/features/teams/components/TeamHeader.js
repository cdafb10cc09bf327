import { formatCount } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Column, Icon, Text, Touchable } from '../../../components';
import { radius, spacing, teamTones, useTheme } from '../../../theme';

export function TeamHeader({ team, name, playerCount, onPress }) {
  const { colors } = useTheme();
  const { fill, content } = teamTones[team];
  return (
    <Touchable
      aria-label={`Rename ${name}`}
      style={[styles.header, { backgroundColor: colors[fill] }]}
      onPress={onPress}
    >
      <Column isFlexible>
        <Text variant="subtitle" weight={700} color={content} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" weight={500} color={content}>
          {formatCount(playerCount, 'player')}
        </Text>
      </Column>
      <Icon name="pencil-outline" color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
});
