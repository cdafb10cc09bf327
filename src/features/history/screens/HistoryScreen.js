import { useState } from 'react';
import { Screen, TabHeader } from '../../../components';
import { AdBanner } from '../../ads/components/AdBanner';
import { useUserGroups } from '../../groups/useGroup';
import { useGetHomeQuery } from '../../home/homeApi';
import { EmptyHistory } from '../components/EmptyHistory';
import { GroupFilter } from '../components/GroupFilter';
import { HistoryList } from '../components/HistoryList';
import { SportFilter } from '../components/SportFilter';

export function HistoryScreen({ navigation }) {
  const groups = useUserGroups();
  // Loads the groups for the filters when a link opens this tab before Home.
  useGetHomeQuery(undefined, { skip: groups.length > 0 });
  const [sport, setSport] = useState();
  const [groupId, setGroupId] = useState();
  const group = groups.find(({ id }) => id === groupId);

  function clearFilters() {
    setSport(undefined);
    setGroupId(undefined);
  }

  return (
    <Screen
      header={
        <TabHeader title="History">
          {groups.length > 1 && (
            <GroupFilter groups={groups} selectedGroup={group} onChange={setGroupId} />
          )}
        </TabHeader>
      }
    >
      <AdBanner />
      {groups.length > 0 && <SportFilter groups={groups} value={sport} onChange={setSport} />}
      <HistoryList
        // A new filter starts at the top of its list.
        key={`${sport} ${group?.id}`}
        filters={{ sport, groupId: group?.id }}
        emptyState={
          <EmptyHistory
            sport={sport}
            group={group}
            onClearFilters={clearFilters}
            onOpenGroups={() => navigation.navigate('Groups')}
          />
        }
      />
    </Screen>
  );
}
