import { Column, ListCard, Text } from '../../../components';
import { GroupRow } from '../../groups/components/GroupRow';

/** The groups that block the deletion of their owner's account. */
export function OwnedGroupList({ groups, onOpenGroup }) {
  return (
    <>
      <Column gap="sm">
        <Text role="heading" variant="heading">
          First, hand over {groups.length === 1 ? 'your group' : 'your groups'}
        </Text>
        <Text color="textSubtle">
          A group needs an owner. Transfer it or delete it in its settings, then come back.
        </Text>
      </Column>
      <ListCard>
        {groups.map((group) => (
          <GroupRow
            key={group.id}
            group={group}
            minHeight={64}
            onPress={() => onOpenGroup(group.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
