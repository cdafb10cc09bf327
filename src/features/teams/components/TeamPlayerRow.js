import { Avatar, Column, Icon, Text, Touchable } from '../../../components';
import { createStyles, radius, sizes, spacing } from '../../../theme';
import { getPlayerLabel } from '../../../utils/names';

const SWITCH_ICONS = { A: 'arrow-right', B: 'arrow-left' };
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'More options' }];

/** A press switches sides and a long press opens the menu. With `isShared`, both open the menu. */
export function TeamPlayerRow({ player, team, teamName, isShared, onSwitchSide, onOpenMenu }) {
  const styles = useStyles();
  const label = getPlayerLabel(player);
  // A second line would split a single word.
  const canWrap = !isShared && label.includes(' ');
  const openMenu = () => onOpenMenu(player);
  return (
    <Touchable
      aria-label={`${player.name}, ${isShared ? 'both sides' : teamName}`}
      accessibilityHint={isShared ? 'Opens options' : 'Switches sides'}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={[styles.row, isShared && styles.sharedRow]}
      onAccessibilityAction={openMenu}
      onLongPress={openMenu}
      onPress={isShared ? openMenu : () => onSwitchSide(player, team)}
    >
      <Avatar player={player} size={32} />
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={canWrap ? 2 : 1}>
          {label}
        </Text>
        {isShared && (
          <Text variant="label" color="info">
            Both sides
          </Text>
        )}
      </Column>
      <Icon
        name={isShared ? 'swap-horizontal' : SWITCH_ICONS[team]}
        size={18}
        color={isShared ? 'info' : 'textSubtle'}
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.lg - spacing.xs,
  },
  sharedRow: { backgroundColor: colors.infoSubtle },
}));
