import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { BottomSheet, Button, FormTextField, useSheet } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useEnqueueWrite } from '../../../sync/enqueueWrite';
import { buildTextField } from '../../../utils/formFields';

const resolver = yupResolver(object({ guestName: buildTextField('Enter the guest’s name.') }));

/** The optional `onAdded` receives the new guest's membership id. */
export function AddGuestSheet({ groupId, onAdded }) {
  const { generateId } = useServices();
  const { closeSheet } = useSheet();
  const enqueueWrite = useEnqueueWrite();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { guestName: '' } });

  const submitForm = handleSubmit(({ guestName }) => {
    const membershipId = generateId();
    enqueueWrite('addGuest', {
      groupId,
      membershipId,
      guestName,
      joinedAt: new Date().toISOString(),
    });
    closeSheet();
    onAdded?.(membershipId);
  });

  return (
    <BottomSheet
      title="Add a guest"
      caption="For a regular who isn’t on Toli yet"
      footer={<Button label="Add to the group" onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="guestName"
        label="Guest’s name"
        hint="You reply and track dues for them."
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
