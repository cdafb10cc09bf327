import { EmptyState, InlineErrorState, Skeleton, SkeletonRows } from '../../../../components';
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
    return <InlineErrorState title="Couldn’t load the leaderboard" query={query} />;
  }
  return (
    <Skeleton>
      <Podium entries={[]} />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}
