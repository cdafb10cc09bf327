import { RegularsScreen } from './screens/RegularsScreen';

export const STATS_SCREENS = [
  { name: 'Regulars', component: RegularsScreen, path: 'groups/:groupId/regulars' },
];
