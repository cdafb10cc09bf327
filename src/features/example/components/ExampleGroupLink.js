import { useNavigation } from '@react-navigation/native';
import { IconTile, ListCard, ListRow } from '../../../components';

export function ExampleGroupLink() {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="eye-outline" />}
        title="View example group"
        caption="Sample scorecards, splits and polls"
        hasChevron
        minHeight={64}
        onPress={() => navigation.navigate('ExampleGroup')}
      />
    </ListCard>
  );
}
