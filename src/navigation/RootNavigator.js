import { useEffect, useMemo, useState } from 'react';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import { ErrorBoundary } from '../components';
import { selectUser } from '../features/auth/authSlice';
import { NameEntryScreen } from '../features/auth/screens/NameEntryScreen';
import { SyncGate } from '../sync/components/SyncGate';
import { AuthNavigator } from './AuthNavigator';
import { LINKING } from './linking';
import { MainNavigator } from './MainNavigator';
import { NavigationRoot } from './NavigationRoot';

/** Defers the launch link, or a later one, until sign-in. `clearDeferredUrl` marks it as opened. */
function useLinking(isSignedIn) {
  const [deferredUrl, setDeferredUrl] = useState(() => Linking.getInitialURL());

  useEffect(() => {
    if (isSignedIn) return undefined;
    const subscription = Linking.addEventListener('url', ({ url }) => setDeferredUrl(url));
    return () => subscription.remove();
  }, [isSignedIn]);

  const linking = useMemo(() => ({ ...LINKING, getInitialURL: () => deferredUrl }), [deferredUrl]);
  return { linking, clearDeferredUrl: () => setDeferredUrl(null) };
}

export function RootNavigator() {
  const user = useSelector(selectUser);
  const { linking, clearDeferredUrl } = useLinking(Boolean(user?.displayName));

  if (!user) {
    return (
      <NavigationRoot>
        <AuthNavigator />
      </NavigationRoot>
    );
  }
  if (!user.displayName) return <NameEntryScreen />;
  return (
    <SyncGate key={user.id}>
      {/* Inside SyncGate, so that a render error does not stop the queue. */}
      <ErrorBoundary>
        <NavigationRoot linking={linking} onReady={clearDeferredUrl}>
          <MainNavigator />
        </NavigationRoot>
      </ErrorBoundary>
    </SyncGate>
  );
}
