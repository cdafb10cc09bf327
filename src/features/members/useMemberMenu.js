import { findMemberActionViolation } from '@toli/domain';
import { ConfirmSheet, useSheet } from '../../components';
import { useEnqueueWrite } from '../../sync/enqueueWrite';
import { useExitMenuItem } from '../groups/useExitMenuItem';
import { useRoster } from '../groups/useRoster';
import { GuestNameSheet } from './components/GuestNameSheet';
import { RemoveMemberSheet } from './components/RemoveMemberSheet';

function buildRenameItem({ player, openSheet, submitWrite }) {
  return {
    icon: 'pencil-outline',
    title: 'Rename',
    onPress: () =>
      openSheet(
        <GuestNameSheet
          title="Rename guest"
          submitLabel="Save name"
          initialName={player.name}
          onSubmit={submitWrite}
        />,
      ),
  };
}

function buildRoleItem({ player, submitWrite }) {
  if (player.role === 'captain') {
    return {
      icon: 'account-outline',
      title: player.isCurrentUser ? 'Step down as captain' : 'Make member',
      caption: 'Members reply, vote and pay',
      onPress: () => submitWrite({ role: 'member' }),
    };
  }
  return {
    icon: 'shield-star-outline',
    title: 'Make captain',
    caption: 'Captains schedule, score and invite',
    onPress: () => submitWrite({ role: 'captain' }),
  };
}

function buildReverseClaimItem({ player: { guestName, shortName }, openSheet, submitWrite }) {
  return {
    icon: 'undo',
    title: 'Undo guest claim',
    caption: `Joined as your guest ${guestName}`,
    onPress: () =>
      openSheet(
        <ConfirmSheet
          title={`Make ${guestName} a guest again?`}
          message={`The scores and dues stay with the guest. ${shortName} leaves the group, and can join again with the invite code.`}
          confirmLabel="Undo the claim"
          isDestructive
          onConfirm={() => submitWrite({ guestName })}
        />,
      ),
  };
}

function buildRemoveItem({ group, player, openSheet, submitWrite }) {
  return {
    icon: 'account-remove-outline',
    title: 'Remove from group',
    isDestructive: true,
    onPress: () =>
      openSheet(<RemoveMemberSheet groupId={group.id} player={player} onConfirm={submitWrite} />),
  };
}

/** Each key names both a member action of @toli/domain and a write type. */
const ITEM_BUILDERS = {
  renameGuest: buildRenameItem,
  changeRole: buildRoleItem,
  reverseClaim: buildReverseClaimItem,
  removeMember: buildRemoveItem,
};

/** Returns `listMenuItems(player)`: the MenuSheet items that a captain has for that player. */
export function useMemberMenu(group) {
  const { viewer } = useRoster(group.id);
  const { openSheet } = useSheet();
  const enqueueWrite = useEnqueueWrite();
  const exitItem = useExitMenuItem(group);

  return function listMenuItems(player) {
    const target = { membership: player, actor: viewer, ownerId: group.ownerId };
    const payload = { groupId: group.id, membershipId: player.id, playerName: player.name };
    const items = Object.entries(ITEM_BUILDERS)
      .filter(([action]) => !findMemberActionViolation(action, target))
      .map(([action, buildItem]) => {
        const submitWrite = (fields) => enqueueWrite(action, { ...payload, ...fields });
        return buildItem({ group, player, openSheet, submitWrite });
      });
    return player.isCurrentUser ? [...items, exitItem] : items;
  };
}
