import { getTeamName } from '@toli/domain';
import { SegmentedControl } from '../../../components';
import { PlayerPicker } from '../../matches/components/PlayerPicker';
import { listTeamPlayers } from '../../matches/matchTeams';
import { EntrySheet } from '../../timed/components/EntrySheet';
import { useFields } from '../../timed/useFields';

const KIND_OPTIONS = [
  { value: 'shootout_goal', label: 'Scored' },
  { value: 'shootout_miss', label: 'Missed' },
];

export function KickSheet({ session, kick }) {
  const [{ team, kind, scorerId }, changeFields] = useFields(kick);
  return (
    <EntrySheet
      session={session}
      entry={kick}
      type="shootout_kick"
      payload={{ team, kind, scorerId }}
      noun="penalty"
      caption={getTeamName(session.match, team)}
      hasClock={false}
    >
      <PlayerPicker
        label="Taken by"
        players={listTeamPlayers(session, team)}
        value={scorerId}
        onChange={(value) => changeFields({ scorerId: value })}
      />
      <SegmentedControl
        label="Result"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(value) => changeFields({ kind: value })}
      />
    </EntrySheet>
  );
}
