import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { BottomSheet, Button, FormTextField, useSheet } from '../../../components';
import { buildTextField } from '../../../utils/formFields';
import { MAX_TEAM_NAME_LENGTH } from '../lineupSides';

function buildSchema(opponentName) {
  return object({
    name: buildTextField('Give the team a name.', MAX_TEAM_NAME_LENGTH).test(
      'unique',
      'The other team has that name.',
      (name) => name.toLowerCase() !== opponentName.toLowerCase(),
    ),
  });
}

export function TeamNameSheet({ name, opponentName, onSave }) {
  const { closeSheet } = useSheet();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(buildSchema(opponentName)),
    defaultValues: { name },
  });

  const submitForm = handleSubmit((fields) => {
    onSave(fields.name);
    closeSheet();
  });

  return (
    <BottomSheet title="Rename team" footer={<Button label="Save name" onPress={submitForm} />}>
      <FormTextField
        control={control}
        name="name"
        label="Team name"
        autoCapitalize="words"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
