import { AppBar, EmptyState, PendingScreen, Screen, ScreenBody } from '../../../components';
import { DueList } from '../components/DueList';
import { useDuesQuery } from '../useDues';

export function DuesScreen() {
  const query = useDuesQuery();
  if (!query.isLoaded) {
    return <PendingScreen title="Dues" errorTitle="Couldn’t load your dues" query={query} />;
  }

  return (
    <Screen header={<AppBar title="Dues" />}>
      {query.dues.length > 0 ? (
        <DueList dues={query.dues} isTruncated={query.isTruncated} onRefresh={query.refetch} />
      ) : (
        <ScreenBody onRefresh={query.refetch}>
          <EmptyState
            icon="check-all"
            title="All settled"
            message="You owe nothing, and nobody owes you. Shares show up here once a game starts."
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
