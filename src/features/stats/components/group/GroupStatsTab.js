import { useGroup } from '../../../groups/useGroup';
import { FeatureGate } from '../FeatureGate';
import { Leaderboard } from './Leaderboard';

/** The body of a group's Stats tab. */
export function GroupStatsTab({ groupId }) {
  const group = useGroup(groupId);
  return (
    <FeatureGate featureName="hasGroupStats" group={group}>
      <Leaderboard group={group} />
    </FeatureGate>
  );
}
