import { CODE_LENGTH, extractInviteCode, normalizeCode, parseInviteCode } from '@toli/domain';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import {
  AppBar,
  Button,
  CodeInput,
  Column,
  EmptyState,
  FieldError,
  LinkButton,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenSkeleton,
  useErrorToast,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useRefetchOnChange } from '../../../sync/useRefetchOnChange';
import { spacing } from '../../../theme';
import { RequestNotice } from '../../groups/components/RequestNotice';
import { JOIN_OFFLINE_MESSAGE, JoinForm } from '../components/JoinForm';
import { usePreviewInviteQuery } from '../invitesApi';

/** The screen's body while there is no preview. */
function CodeStatus({ isMalformed, isLoading, error, onRetry }) {
  if (isLoading) return <ScreenSkeleton />;
  return (
    <>
      <ScreenBody>
        <FieldError
          message={isMalformed && 'Codes use letters and digits, but never 0, O, 1 or I.'}
        />
        <RequestNotice offlineMessage={JOIN_OFFLINE_MESSAGE} error={error} />
        <EmptyState
          sport="badminton"
          title="Got a code from your captain?"
          message="Enter its six characters to see the group before you join."
        />
      </ScreenBody>
      {error && error.code !== 'invite_code_not_found' && (
        <ScreenFooter>
          <Button label="Try again" icon="refresh" onPress={onRetry} />
        </ScreenFooter>
      )}
    </>
  );
}

export function JoinGroupScreen({ navigation, route }) {
  const { clipboard } = useServices();
  const showErrorToast = useErrorToast();
  const [typedCode, setTypedCode] = useState('');
  const linkedCode = parseInviteCode(route.params?.code ?? '');
  const code = linkedCode ?? typedCode;
  const inviteCode = parseInviteCode(code);
  const isMalformed = code.length === CODE_LENGTH && !inviteCode;
  const query = usePreviewInviteQuery(inviteCode, { skip: !inviteCode });
  // An email invite lifts a removal, and its inbox row is the only announcement of that.
  useRefetchOnChange(query, ['notification']);
  const { currentData: preview, error, isFetching, refetch } = query;

  function handleChange(text) {
    const newCode = extractInviteCode(text) ?? normalizeCode(text).slice(0, CODE_LENGTH);
    setTypedCode(newCode);
    if (linkedCode) navigation.setParams({ code: undefined });
    if (parseInviteCode(newCode)) Keyboard.dismiss();
  }

  async function handlePaste() {
    const pastedCode = extractInviteCode(await clipboard.getText());
    if (pastedCode) handleChange(pastedCode);
    else showErrorToast('Copy the code or the invite link first');
  }

  return (
    <Screen
      header={
        <AppBar title="Join with code" isModal>
          <LinkButton label="Paste" icon="content-paste" onPress={handlePaste} />
        </AppBar>
      }
      banner={null}
    >
      <Column style={styles.code}>
        <CodeInput
          label="6-character code"
          value={code}
          isInvalid={isMalformed || error?.code === 'invite_code_not_found'}
          autoCapitalize="characters"
          autoComplete="off"
          autoFocus={!linkedCode}
          onChangeText={handleChange}
        />
      </Column>
      {preview && !error ? (
        <JoinForm
          key={inviteCode}
          inviteCode={inviteCode}
          preview={preview}
          onJoined={() => navigation.replace('GroupDetail', { groupId: preview.groupId })}
          onRefused={refetch}
        />
      ) : (
        <CodeStatus
          isMalformed={isMalformed}
          isLoading={isFetching}
          error={error}
          onRetry={refetch}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
