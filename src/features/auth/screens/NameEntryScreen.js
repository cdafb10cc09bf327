import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { object } from 'yup';
import { getErrorMessage } from '../../../api/errorMessages';
import {
  Avatar,
  Button,
  FieldError,
  FormTextField,
  Logo,
  Row,
  Screen,
  ScreenBody,
  ScreenFooter,
  TabHeader,
  Text,
} from '../../../components';
import { displayNameField } from '../../../utils/formFields';
import { useSetDisplayNameMutation } from '../authApi';
import { userReceived } from '../authSlice';

const resolver = yupResolver(object({ displayName: displayNameField }));

export function NameEntryScreen() {
  const dispatch = useDispatch();
  const [setDisplayName, { error, isLoading }] = useSetDisplayNameMutation();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { displayName: '' } });
  const typedName = useWatch({ control, name: 'displayName' }).trim();

  const submitForm = handleSubmit(async ({ displayName }) => {
    const result = await setDisplayName(displayName);
    if (result.data) dispatch(userReceived(result.data.user));
  });

  return (
    <Screen header={<TabHeader leading={<Logo />} title="Toli" />}>
      <ScreenBody>
        <Row justify="space-between">
          <Text role="heading" variant="display">
            {'What’s your\nname?'}
          </Text>
          <Avatar
            player={{ name: typedName || '?', isCurrentUser: true, isGuest: !typedName }}
            size={72}
          />
        </Row>
        <Text color="textSubtle">Your group sees it on replies, scorecards and dues.</Text>
        <FormTextField
          control={control}
          name="displayName"
          label="Your name"
          placeholder="First and last name"
          autoCapitalize="words"
          autoComplete="name"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <FieldError message={getErrorMessage(error)} />
      </ScreenBody>
      <ScreenFooter>
        <Button label="Continue" isLoading={isLoading} onPress={submitForm} />
      </ScreenFooter>
    </Screen>
  );
}
