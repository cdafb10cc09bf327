import { searchMemberships } from '@toli/domain';
import { useState } from 'react';
import { AppBar, Screen } from '../../../components';
import { GroupPendingScreen } from '../../groups/components/GroupPendingScreen';
import { useGroupQuery } from '../../groups/useGroup';
import { useRoster } from '../../groups/useRoster';
import { NoSearchResults, PlayerSearchField } from '../components/PlayerSearch';
import { RosterList } from '../components/RosterList';
import { formatRosterSize } from '../rosterItems';

export function RosterScreen({ route }) {
  const { groupId } = route.params;
  const query = useGroupQuery(groupId);
  const { players } = useRoster(groupId);
  const [searchText, setSearchText] = useState('');

  if (!query.group) return <GroupPendingScreen query={query} />;

  return (
    <Screen header={<AppBar title={query.group.name} subtitle={formatRosterSize(players)} />}>
      <PlayerSearchField value={searchText} onChange={setSearchText} />
      <RosterList
        group={query.group}
        players={searchMemberships(players, searchText)}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={NoSearchResults}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
