import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { getErrorMessage } from '../src/api/errorMessages';
import { sendRequest } from '../src/api/sendRequest';
import { Avatar, Chip, Column, ListCard, ListRow, useErrorToast } from '../src/components';
import { selectUser, sessionStarted } from '../src/features/auth/authSlice';
import { spacing, ThemeProvider } from '../src/theme';

/** Signs in as one of the development server's seeded accounts. */
export function TestLoginPicker() {
  const dispatch = useDispatch();
  const showErrorToast = useErrorToast();
  const { top } = useSafeAreaInsets();
  const user = useSelector(selectUser);
  const [logins, setLogins] = useState(null);

  async function fetchData(request) {
    const { data, error } = await dispatch(sendRequest(request));
    if (error) showErrorToast(getErrorMessage(error));
    return data;
  }

  async function toggleLogins() {
    setLogins(logins ? null : (await fetchData({ url: '/dev/logins' }))?.logins);
  }

  async function startSession(email) {
    const session = await fetchData({ method: 'POST', url: `/dev/logins/${email}/session` });
    setLogins(null);
    if (session) dispatch(sessionStarted(session));
  }

  if (user) return null;
  return (
    <ThemeProvider scheme="dark">
      <Column gap="sm" style={[styles.picker, { top: top + spacing.sm }]}>
        <Chip label="Test logins" hasMenu style={styles.chip} onPress={toggleLogins} />
        {logins && (
          <ListCard>
            {logins.map(({ email, displayName, description }) => (
              <ListRow
                key={email}
                leading={<Avatar player={{ name: displayName }} />}
                title={displayName}
                caption={description}
                onPress={() => startSession(email)}
              />
            ))}
          </ListCard>
        )}
      </Column>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  picker: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  chip: { alignSelf: 'flex-end' },
});
