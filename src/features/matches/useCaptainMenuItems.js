import { useNavigation } from '@react-navigation/native';
import { formatFixture } from '@toli/domain';
import { ConfirmSheet, useSheet } from '../../components';
import { useEnqueueWrite } from '../../sync/enqueueWrite';
import { leaveMatch } from './matchNavigation';
import { useMatchSharing } from './useMatchSharing';

/** Returns the captain's items in the menus of the scorer and the scorecard. */
export function useCaptainMenuItems(session) {
  const { game, match, roster } = session;
  const navigation = useNavigation();
  const enqueueWrite = useEnqueueWrite();
  const { openSheet } = useSheet();
  const { shareLiveLink, revokeLiveLink } = useMatchSharing(session);

  function deleteMatch() {
    leaveMatch(navigation, match.id);
    enqueueWrite('deleteMatch', {
      gameId: game.id,
      matchId: match.id,
      fixture: formatFixture(match),
    });
  }

  function confirmDeletion() {
    openSheet(
      <ConfirmSheet
        title="Delete this match?"
        message="Its scorecard and result go for everyone, and leave the stats. The game and its split stay."
        confirmLabel="Delete match"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={deleteMatch}
      />,
    );
  }

  if (!roster.isCaptain) return [];
  return [
    {
      icon: 'link-variant',
      title: 'Share live link',
      caption: 'Opens in any browser, without the app',
      onPress: shareLiveLink,
    },
    match.hasLiveLink && {
      icon: 'link-variant-off',
      title: 'Turn off live link',
      onPress: revokeLiveLink,
    },
    {
      icon: 'trash-can-outline',
      title: 'Delete match',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
}
