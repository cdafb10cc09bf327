import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { object } from 'yup';
import {
  AppBar,
  Button,
  Column,
  FieldLabel,
  FormTextField,
  Screen,
  ScreenBody,
  ScreenFooter,
  useDiscardGuard,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useEnqueueWrite } from '../../../sync/enqueueWrite';
import { buildTextField, upiIdField } from '../../../utils/formFields';
import { selectUser } from '../../auth/authSlice';
import { SportGrid } from '../components/SportGrid';

const resolver = yupResolver(
  object({ name: buildTextField('Give your group a name.'), upiId: upiIdField }),
);

export function CreateGroupScreen({ navigation }) {
  const { generateId } = useServices();
  const user = useSelector(selectUser);
  const enqueueWrite = useEnqueueWrite();
  const { control, formState, handleSubmit } = useForm({
    resolver,
    defaultValues: { name: '', sport: 'cricket', upiId: user.upiId ?? '' },
  });
  const { field: sportField } = useController({ control, name: 'sport' });
  const allowClose = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((fields) => {
    const groupId = generateId();
    enqueueWrite('createGroup', {
      groupId,
      membershipId: generateId(),
      fields,
      owner: { id: user.id, displayName: user.displayName },
      createdAt: new Date().toISOString(),
    });
    allowClose();
    navigation.replace('GroupDetail', { groupId, tab: 'members' });
  });

  return (
    <Screen header={<AppBar title="New group" isModal />}>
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
        <FormTextField
          control={control}
          name="upiId"
          label="UPI ID that collects the money"
          hint="Players pay this ID directly. Toli never holds the money."
          placeholder="name@bank"
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="email"
        />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Create group"
          isLoading={formState.isSubmitSuccessful}
          onPress={submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
