import { BottomSheet, useSheet } from '../../../components';
import { PlayerList } from '../../matches/components/PlayerList';

/** Selects one of `players`. A press closes the sheet and calls `onSelect(player)`. */
export function PlayerListSheet({ title, players, onSelect }) {
  const { closeSheet } = useSheet();

  function handleSelect(player) {
    closeSheet();
    onSelect(player);
  }

  return (
    <BottomSheet title={title} isScrollable={false}>
      <PlayerList
        players={[...players].sort((a, b) => a.name.localeCompare(b.name))}
        getCaption={(player) => player.isGuest && 'Guest'}
        onSelect={handleSelect}
      />
    </BottomSheet>
  );
}
