import { getOpponent } from '@toli/domain';
import { BottomSheet, Button, useSheet } from '../../../components';
import { PlayerPicker } from '../../matches/components/PlayerPicker';
import { listTeamPlayers } from '../../matches/matchTeams';

function TacklerSheet({ session, event }) {
  const { closeSheet } = useSheet();

  function saveTackler(tacklerId) {
    closeSheet();
    session.amendEvent(event.id, { ...event.payload, tacklerId });
  }

  return (
    <BottomSheet title="Who made the tackle?" caption="The point is already counted">
      <PlayerPicker
        label="Tackled by"
        players={listTeamPlayers(session, getOpponent(event.payload.team))}
        onChange={saveTackler}
      />
    </BottomSheet>
  );
}

/** Credits the tackle of the raid `event` to a defender. */
export function TacklerButton({ session, event }) {
  return (
    <Button
      label="Who tackled?"
      variant="secondary"
      onPress={() => session.openSheet(TacklerSheet, { event })}
    />
  );
}
