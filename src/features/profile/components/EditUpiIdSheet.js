import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { BottomSheet, Button, FormTextField, Row, useSheet } from '../../../components';
import { upiIdField } from '../../../utils/formFields';

const resolver = yupResolver(object({ upiId: upiIdField }));

export function EditUpiIdSheet({ upiId, onSave }) {
  const { closeSheet } = useSheet();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { upiId: upiId ?? '' } });

  function saveChanges(changes) {
    if (changes.upiId !== upiId) onSave(changes);
    closeSheet();
  }
  const submitForm = handleSubmit(saveChanges);

  return (
    <BottomSheet
      title={upiId ? 'Change your UPI ID' : 'Add your UPI ID'}
      caption="Players pay it when you collect for a game"
      footer={
        <Row>
          {Boolean(upiId) && (
            <Button
              label="Remove"
              variant="secondary"
              onPress={() => saveChanges({ upiId: null })}
            />
          )}
          <Button label="Save UPI ID" isFlexible onPress={submitForm} />
        </Row>
      }
    >
      <FormTextField
        control={control}
        name="upiId"
        label="Your UPI ID"
        hint={
          upiId
            ? 'Unsettled games that used the old one switch too. A group’s own UPI ID is in its settings.'
            : 'Toli never holds the money.'
        }
        placeholder="name@bank"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        inputMode="email"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
