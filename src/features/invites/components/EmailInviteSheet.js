import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { BottomSheet, Button, FormTextField, useSheet, useToast } from '../../../components';
import { emailField } from '../../../utils/formFields';
import { RequestNotice } from '../../groups/components/RequestNotice';
import { useSendInviteMutation } from '../invitesApi';

const resolver = yupResolver(object({ email: emailField }));

export function EmailInviteSheet({ group }) {
  const { closeSheet } = useSheet();
  const showToast = useToast();
  const [sendInvite, { error, isLoading }] = useSendInviteMutation();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: '' } });

  const submitForm = handleSubmit(async ({ email }) => {
    const result = await sendInvite({ groupId: group.id, email });
    if (result.error) return;
    closeSheet();
    showToast({ message: `Invite sent to ${email}` });
  });

  return (
    <BottomSheet
      title="Invite by email"
      caption={`To ${group.name}`}
      footer={<Button label="Send invite" isLoading={isLoading} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="email"
        label="Their email"
        icon="email-outline"
        placeholder="asha@example.com"
        hint="They get a link to sign up and join."
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <RequestNotice offlineMessage="You need a signal to send an invite." error={error} />
    </BottomSheet>
  );
}
