import { formatCount, listActiveMemberships } from '@toli/domain';
import { Column, IconTile, ListCard, ListRow, Text } from '../../../components';
import { sportIcons } from '../../../theme';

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
          <ListRow
            key={group.id}
            leading={<IconTile icon={sportIcons[group.sport]} />}
            title={group.name}
            caption={formatCount(listActiveMemberships(group).length, 'player')}
            hasChevron
            minHeight={64}
            onPress={() => onOpenGroup(group.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
