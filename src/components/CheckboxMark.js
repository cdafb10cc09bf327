import { Icon } from './Icon';

/** The mark of a control whose role is `checkbox`. */
export function CheckboxMark({ isChecked }) {
  if (isChecked) return <Icon name="checkbox-marked" size={24} color="success" />;
  return <Icon name="checkbox-blank-outline" size={24} color="textSubtle" />;
}
