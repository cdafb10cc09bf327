import { NotificationsScreen } from './screens/NotificationsScreen';

export const NOTIFICATION_SCREENS = [
  { name: 'Notifications', component: NotificationsScreen, path: 'notifications' },
];
