import { DEFAULT_ANALYTICS_GAME_COUNT, findPeriodUpgrade, getLongestPeriod } from '@toli/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, SegmentedControl, TabHeader } from '../../../components';
import { spacing } from '../../../theme';
import { AdBanner } from '../../ads/components/AdBanner';
import { usePlan } from '../../plans/usePlan';
import { ClubDashboard } from '../components/club/ClubDashboard';
import { GameCountChip } from '../components/club/GameCountChip';
import { FeatureGate } from '../components/FeatureGate';
import { Leaderboard } from '../components/group/Leaderboard';
import { GroupSection } from '../components/GroupSection';
import { PeriodChip } from '../components/personal/PeriodChip';
import { PersonalStats } from '../components/personal/PersonalStats';

const SECTIONS = [
  { value: 'personal', label: 'You' },
  { value: 'group', label: 'Group' },
  { value: 'club', label: 'Club' },
];

export function StatsScreen() {
  const { plan, limits } = usePlan();
  const [section, setSection] = useState('personal');
  const [selectedPeriod, setSelectedPeriod] = useState('all_time');
  const [gameCount, setGameCount] = useState(DEFAULT_ANALYTICS_GAME_COUNT);
  const [groupId, setGroupId] = useState();
  const period = findPeriodUpgrade(plan, selectedPeriod) ? getLongestPeriod(plan) : selectedPeriod;

  return (
    <Screen
      header={
        <TabHeader title="Stats">
          {section === 'personal' && (
            <PeriodChip plan={plan} value={period} onChange={setSelectedPeriod} />
          )}
          {section === 'club' && limits.hasAnalytics && (
            <GameCountChip value={gameCount} onChange={setGameCount} />
          )}
        </TabHeader>
      }
    >
      <AdBanner />
      <SegmentedControl
        label="Whose stats"
        options={SECTIONS}
        value={section}
        style={styles.sections}
        onChange={setSection}
      />
      {section === 'personal' && <PersonalStats period={period} />}
      {section === 'group' && (
        <FeatureGate featureName="hasGroupStats">
          <GroupSection
            groupId={groupId}
            renderContent={(group) => <Leaderboard key={group.id} group={group} />}
            onGroupChange={setGroupId}
          />
        </FeatureGate>
      )}
      {section === 'club' && (
        <FeatureGate featureName="hasAnalytics">
          <GroupSection
            groupId={groupId}
            renderContent={(group) => <ClubDashboard group={group} gameCount={gameCount} />}
            onGroupChange={setGroupId}
          />
        </FeatureGate>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: spacing.lg, marginVertical: spacing.xxs },
});
