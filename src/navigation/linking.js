import { STACK_SCREENS, TAB_SCREENS } from './screens';

function mapPathsByName(screens) {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

export const LINKING = {
  prefixes: ['toli://'],
  config: {
    // Puts the tabs under a linked screen, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: mapPathsByName(TAB_SCREENS) }, ...mapPathsByName(STACK_SCREENS) },
  },
};
