import { DEFAULT_ANALYTICS_GAME_COUNT } from '@toli/domain';
import { useState } from 'react';
import { AppBar, Screen } from '../../../components';
import { GroupPendingScreen } from '../../groups/components/GroupPendingScreen';
import { useGroupQuery } from '../../groups/useGroup';
import { ClubDashboard } from '../components/club/ClubDashboard';
import { GameCountChip } from '../components/club/GameCountChip';
import { FeatureGate } from '../components/FeatureGate';
import { useHasAnalytics } from '../useHasAnalytics';

export function DashboardScreen({ route }) {
  const query = useGroupQuery(route.params.groupId);
  const { group } = query;
  const hasAnalytics = useHasAnalytics(group);
  const [gameCount, setGameCount] = useState(DEFAULT_ANALYTICS_GAME_COUNT);

  if (!group) return <GroupPendingScreen query={query} />;

  return (
    <Screen
      header={
        <AppBar title="Club dashboard" subtitle={group.name}>
          {hasAnalytics && <GameCountChip value={gameCount} onChange={setGameCount} />}
        </AppBar>
      }
    >
      <FeatureGate featureName="hasAnalytics" group={group}>
        <ClubDashboard group={group} gameCount={gameCount} />
      </FeatureGate>
    </Screen>
  );
}
