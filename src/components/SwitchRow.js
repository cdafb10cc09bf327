import { ListRow } from './ListRow';
import { Switch } from './Switch';

/** A ListRow whose control is a Switch. `label` replaces `title` for screen readers. */
export function SwitchRow({ title, label = title, value, onChange, ...rowProps }) {
  return (
    <ListRow
      title={title}
      control={<Switch label={label} value={value} onChange={onChange} />}
      {...rowProps}
    />
  );
}
