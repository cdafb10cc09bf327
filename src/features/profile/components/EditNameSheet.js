import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { BottomSheet, Button, FormTextField, useSheet } from '../../../components';
import { buildTextField } from '../../../utils/formFields';

const resolver = yupResolver(object({ displayName: buildTextField('Enter your name.') }));

export function EditNameSheet({ displayName, onSave }) {
  const { closeSheet } = useSheet();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { displayName } });

  const submitForm = handleSubmit((changes) => {
    if (changes.displayName !== displayName) onSave(changes);
    closeSheet();
  });

  return (
    <BottomSheet
      title="Change your name"
      footer={<Button label="Save name" onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint="Your groups see it on replies, scorecards and dues."
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
