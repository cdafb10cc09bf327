import { getErrorMessage } from '../../../../api/errorMessages';
import { Button, EmptyState, Skeleton, SkeletonRows } from '../../../../components';
import { Podium } from './Podium';

/** The loading, error and empty states, which stay under the filters so that those can change. */
export function LeaderboardFallback({ query, sport, label, period }) {
  if (query.currentData) {
    return (
      <EmptyState
        sport={sport}
        title={`No ${label.toLowerCase()} ${period === 'all_time' ? 'yet' : 'in this period'}`}
        message="The leaderboard fills in from your scorecards. Guests count too."
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Couldn’t load the leaderboard"
        message={getErrorMessage(query.error)}
      >
        <Button
          label="Try again"
          icon="refresh"
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      </EmptyState>
    );
  }
  return (
    <Skeleton>
      <Podium entries={[]} />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}
