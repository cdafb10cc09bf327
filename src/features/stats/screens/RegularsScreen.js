import { formatCount, rankAttendees } from '@toli/domain';
import { AppBar, PendingScreen, Screen } from '../../../components';
import { useRefetchOnChange } from '../../../sync/useRefetchOnChange';
import { useGroupQuery } from '../../groups/useGroup';
import { useRoster } from '../../groups/useRoster';
import { RankingList } from '../components/RankingList';
import { useGetGroupAnalyticsQuery } from '../statsApi';

export function RegularsScreen({ route }) {
  const { groupId, gameCount } = route.params;
  const query = useGetGroupAnalyticsQuery({ groupId, gameCount });
  useRefetchOnChange(query, ['game']);
  useGroupQuery(groupId);
  const { getPlayer } = useRoster(groupId);

  if (!query.data) {
    return <PendingScreen title="Regulars" errorTitle="Couldn’t load attendance" query={query} />;
  }
  const { playedGames } = query.data;
  const subtitle = `Attendance in the last ${formatCount(playedGames.length, 'game')}`;

  return (
    <Screen header={<AppBar title="Regulars" subtitle={subtitle} />}>
      <RankingList entries={rankAttendees(playedGames)} getPlayer={getPlayer} />
    </Screen>
  );
}
