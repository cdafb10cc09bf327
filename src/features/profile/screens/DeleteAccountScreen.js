import { useDispatch, useSelector } from 'react-redux';
import { getErrorMessage } from '../../../api/errorMessages';
import {
  AppBar,
  Button,
  Column,
  ConfirmSheet,
  FieldError,
  Screen,
  ScreenBody,
  ScreenFooter,
  SectionHeader,
  Text,
  useSheet,
  useToast,
} from '../../../components';
import { selectUser, sessionEnded } from '../../auth/authSlice';
import { selectOwnedGroups } from '../../plans/usageSelectors';
import { usePlan } from '../../plans/usePlan';
import { DeletionEffects } from '../components/DeletionEffects';
import { OwnedGroupList } from '../components/OwnedGroupList';
import { useDeleteAccountMutation } from '../profileApi';

export function DeleteAccountScreen({ navigation }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { openSheet } = useSheet();
  const { email } = useSelector(selectUser);
  const { plan } = usePlan();
  const ownedGroups = useSelector(selectOwnedGroups);
  const [deleteAccount, { error, isLoading }] = useDeleteAccountMutation();
  const isOwner = ownedGroups.length > 0;

  async function handleDelete() {
    const result = await deleteAccount();
    if (result.error) return;
    dispatch(sessionEnded({ shouldClearData: true }));
    showToast({ message: 'Your account is deleted' });
  }

  function confirmDeletion() {
    openSheet(
      <ConfirmSheet
        title="Delete your account?"
        message={`This can’t be undone. Signing in with ${email} again starts an empty account.`}
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isDestructive
        onConfirm={handleDelete}
      />,
    );
  }

  return (
    <Screen header={<AppBar title="Delete account" />}>
      <ScreenBody>
        {isOwner ? (
          <OwnedGroupList
            groups={ownedGroups}
            onOpenGroup={(groupId) => navigation.navigate('GroupDetail', { groupId })}
          />
        ) : (
          <Column gap="sm">
            <Text role="heading" variant="heading">
              Leaving Toli?
            </Text>
            <Text color="textSubtle">Settle any dues first. You won’t see them afterwards.</Text>
          </Column>
        )}
        <SectionHeader title="What happens" />
        <DeletionEffects plan={plan} />
      </ScreenBody>
      <ScreenFooter>
        <FieldError message={getErrorMessage(error)} />
        <Button
          label="Delete my account"
          variant="danger"
          isDisabled={isOwner}
          isLoading={isLoading}
          onPress={confirmDeletion}
        />
      </ScreenFooter>
    </Screen>
  );
}
