import { Icon } from './Icon';

/** The mark of a row whose role is `radio`. */
export function RadioMark({ isSelected }) {
  if (isSelected) return <Icon name="check-circle" size={22} color="accentText" />;
  return <Icon name="circle-outline" size={22} color="textSubtle" />;
}
