import { DashboardScreen } from './screens/DashboardScreen';
import { RegularsScreen } from './screens/RegularsScreen';

export const STATS_SCREENS = [
  { name: 'Dashboard', component: DashboardScreen, path: 'groups/:groupId/dashboard' },
  { name: 'Regulars', component: RegularsScreen, path: 'groups/:groupId/regulars' },
];
