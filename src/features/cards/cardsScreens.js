import { MatchCardScreen } from './screens/MatchCardScreen';

export const CARD_SCREENS = [
  {
    name: 'MatchCard',
    component: MatchCardScreen,
    path: 'games/:gameId/matches/:matchId/card',
    isModal: true,
  },
];
