import { DuesScreen } from './screens/DuesScreen';
import { GameCostScreen } from './screens/GameCostScreen';
import { PaymentsScreen } from './screens/PaymentsScreen';

export const PAYMENT_SCREENS = [
  { name: 'Dues', component: DuesScreen, path: 'dues' },
  { name: 'GameCost', component: GameCostScreen, path: 'games/:gameId/cost', isModal: true },
  { name: 'Payments', component: PaymentsScreen, path: 'games/:gameId/payments' },
];
