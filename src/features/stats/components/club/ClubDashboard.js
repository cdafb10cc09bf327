import { useNavigation } from '@react-navigation/native';
import { EmptyState, ErrorState, ScreenBody, ScreenSkeleton } from '../../../../components';
import { useRefetchOnChange } from '../../../../sync/useRefetchOnChange';
import { useRoster } from '../../../groups/useRoster';
import { useGetGroupAnalyticsQuery } from '../../statsApi';
import { AttendanceCard } from './AttendanceCard';
import { CollectionCard } from './CollectionCard';
import { RegularsCard } from './RegularsCard';

export function ClubDashboard({ group, gameCount }) {
  const navigation = useNavigation();
  const { getPlayer } = useRoster(group.id);
  const params = { groupId: group.id, gameCount };
  const query = useGetGroupAnalyticsQuery(params);
  useRefetchOnChange(query, ['game']);
  const { currentData: analytics, error, refetch } = query;

  if (!analytics && error) {
    return <ErrorState title="Couldn’t load the charts" error={error} onRetry={refetch} />;
  }
  if (!analytics) return <ScreenSkeleton />;
  const games = analytics.playedGames;
  if (games.length === 0) {
    return (
      <ScreenBody onRefresh={refetch}>
        <EmptyState
          sport={group.sport}
          title="No games played yet"
          message="After the first game, see who turns up and how much has been collected."
        />
      </ScreenBody>
    );
  }

  return (
    <ScreenBody onRefresh={refetch}>
      <AttendanceCard games={games} />
      <CollectionCard
        games={games}
        onReview={(gameId) => navigation.navigate('Payments', { gameId })}
      />
      <RegularsCard
        games={games}
        getPlayer={getPlayer}
        onPress={() => navigation.navigate('Regulars', params)}
      />
    </ScreenBody>
  );
}
