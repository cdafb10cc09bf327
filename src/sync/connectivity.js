import { AppState } from 'react-native';
import {
  connectionLost,
  connectionRestored,
  selectIsOnline,
  syncRequested,
} from './syncStatusSlice';

/** Requests a sync on reconnect and on return to the foreground. Returns a function that stops it. */
export function watchConnectivity({ dispatch, getState }, networkStatus) {
  const unsubscribeNetwork = networkStatus.subscribe((isOnline) => {
    if (isOnline === selectIsOnline(getState())) return;
    if (isOnline) {
      dispatch(connectionRestored());
      dispatch(syncRequested());
    } else {
      dispatch(connectionLost(new Date().toISOString()));
    }
  });

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    // iOS reports no network changes while the app is in the background.
    networkStatus.refreshStatus();
    dispatch(syncRequested());
  });

  return function stopWatching() {
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
}
