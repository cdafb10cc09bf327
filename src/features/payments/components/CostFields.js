import { formatRupees, isCollectorChangeable } from '@toli/domain';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Column,
  FieldError,
  FieldLabel,
  ListCard,
  ListRow,
  Text,
  TextField,
  useSheet,
} from '../../../components';
import { fontFamilies, spacing, typography } from '../../../theme';
import { useRoster } from '../../groups/useRoster';
import { CollectorSheet } from './CollectorSheet';
import { PlayerListSheet } from './PlayerListSheet';
import { SponsorSheet } from './SponsorSheet';

function TotalCostRow({ control, autoFocus }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'totalCost' });
  return (
    <Column style={error && styles.invalidRow}>
      <ListRow
        icon="receipt-text-outline"
        title="Total cost"
        caption="Optional"
        minHeight={72}
        control={
          <TextField
            ref={ref}
            label="Total cost"
            isLabelHidden
            icon="currency-inr"
            inputMode="decimal"
            placeholder="0"
            autoFocus={autoFocus}
            value={value}
            isInvalid={Boolean(error)}
            style={styles.totalField}
            inputStyle={styles.totalInput}
            onChangeText={onChange}
            onBlur={onBlur}
          />
        }
      />
      <FieldError message={error?.message} />
    </Column>
  );
}

function SponsorRow({ player, sponsor: { mode, amountPaise }, onPress }) {
  const isFixed = mode === 'fixed';
  return (
    <ListRow
      icon="hand-heart-outline"
      title={player.name}
      caption={isFixed ? 'Sponsor · fixed amount' : 'Sponsor · the whole cost'}
      trailing={isFixed && <Text variant="bodyStrong">{formatRupees(amountPaise)}</Text>}
      hasChevron
      onPress={onPress}
    />
  );
}

function CollectorRow({ control, groupId, isLocked }) {
  const { openSheet } = useSheet();
  const { field: idField } = useController({ control, name: 'collectorId' });
  const { field: upiIdField } = useController({ control, name: 'collectorUpiId' });
  const collector = useRoster(groupId).getPlayer(idField.value);

  function handleSave({ collectorId, collectorUpiId }) {
    idField.onChange(collectorId);
    upiIdField.onChange(collectorUpiId);
  }

  function editCollector() {
    const values = { collectorId: idField.value, collectorUpiId: upiIdField.value };
    openSheet(
      <CollectorSheet groupId={groupId} values={values} isLocked={isLocked} onSave={handleSave} />,
    );
  }

  return (
    <ListRow
      icon="wallet-outline"
      title={collector.isCurrentUser ? 'You collect' : `${collector.name} collects`}
      caption={upiIdField.value ?? 'Add a UPI ID'}
      hasChevron
      onPress={editCollector}
    />
  );
}

/** The fields of costFieldSchemas in the form `control`. `game` is the game being edited, if any. */
export function CostFields({ control, groupId, game, autoFocus }) {
  const { openSheet } = useSheet();
  const { players, getPlayer } = useRoster(groupId);
  const {
    field: { value: sponsors, onChange: setSponsors },
  } = useController({ control, name: 'sponsors' });
  const sponsorIds = sponsors.map((sponsor) => sponsor.membershipId);
  const candidates = players.filter((player) => !sponsorIds.includes(player.id));

  function editSponsor(player) {
    const otherSponsors = sponsors.filter((sponsor) => sponsor.membershipId !== player.id);
    openSheet(
      <SponsorSheet
        player={player}
        sponsor={sponsors.find((sponsor) => sponsor.membershipId === player.id)}
        onSave={(sponsor) => setSponsors([...otherSponsors, sponsor])}
        onRemove={() => setSponsors(otherSponsors)}
      />,
    );
  }

  function addSponsor() {
    openSheet(
      <PlayerListSheet title="Who’s sponsoring?" players={candidates} onSelect={editSponsor} />,
    );
  }

  return (
    <Column gap="sm">
      <FieldLabel>Cost</FieldLabel>
      <ListCard>
        <TotalCostRow control={control} autoFocus={autoFocus} />
        {sponsors.map((sponsor) => {
          const player = getPlayer(sponsor.membershipId);
          return (
            <SponsorRow
              key={player.id}
              player={player}
              sponsor={sponsor}
              onPress={() => editSponsor(player)}
            />
          );
        })}
        {candidates.length > 0 && (
          <ListRow icon="plus" title="Add sponsor" minHeight={48} onPress={addSponsor} />
        )}
        <CollectorRow
          control={control}
          groupId={groupId}
          isLocked={Boolean(game) && !isCollectorChangeable(game)}
        />
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  invalidRow: { paddingBottom: spacing.md },
  totalField: { width: 148 },
  totalInput: {
    fontFamily: fontFamilies[700],
    fontSize: typography.title.fontSize,
    textAlign: 'right',
  },
});
