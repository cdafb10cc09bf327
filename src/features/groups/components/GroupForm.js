import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { object } from 'yup';
import {
  AppBar,
  Button,
  Column,
  FieldLabel,
  FormTextField,
  ListCard,
  ListRow,
  Screen,
  ScreenBody,
  ScreenFooter,
  useDiscardGuard,
} from '../../../components';
import { buildTextField, upiIdField } from '../../../utils/formFields';
import { buildUpiFields } from '../upiFields';
import { SportGrid } from './SportGrid';
import { UpiIdField } from './UpiIdField';

const resolver = yupResolver(
  object({ name: buildTextField('Give your group a name.'), upiId: upiIdField }),
);

/**
 * The whole create or edit screen. Its values are `{ name, sport, upiId, upiQrPayload }`.
 * `onSubmit` receives the new values, and the values that the form opened with.
 */
export function GroupForm({ title, submitLabel, defaultValues, canEditUpiId, onSubmit }) {
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver,
    defaultValues,
  });
  const { field: sportField } = useController({ control, name: 'sport' });
  const allowClose = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((values) => {
    allowClose();
    onSubmit({ ...values, ...buildUpiFields(values) }, formState.defaultValues);
  });

  return (
    <Screen header={<AppBar title={title} isModal />}>
      <ScreenBody>
        <FormTextField
          control={control}
          name="name"
          label="Group name"
          placeholder="Baner Sunday Cricket"
          autoCapitalize="words"
        />
        <Column gap="sm">
          <FieldLabel>Main sport</FieldLabel>
          <SportGrid
            value={sportField.value}
            note="You can pick another sport for any game."
            onChange={sportField.onChange}
          />
        </Column>
        {canEditUpiId ? (
          <UpiIdField
            control={control}
            setFocus={setFocus}
            setValue={setValue}
            label="UPI ID that collects the money"
          />
        ) : (
          <ListCard>
            <ListRow
              icon="lock-outline"
              title={defaultValues.upiId}
              caption="Only the owner changes the UPI ID"
            />
          </ListCard>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button label={submitLabel} isLoading={formState.isSubmitSuccessful} onPress={submitForm} />
      </ScreenFooter>
    </Screen>
  );
}
