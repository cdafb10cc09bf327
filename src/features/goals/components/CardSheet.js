import { SegmentedControl } from '../../../components';
import { PlayerPicker } from '../../matches/components/PlayerPicker';
import { listTeamPlayers } from '../../matches/matchTeams';
import { EntryMarker } from '../../timed/components/EntryMarker';
import { EntrySheet } from '../../timed/components/EntrySheet';
import { TeamField } from '../../timed/components/TeamField';
import { useFields } from '../../timed/useFields';
import { listKindOptions } from '../goalsLabels';

/** Adds a card, or edits `entry`. */
export function CardSheet({ session, entry }) {
  const { match } = session;
  const [{ team, kind, playerId }, changeFields] = useFields(
    entry ?? { team: 'A', kind: 'yellow_card' },
  );

  return (
    <EntrySheet
      session={session}
      entry={entry}
      type="card"
      payload={{ team, kind, playerId }}
      noun="card"
      leading={<EntryMarker kind={kind} size={40} />}
    >
      <TeamField
        label="Team"
        teams={match}
        value={team}
        onChange={(value) => changeFields({ team: value, playerId: undefined })}
      />
      <PlayerPicker
        label="Shown to"
        players={listTeamPlayers(session, team)}
        value={playerId}
        onChange={(value) => changeFields({ playerId: value })}
      />
      <SegmentedControl
        label="Card"
        options={listKindOptions(match.sport, 'card')}
        value={kind}
        onChange={(value) => changeFields({ kind: value })}
      />
    </EntrySheet>
  );
}
