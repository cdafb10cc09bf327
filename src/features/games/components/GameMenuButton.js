import { useNavigation } from '@react-navigation/native';
import { isRsvpOpen } from '@toli/domain';
import { AppBarButton, ConfirmSheet, MenuSheet, useSheet } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { formatDay, formatDayAndTime } from '../../../utils/dates';
import { useNow } from '../../../utils/useNow';
import { useRoster } from '../../groups/useRoster';
import { formatPlayerListMessage } from '../gameText';
import { useGameWrite } from '../useGameWrite';

const CANCELLATION_EFFECT =
  'Everyone is told, nothing is owed, and anything paid shows as a refund.';

const CANCEL_TEXT = { verb: 'Cancel', label: 'Cancel game', message: CANCELLATION_EFFECT };
const SKIP_TEXT = {
  verb: 'Skip',
  label: 'Skip this week',
  caption: 'Cancels only this game',
  message: `${CANCELLATION_EFFECT} The weekly game carries on the week after.`,
};

/** The captain's menu on Game detail. */
export function GameMenuButton({ game, group }) {
  const navigation = useNavigation();
  const { share } = useServices();
  const { openSheet, closeAllSheets } = useSheet();
  const { getPlayer } = useRoster(group.id);
  const enqueueGameWrite = useGameWrite(game);
  const isBeforeStart = isRsvpOpen(game, useNow());
  const isCancelled = game.status === 'cancelled';
  const cancelText = game.series && isBeforeStart ? SKIP_TEXT : CANCEL_TEXT;

  async function sharePlayerList() {
    await closeAllSheets();
    await share.shareText(formatPlayerListMessage(game, group, getPlayer));
  }

  function confirmStopRepeating() {
    openSheet(
      <ConfirmSheet
        title="Stop repeating?"
        message="Games already scheduled stay. No new ones are added."
        confirmLabel="Stop repeating"
        onConfirm={() => enqueueGameWrite('stopRepeating')}
      />,
    );
  }

  function confirmCancel() {
    openSheet(
      <ConfirmSheet
        title={`${cancelText.verb} ${formatDay(game.startsAt)}?`}
        message={cancelText.message}
        confirmLabel={cancelText.label}
        cancelLabel="Keep the game"
        isDestructive
        onConfirm={() => enqueueGameWrite('cancelGame')}
      />,
    );
  }

  const items = [
    !isCancelled && {
      icon: 'pencil-outline',
      title: 'Edit or move game',
      onPress: () => navigation.navigate('EditGame', { gameId: game.id }),
    },
    isBeforeStart && {
      icon: 'share-variant-outline',
      title: 'Share who’s in',
      onPress: sharePlayerList,
    },
    game.status === 'live' && {
      icon: 'scoreboard-outline',
      title: 'Add a result',
      onPress: () => navigation.navigate('NewMatch', { gameId: game.id, mode: 'result' }),
    },
    game.status === 'completed' && {
      icon: 'play-outline',
      title: 'Score another match',
      onPress: () => navigation.navigate('NewMatch', { gameId: game.id, mode: 'live' }),
    },
    game.series && { icon: 'repeat-off', title: 'Stop repeating', onPress: confirmStopRepeating },
    !isCancelled && {
      icon: 'calendar-remove',
      title: cancelText.label,
      caption: cancelText.caption,
      isDestructive: true,
      onPress: confirmCancel,
    },
  ];
  if (!items.some(Boolean)) return null;

  return (
    <AppBarButton
      icon="dots-horizontal"
      label="Game options"
      onPress={() =>
        openSheet(
          <MenuSheet title={formatDayAndTime(game.startsAt)} caption={game.venue} items={items} />,
        )
      }
    />
  );
}
