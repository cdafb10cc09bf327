import { listPlayingIds } from '@toli/domain';
import { useSelector } from 'react-redux';
import { BottomSheet, Button, Text, useSheet } from '../../../components';
import { useEnqueueWrite } from '../../../sync/enqueueWrite';
import { selectIsOnline } from '../../../sync/syncStatusSlice';
import { PlayerList } from './PlayerList';

export function HandOverSheet({ session: { game, match, state, roster, writer } }) {
  const { closeSheet } = useSheet();
  const enqueueWrite = useEnqueueWrite();
  const isOnline = useSelector(selectIsOnline);
  const playingIds = listPlayingIds(state.players);

  function handleSelect(player) {
    closeSheet();
    enqueueWrite('handOverScoring', {
      gameId: game.id,
      matchId: match.id,
      membershipId: player.id,
      installationId: writer.installationId,
      scorerName: player.shortName,
    });
  }

  // Offline, this phone would lose its keypad before the other phone got one.
  if (!isOnline) {
    return (
      <BottomSheet
        title="Handing over needs signal"
        footer={<Button label="Keep scoring" onPress={closeSheet} />}
      >
        <Text color="textSubtle">
          The other phone can’t get the score until you’re back online. Pass this phone for now.
        </Text>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      title="Hand over scoring"
      caption="They carry on from their phone, and you watch live"
      isScrollable={false}
    >
      <PlayerList
        players={roster.players.filter((player) => !player.isGuest && !player.isCurrentUser)}
        emptyMessage="Nobody else in the group is on Toli yet. Invite them from Members."
        getCaption={(player) => (playingIds.includes(player.id) ? 'Playing' : 'Not in this match')}
        onSelect={handleSelect}
      />
    </BottomSheet>
  );
}
