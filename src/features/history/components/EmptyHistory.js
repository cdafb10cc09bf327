import { SPORT_NAMES } from '@toli/domain';
import { Button, EmptyState } from '../../../components';

/** `sport` and `group` are the filters in use, if any. */
export function EmptyHistory({ sport, group, onClearFilters, onOpenGroups }) {
  if (!sport && !group) {
    return (
      <EmptyState
        sport="cricket"
        title="No matches yet"
        message="Score a match or enter a result in any of your groups, and it stays here for good."
      >
        <Button label="Go to your groups" variant="secondary" onPress={onOpenGroups} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      sport={sport ?? group.sport}
      title={`No ${sport ? SPORT_NAMES[sport].toLowerCase() : 'matches'} yet`}
      message={`Matches show up here once they’re scored in ${group?.name ?? 'one of your groups'}.`}
    >
      <Button label="Show all matches" variant="secondary" onPress={onClearFilters} />
    </EmptyState>
  );
}
