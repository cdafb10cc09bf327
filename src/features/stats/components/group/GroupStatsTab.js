import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { IconTile, ListCard, ListRow } from '../../../../components';
import { spacing } from '../../../../theme';
import { useGroup } from '../../../groups/useGroup';
import { useHasAnalytics } from '../../useHasAnalytics';
import { FeatureGate } from '../FeatureGate';
import { Leaderboard } from './Leaderboard';

function DashboardLink({ groupId }) {
  const navigation = useNavigation();
  return (
    <ListCard style={styles.dashboardLink}>
      <ListRow
        leading={<IconTile icon="chart-bar" />}
        title="Club dashboard"
        caption="Attendance, collection and regulars"
        hasChevron
        onPress={() => navigation.navigate('Dashboard', { groupId })}
      />
    </ListCard>
  );
}

/** The body of a group's Stats tab. */
export function GroupStatsTab({ groupId }) {
  const group = useGroup(groupId);
  const hasAnalytics = useHasAnalytics(group);
  return (
    <FeatureGate featureName="hasGroupStats" group={group}>
      <Leaderboard group={group}>{hasAnalytics && <DashboardLink groupId={groupId} />}</Leaderboard>
    </FeatureGate>
  );
}

const styles = StyleSheet.create({ dashboardLink: { marginVertical: spacing.xs } });
