import { getTeamName } from '@toli/domain';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  FormTextField,
  IconButton,
  MenuSheet,
  Row,
  SectionHeader,
  Text,
  useSheet,
} from '../../../../components';

const FIGURE_FIELDS = [
  { name: 'runs', placeholder: 'Runs' },
  { name: 'wickets', placeholder: 'Wkts' },
];

function PerformanceRow({ control, index, player, onRemove }) {
  return (
    <Row>
      <Avatar player={player} size={32} />
      <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {player.shortName}
      </Text>
      {FIGURE_FIELDS.map(({ name, placeholder }) => (
        <FormTextField
          key={name}
          control={control}
          name={`performances.${index}.${name}`}
          label={`${player.name} ${name}`}
          isLabelHidden
          placeholder={placeholder}
          inputMode="numeric"
          style={styles.field}
        />
      ))}
      <IconButton
        icon="close"
        label={`Remove ${player.name}`}
        color="textSubtle"
        onPress={onRemove}
      />
    </Row>
  );
}

export function PerformanceFields({ control, lineup, getPlayer }) {
  const { pushSheet } = useSheet();
  const { fields, append, remove } = useFieldArray({ control, name: 'performances' });
  const items = lineup.players
    .filter(
      ({ membershipId, team }) =>
        !fields.some((row) => row.playerId === membershipId && row.team === team),
    )
    .map(({ membershipId, team }) => ({
      leading: <Avatar player={getPlayer(membershipId)} />,
      title: getPlayer(membershipId).name,
      caption: getTeamName(lineup, team),
      onPress: () =>
        append({ playerId: membershipId, team, runs: '', wickets: '' }, { shouldFocus: false }),
    }));

  return (
    <>
      <SectionHeader title="Players’ runs and wickets" note="Optional" />
      {fields.map(({ id, playerId }, index) => (
        <PerformanceRow
          key={id}
          control={control}
          index={index}
          player={getPlayer(playerId)}
          onRemove={() => remove(index)}
        />
      ))}
      {items.length > 0 && (
        <Button
          label="Add a player"
          icon="account-plus-outline"
          variant="secondary"
          onPress={() => pushSheet(<MenuSheet title="Whose figures?" items={items} />)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, field: { width: 72 } });
