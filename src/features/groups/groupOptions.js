import { sportIcons } from '../../theme';

/** Returns the `options` of an OptionSheet that selects the id of one of `groups`. */
export function buildGroupOptions(groups) {
  return groups.map(({ id, name, sport }) => ({ value: id, title: name, icon: sportIcons[sport] }));
}
