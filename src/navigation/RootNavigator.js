import { useEffect, useMemo, useState } from 'react';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUser } from '../features/auth/authSlice';
import { NameEntryScreen } from '../features/auth/screens/NameEntryScreen';
import { SyncGate } from '../sync/components/SyncGate';
import { AuthNavigator } from './AuthNavigator';
import { LINKING } from './linking';
import { MainNavigator } from './MainNavigator';
import { NavigationRoot } from './NavigationRoot';

/** Returns the linking options. A link that arrives before sign-in is opened after it. */
function useLinking(isSignedIn) {
  const [deferredUrl, setDeferredUrl] = useState(null);

  useEffect(() => {
    if (isSignedIn) return undefined;
    const subscription = Linking.addEventListener('url', ({ url }) => setDeferredUrl(url));
    return () => subscription.remove();
  }, [isSignedIn]);

  return useMemo(
    () => ({ ...LINKING, getInitialURL: () => deferredUrl ?? Linking.getInitialURL() }),
    [deferredUrl],
  );
}

export function RootNavigator() {
  const user = useSelector(selectUser);
  const linking = useLinking(Boolean(user?.displayName));

  if (!user)
    return (
      <NavigationRoot>
        <AuthNavigator />
      </NavigationRoot>
    );
  if (!user.displayName) return <NameEntryScreen />;
  return (
    <SyncGate key={user.id}>
      <NavigationRoot linking={linking}>
        <MainNavigator />
      </NavigationRoot>
    </SyncGate>
  );
}
