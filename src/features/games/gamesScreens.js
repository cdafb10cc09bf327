import { EditGameScreen } from './screens/EditGameScreen';
import { GameDetailScreen } from './screens/GameDetailScreen';
import { ScheduleGameScreen } from './screens/ScheduleGameScreen';
import { UpcomingGamesScreen } from './screens/UpcomingGamesScreen';

export const GAME_SCREENS = [
  { name: 'UpcomingGames', component: UpcomingGamesScreen, path: 'games' },
  { name: 'GameDetail', component: GameDetailScreen, path: 'games/:gameId' },
  { name: 'EditGame', component: EditGameScreen, path: 'games/:gameId/edit', isModal: true },
  {
    name: 'ScheduleGame',
    component: ScheduleGameScreen,
    path: 'groups/:groupId/schedule',
    isModal: true,
  },
];
