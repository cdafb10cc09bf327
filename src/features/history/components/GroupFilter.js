import { StyleSheet } from 'react-native';
import { Chip, OptionSheet, useSheet } from '../../../components';
import { buildGroupOptions } from '../../groups/groupOptions';

const ALL_GROUPS_OPTION = { value: undefined, title: 'All groups', icon: 'account-group-outline' };

/** `selectedGroup` is undefined for all groups. `onChange` receives a group id, or undefined. */
export function GroupFilter({ groups, selectedGroup, onChange }) {
  const { openSheet } = useSheet();

  function handlePress() {
    openSheet(
      <OptionSheet
        title="Show matches from"
        options={[ALL_GROUPS_OPTION, ...buildGroupOptions(groups)]}
        value={selectedGroup?.id}
        onSelect={onChange}
      />,
    );
  }

  const label = selectedGroup?.name ?? ALL_GROUPS_OPTION.title;
  return <Chip label={label} hasMenu style={styles.chip} onPress={handlePress} />;
}

const styles = StyleSheet.create({ chip: { maxWidth: '60%' } });
