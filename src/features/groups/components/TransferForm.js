import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import {
  Avatar,
  Button,
  LinkButton,
  ListCard,
  ListRow,
  ScreenBody,
  ScreenFooter,
  SectionHeader,
  useDiscardGuard,
} from '../../../components';
import { upiIdField } from '../../../utils/formFields';
import { buildUpiFields } from '../upiFields';
import { NewOwnerList } from './NewOwnerList';
import { UpiIdField } from './UpiIdField';

const resolver = yupResolver(object({ upiId: upiIdField }));

/** Asks for one of `candidates`, then for the UPI ID that replaces the group's. */
export function TransferForm({ candidates, onTransfer }) {
  const [newOwnerId, setNewOwnerId] = useState(null);
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver,
    defaultValues: { upiId: '', upiQrPayload: null },
  });
  const allowClose = useDiscardGuard(formState.isDirty);
  const newOwner = candidates.find((player) => player.id === newOwnerId);

  const submitForm = handleSubmit((values) => {
    allowClose();
    onTransfer(newOwner, buildUpiFields(values));
  });

  if (!newOwner) return <NewOwnerList candidates={candidates} onSelect={setNewOwnerId} />;

  const { name, shortName } = newOwner;
  return (
    <>
      <ScreenBody>
        <ListCard>
          <ListRow
            leading={<Avatar player={newOwner} size={44} />}
            title={name}
            caption="New owner"
            minHeight={72}
            control={<LinkButton label="Change" onPress={() => setNewOwnerId(null)} />}
          />
        </ListCard>
        <UpiIdField
          control={control}
          setFocus={setFocus}
          setValue={setValue}
          label={`${shortName}’s UPI ID`}
        />
        <SectionHeader title="What changes" />
        <ListCard>
          <ListRow
            icon="currency-inr"
            title="New games use this UPI ID"
            caption="Existing games keep their collector"
          />
          <ListRow
            icon="account-group-outline"
            title={`${shortName}’s plan sets the limits`}
            caption="For players, and for games a month"
          />
          <ListRow
            icon="shield-star-outline"
            title="You stay as a captain"
            caption={`Only ${shortName} can hand the group back`}
          />
        </ListCard>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={`Hand over to ${shortName}`}
          isLoading={formState.isSubmitSuccessful}
          onPress={submitForm}
        />
      </ScreenFooter>
    </>
  );
}
