import { NewPollScreen } from './screens/NewPollScreen';

export const POLL_SCREENS = [
  { name: 'NewPoll', component: NewPollScreen, path: 'groups/:groupId/polls/new', isModal: true },
];
