import { useNavigation, useRoute } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { AppBar, Screen, Tabs } from '../../../components';
import { AdBanner } from '../../ads/components/AdBanner';
import { ExampleFooter } from '../../example/components/ExampleFooter';
import { GroupGamesTab } from '../../games/components/GroupGamesTab';
import { MembersTab } from '../../members/components/MembersTab';
import { formatRosterSize } from '../../members/rosterItems';
import { PollsTab } from '../../polls/components/PollsTab';
import { GroupStatsTab } from '../../stats/components/group/GroupStatsTab';
import { GroupHero } from '../components/GroupHero';
import { GroupPendingScreen } from '../components/GroupPendingScreen';
import { GroupSettingsButton } from '../components/GroupSettingsButton';
import { useGroupQuery } from '../useGroup';
import { useRoster } from '../useRoster';

// On a shorter window, the hero would leave too little room for the list under it.
const MIN_HERO_WINDOW_HEIGHT = 700;

const TABS = [
  { value: 'games', label: 'Games', Content: GroupGamesTab, hasHero: true },
  { value: 'members', label: 'Members', Content: MembersTab },
  { value: 'polls', label: 'Polls', Content: PollsTab },
  { value: 'stats', label: 'Stats', Content: GroupStatsTab },
];

/** A group's screen. The route's `tab` parameter selects its tab. */
export function GroupDetail({ groupId }) {
  const navigation = useNavigation();
  const route = useRoute();
  const query = useGroupQuery(groupId);
  const { players, viewer } = useRoster(groupId);
  const { height } = useWindowDimensions();

  const { group } = query;
  if (!group) return <GroupPendingScreen query={query} />;

  const tab = TABS.find(({ value }) => value === route.params?.tab) ?? TABS[0];
  const hasHero = tab.hasHero && height >= MIN_HERO_WINDOW_HEIGHT;
  const titleProps = hasHero
    ? { title: group.isExample ? 'Example group' : undefined }
    : { title: group.name, subtitle: formatRosterSize(players) };

  return (
    <Screen
      header={<AppBar {...titleProps}>{viewer && <GroupSettingsButton group={group} />}</AppBar>}
    >
      {hasHero && <GroupHero group={group} />}
      <Tabs
        options={TABS}
        value={tab.value}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      {!group.isExample && <AdBanner />}
      <tab.Content groupId={groupId} />
      {group.isExample && <ExampleFooter />}
    </Screen>
  );
}

export function GroupDetailScreen({ route }) {
  return <GroupDetail groupId={route.params.groupId} />;
}
