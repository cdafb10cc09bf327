import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { BottomSheet, Button, FormTextField, useSheet } from '../../../components';
import { buildTextField } from '../../../utils/formFields';

const resolver = yupResolver(object({ guestName: buildTextField('Enter the guest’s name.') }));

/** Closes, then calls `onSubmit` with `{ guestName }`. */
export function GuestNameSheet({ submitLabel, initialName = '', onSubmit, ...sheetProps }) {
  const { closeSheet } = useSheet();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { guestName: initialName },
  });

  const submitForm = handleSubmit((fields) => {
    closeSheet();
    onSubmit(fields);
  });

  return (
    <BottomSheet footer={<Button label={submitLabel} onPress={submitForm} />} {...sheetProps}>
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
