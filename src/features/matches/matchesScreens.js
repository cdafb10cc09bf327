import { MatchScreen } from './screens/MatchScreen';
import { NewMatchScreen } from './screens/NewMatchScreen';

export const MATCH_SCREENS = [
  { name: 'NewMatch', component: NewMatchScreen, path: 'games/:gameId/new-match' },
  { name: 'Scorer', component: MatchScreen, path: 'games/:gameId/matches/:matchId/live' },
  { name: 'Scorecard', component: MatchScreen, path: 'games/:gameId/matches/:matchId' },
];
