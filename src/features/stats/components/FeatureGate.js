import { useNavigation } from '@react-navigation/native';
import { findFeatureUpgrade, PLAN_NAMES } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Button, ListCard, ListRow, ScreenBody, ScreenFooter } from '../../../components';
import { spacing } from '../../../theme';
import { usePlan } from '../../plans/usePlan';
import { LockedHero } from './LockedHero';

const FEATURES = {
  hasGroupStats: {
    title: 'See who tops your group',
    icon: 'crown',
    barHeights: [56, 84, 40],
    rows: [
      { icon: 'podium', title: 'Leaderboards', caption: 'Runs, wickets, goals or points' },
      { icon: 'star-outline', title: 'Wins and awards', caption: 'For every member and guest' },
      { icon: 'history', title: 'All-time stats', caption: 'Matches you’ve already played count' },
    ],
  },
  hasAnalytics: {
    title: 'See how your club is doing',
    icon: 'trending-up',
    barHeights: [36, 54, 46, 68, 84],
    rows: [
      { icon: 'chart-bar', title: 'Attendance', caption: 'Turnout game by game' },
      { icon: 'wallet-outline', title: 'Collection', caption: 'Collected and pending, by month' },
      { icon: 'account-group-outline', title: 'Regulars', caption: 'Who turns up every week' },
    ],
  },
};

/** Renders `children` if the user's plan has `featureName`, and otherwise explains the feature. */
export function FeatureGate({ featureName, group, children }) {
  const navigation = useNavigation();
  const requiredPlan = findFeatureUpgrade(usePlan().plan, featureName, group);
  if (!requiredPlan) return children;

  const { rows, ...heroProps } = FEATURES[featureName];
  return (
    <>
      <ScreenBody style={styles.body}>
        <LockedHero planName={PLAN_NAMES[requiredPlan]} {...heroProps} />
        <ListCard>
          {rows.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </ListCard>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={`See the ${PLAN_NAMES[requiredPlan]} plan`}
          onPress={() => navigation.navigate('Plans', { plan: requiredPlan })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ body: { paddingTop: spacing.sm } });
