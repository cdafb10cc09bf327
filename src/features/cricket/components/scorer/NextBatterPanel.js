import {
  canContinueAlone,
  getCurrentInnings,
  listAvailableBatterIds,
  listCreaseIds,
  proposeBatters,
} from '@toli/domain';
import { Avatar, Button, ListCard, ListRow } from '../../../../components';
import { EndInningsSheet } from '../sheets/EndInningsSheet';
import { PromptPanel } from './PromptPanel';

/** For example "Arjun retired on 25". */
function formatDeparture(innings, getPlayer) {
  const payload = innings.currentOver.entries.at(-1)?.payload ?? {};
  const batterId = payload.dismissedId ?? payload.batterId;
  if (!batterId || listCreaseIds(innings).includes(batterId)) return 'One end is free';
  const { runs, dismissal } = innings.batting[batterId];
  return `${getPlayer(batterId).shortName} ${dismissal ? 'is out for' : 'retired on'} ${runs}`;
}

export function NextBatterPanel({ session }) {
  const { state, roster, recordEvents } = session;
  const innings = getCurrentInnings(state);
  const batters = listAvailableBatterIds(state).map(roster.getPlayer);

  function recordArrival(incomingId) {
    recordEvents([{ type: 'batters_changed', payload: proposeBatters(state, incomingId) }]);
  }

  return (
    <PromptPanel
      session={session}
      title="Who bats next?"
      caption={formatDeparture(innings, roster.getPlayer)}
    >
      <ListCard>
        {batters.map((player) => (
          <ListRow
            key={player.id}
            leading={<Avatar player={player} />}
            title={player.name}
            caption={
              innings.batting[player.id]
                ? `Resumes on ${innings.batting[player.id].runs}`
                : 'Yet to bat'
            }
            hasChevron
            onPress={() => recordArrival(player.id)}
          />
        ))}
      </ListCard>
      {canContinueAlone(state) && (
        <Button
          label="Carry on with one batter"
          variant="secondary"
          onPress={() => recordArrival()}
        />
      )}
      {batters.every((player) => innings.batting[player.id]) && (
        <Button
          label="End the innings"
          variant="secondary"
          onPress={() => session.openSheet(EndInningsSheet)}
        />
      )}
    </PromptPanel>
  );
}
