import { useNavigation } from '@react-navigation/native';
import { IconTile, ListRow } from '../../../components';
import { useRoster } from '../../groups/useRoster';

/** A series whose next game the owner's plan refused. For the owner, the row opens Plans. */
export function PausedSeriesRow({ groupId }) {
  const navigation = useNavigation();
  const { isOwner } = useRoster(groupId);
  return (
    <ListRow
      leading={<IconTile icon="pause" tone="warning" />}
      title="The weekly game is paused"
      caption={`It resumes once ${isOwner ? 'your' : 'the owner’s'} plan has room.`}
      minHeight={68}
      hasChevron={isOwner}
      onPress={isOwner ? () => navigation.navigate('Plans') : undefined}
    />
  );
}
