import { ExampleGroupScreen } from './screens/ExampleGroupScreen';

export const EXAMPLE_SCREENS = [
  { name: 'ExampleGroup', component: ExampleGroupScreen, path: 'example' },
];
