import { formatCount } from '@toli/domain';
import { StyleSheet, View } from 'react-native';
import { Avatar, IconButton, ListRow, MenuSheet, useSheet } from '../../../components';
import { sizes, spacing } from '../../../theme';
import { RoleBadge } from './RoleBadge';

function formatCaption(player, isOwner, gameCount) {
  const gameText = gameCount === 0 ? 'No games yet' : formatCount(gameCount, 'game');
  return [player.isCurrentUser ? 'You' : isOwner && 'Owner', gameCount !== undefined && gameText]
    .filter(Boolean)
    .join(' · ');
}

/** `gameCount` is undefined until it is loaded. `menuItems` is null unless the user is a captain. */
export function MemberRow({ player, isOwner, gameCount, menuItems }) {
  const { openSheet } = useSheet();
  const summaryProps = {
    leading: <Avatar player={player} />,
    title: player.name,
    caption: formatCaption(player, isOwner, gameCount),
  };
  const menuSlot = menuItems && (
    <View style={styles.menuSlot}>
      {menuItems.length > 0 && (
        <IconButton
          icon="dots-vertical"
          label={`Manage ${player.name}`}
          color="textSubtle"
          onPress={() => openSheet(<MenuSheet {...summaryProps} items={menuItems} />)}
        />
      )}
    </View>
  );

  return (
    <ListRow
      {...summaryProps}
      minHeight={54}
      trailing={<RoleBadge role={player.role} />}
      control={menuSlot}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the badges aligned when a row has no menu.
  menuSlot: { width: sizes.touchTarget, marginHorizontal: -spacing.sm },
});
