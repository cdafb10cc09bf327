import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { baseApi } from '../../api/baseApi';
import { ErrorState, Screen, ScreenBannerContext } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { startSync } from '../startSync';
import { selectIsRestored } from '../syncStatusSlice';
import { SyncBanner } from './SyncBanner';

const SYNC_BANNER = <SyncBanner />;

/** Runs sync for the signed-in user, and renders its children once their data is restored. */
export function SyncGate({ children }) {
  const store = useStore();
  const services = useServices();
  const isRestored = useSelector(selectIsRestored);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return undefined;
    const controller = new AbortController();
    startSync(store, services, controller.signal).catch(() => setHasFailed(true));
    return () => {
      controller.abort();
      store.dispatch(baseApi.util.resetApiState());
    };
  }, [store, services, hasFailed]);

  if (isRestored) return <ScreenBannerContext value={SYNC_BANNER}>{children}</ScreenBannerContext>;
  return (
    <Screen>
      {hasFailed && (
        <ErrorState
          title="Couldn’t open your data"
          error={{ code: 'storage_failed' }}
          onRetry={() => setHasFailed(false)}
        />
      )}
    </Screen>
  );
}
