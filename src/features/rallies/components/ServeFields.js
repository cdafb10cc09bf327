import { DOUBLES_SIDE_SIZE, getOpponent, isRacketSport } from '@toli/domain';
import { Card, SegmentedControl, SegmentedRow } from '../../../components';
import { listTeamOptions } from '../../matches/matchTeams';

function PlayerChoice({ label, ids, roster, value = ids[0], onChange }) {
  if (ids.length < DOUBLES_SIDE_SIZE) return null;
  const options = ids
    .slice(0, DOUBLES_SIDE_SIZE)
    .map((id) => ({ value: id, label: roster.getPlayer(id).shortName }));
  return <SegmentedRow label={label} options={options} value={value} onChange={onChange} />;
}

/** Edits `value`, the payload of a `serve_changed` event. `lineup` has the team names. */
export function ServeFields({ sport, lineup, sides, roster, value, onChange }) {
  return (
    <Card gap="sm">
      <SegmentedControl
        label="Serving side"
        options={listTeamOptions(lineup)}
        value={value.team}
        onChange={(team) => onChange({ team })}
      />
      {isRacketSport(sport) && (
        <PlayerChoice
          label="Server"
          ids={sides[value.team]}
          roster={roster}
          value={value.serverId}
          onChange={(serverId) => onChange({ ...value, serverId })}
        />
      )}
      {isRacketSport(sport) && sport !== 'tennis' && (
        <PlayerChoice
          label="Receiver"
          ids={sides[getOpponent(value.team)]}
          roster={roster}
          value={value.receiverId}
          onChange={(receiverId) => onChange({ ...value, receiverId })}
        />
      )}
    </Card>
  );
}
