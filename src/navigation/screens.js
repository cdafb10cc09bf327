import { CARD_SCREENS } from '../features/cards/cardsScreens';
import { EXAMPLE_SCREENS } from '../features/example/exampleScreens';
import { GAME_SCREENS } from '../features/games/gamesScreens';
import { GROUP_SCREENS } from '../features/groups/groupsScreens';
import { GroupsScreen } from '../features/groups/screens/GroupsScreen';
import { HistoryScreen } from '../features/history/screens/HistoryScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { MATCH_SCREENS } from '../features/matches/matchesScreens';
import { NOTIFICATION_SCREENS } from '../features/notifications/notificationsScreens';
import { PAYMENT_SCREENS } from '../features/payments/paymentsScreens';
import { PLAN_SCREENS } from '../features/plans/plansScreens';
import { POLL_SCREENS } from '../features/polls/pollsScreens';
import { PROFILE_SCREENS } from '../features/profile/profileScreens';
import { ProfileScreen } from '../features/profile/screens/ProfileScreen';
import { StatsScreen } from '../features/stats/screens/StatsScreen';
import { STATS_SCREENS } from '../features/stats/statsScreens';

export const TAB_SCREENS = [
  { name: 'Home', component: HomeScreen, path: '', icon: 'home-variant' },
  { name: 'Groups', component: GroupsScreen, path: 'groups', icon: 'account-group' },
  { name: 'History', component: HistoryScreen, path: 'history', icon: 'scoreboard' },
  { name: 'Stats', component: StatsScreen, path: 'stats', icon: 'chart-box' },
  { name: 'Profile', component: ProfileScreen, path: 'profile', icon: 'account-circle' },
];

/**
 * The screens pushed over the tabs: `{ name, component, path, isModal }`. `path` is the screen's
 * deep link after `toli://`. A screen with `isModal` enters from the bottom.
 */
export const STACK_SCREENS = [
  ...CARD_SCREENS,
  ...EXAMPLE_SCREENS,
  ...GAME_SCREENS,
  ...GROUP_SCREENS,
  ...MATCH_SCREENS,
  ...NOTIFICATION_SCREENS,
  ...PAYMENT_SCREENS,
  ...PLAN_SCREENS,
  ...POLL_SCREENS,
  ...PROFILE_SCREENS,
  ...STATS_SCREENS,
];
