import { AppBar } from './AppBar';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScreenSkeleton } from './Skeleton';

/** A pushed screen whose `query` has no data yet: a skeleton, or the error with a retry. */
export function PendingScreen({ title, errorTitle, query }) {
  return (
    <Screen header={<AppBar title={title} />}>
      {query.error ? (
        <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />
      ) : (
        <ScreenSkeleton />
      )}
    </Screen>
  );
}
