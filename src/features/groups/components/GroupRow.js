import { IconTile, ListRow } from '../../../components';
import { sportIcons } from '../../../theme';
import { formatPlayerCount } from '../../members/rosterItems';

/** A ListRow that links to `group`. */
export function GroupRow({ group, ...rowProps }) {
  return (
    <ListRow
      leading={<IconTile icon={sportIcons[group.sport]} />}
      title={group.name}
      caption={formatPlayerCount(group)}
      hasChevron
      {...rowProps}
    />
  );
}
