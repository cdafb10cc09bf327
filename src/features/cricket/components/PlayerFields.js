import { getOpponent } from '@toli/domain';
import {
  Avatar,
  Icon,
  ListCard,
  ListRow,
  OptionSheet,
  Row,
  Text,
  useSheet,
} from '../../../components';

/** Shows who has the role `label`, and opens a sheet to select one of `players` instead. */
function PlayerSelectRow({ label, players, value, onChange }) {
  const { pushSheet } = useSheet();
  const selectedPlayer = players.find((player) => player.id === value);
  const title = selectedPlayer?.name ?? 'Pick a player';
  const options = players.map((player) => ({
    value: player.id,
    title: player.name,
    leading: <Avatar player={player} />,
  }));

  return (
    <ListRow
      aria-label={`${label}: ${title}`}
      leading={selectedPlayer && <Avatar player={selectedPlayer} />}
      title={title}
      trailing={
        <Row gap="xs">
          <Text color="textSubtle">{label}</Text>
          <Icon name="chevron-down" color="textSubtle" />
        </Row>
      }
      onPress={() =>
        pushSheet(<OptionSheet title={label} options={options} value={value} onSelect={onChange} />)
      }
    />
  );
}

/**
 * Selects the striker of `payload` from `batterIds`, which defaults to all of the batting `team`,
 * and its non-striker and bowler if it has those fields.
 */
export function PlayerFields({
  session: { state, roster },
  team,
  batterIds = state.players[team],
  payload,
  onChange,
}) {
  const batters = batterIds.map(roster.getPlayer);
  return (
    <ListCard>
      <PlayerSelectRow
        label="On strike"
        players={batters}
        value={payload.batterId}
        onChange={(batterId) => onChange({ batterId })}
      />
      {Boolean(payload.nonStrikerId) && (
        <PlayerSelectRow
          label="Non-striker"
          players={batters}
          value={payload.nonStrikerId}
          onChange={(nonStrikerId) => onChange({ nonStrikerId })}
        />
      )}
      {'bowlerId' in payload && (
        <PlayerSelectRow
          label="Bowling"
          players={state.players[getOpponent(team)].map(roster.getPlayer)}
          value={payload.bowlerId}
          onChange={(bowlerId) => onChange({ bowlerId })}
        />
      )}
    </ListCard>
  );
}
