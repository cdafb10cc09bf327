import { CreateGroupScreen } from './screens/CreateGroupScreen';
import { GroupDetailScreen } from './screens/GroupDetailScreen';

export const GROUP_SCREENS = [
  { name: 'CreateGroup', component: CreateGroupScreen, path: 'groups/new', isModal: true },
  { name: 'GroupDetail', component: GroupDetailScreen, path: 'groups/:groupId' },
];
