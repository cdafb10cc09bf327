import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { object } from 'yup';
import {
  Avatar,
  BottomSheet,
  Button,
  FormTextField,
  LinkButton,
  ListCard,
  ListRow,
  useSheet,
} from '../../../components';
import { upiIdField } from '../../../utils/formFields';
import { selectUser } from '../../auth/authSlice';
import { useGroup } from '../../groups/useGroup';
import { useRoster } from '../../groups/useRoster';
import { PlayerListSheet } from './PlayerListSheet';

const resolver = yupResolver(object({ collectorUpiId: upiIdField }));

function getKnownUpiId(player, group, user) {
  if (player.userId === group.ownerId) return group.upiId;
  return player.isCurrentUser ? user.upiId : null;
}

/** Edits `values`: `{ collectorId, collectorUpiId }`. With `isLocked`, only the UPI ID can change. */
export function CollectorSheet({ groupId, values, isLocked, onSave }) {
  const { closeSheet, pushSheet } = useSheet();
  const user = useSelector(selectUser);
  const group = useGroup(groupId);
  const { players, getPlayer } = useRoster(groupId);
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: values });
  const collector = getPlayer(useWatch({ control, name: 'collectorId' }));

  const submitForm = handleSubmit((newValues) => {
    closeSheet();
    onSave(newValues);
  });

  function handleSelect(player) {
    const collectorUpiId = getKnownUpiId(player, group, user) ?? '';
    reset(player.id === values.collectorId ? values : { collectorId: player.id, collectorUpiId });
  }

  function changeCollector() {
    pushSheet(
      <PlayerListSheet title="Who paid the venue?" players={players} onSelect={handleSelect} />,
    );
  }

  return (
    <BottomSheet
      title="Who collects?"
      caption="Players pay this person back"
      footer={<Button label="Save collector" onPress={submitForm} />}
    >
      <ListCard>
        <ListRow
          leading={<Avatar player={collector} />}
          title={collector.name}
          caption={isLocked ? 'Can’t change, because someone has paid' : undefined}
          control={!isLocked && <LinkButton label="Change" onPress={changeCollector} />}
        />
      </ListCard>
      <FormTextField
        control={control}
        name="collectorUpiId"
        label="Collector’s UPI ID"
        placeholder="name@bank"
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
