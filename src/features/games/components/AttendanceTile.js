import { Avatar, CheckboxMark, Column, Text, Touchable } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';
import { getPlayerLabel } from '../../../utils/names';

export function AttendanceTile({ player, caption, isPresent, onToggle }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={player.name}
      aria-checked={isPresent}
      style={[styles.tile, isPresent && styles.presentTile]}
      onPress={onToggle}
    >
      <Avatar player={player} size={32} />
      <Column isFlexible>
        <Text weight={isPresent ? 600 : 400} numberOfLines={1} ellipsizeMode="middle">
          {getPlayerLabel(player)}
        </Text>
        {Boolean(caption) && (
          <Text variant="label" weight={400} color="textSubtle" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </Column>
      <CheckboxMark isChecked={isPresent} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: '49%',
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  presentTile: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
}));
