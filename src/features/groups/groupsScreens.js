import { JoinGroupScreen } from '../invites/screens/JoinGroupScreen';
import { RosterScreen } from '../members/screens/RosterScreen';
import { CreateGroupScreen } from './screens/CreateGroupScreen';
import { EditGroupScreen } from './screens/EditGroupScreen';
import { GroupDetailScreen } from './screens/GroupDetailScreen';
import { ScanUpiScreen } from './screens/ScanUpiScreen';
import { TransferGroupScreen } from './screens/TransferGroupScreen';

export const GROUP_SCREENS = [
  { name: 'CreateGroup', component: CreateGroupScreen, path: 'groups/new', isModal: true },
  { name: 'GroupDetail', component: GroupDetailScreen, path: 'groups/:groupId' },
  { name: 'Roster', component: RosterScreen, path: 'groups/:groupId/players' },
  { name: 'EditGroup', component: EditGroupScreen, path: 'groups/:groupId/edit', isModal: true },
  {
    name: 'TransferGroup',
    component: TransferGroupScreen,
    path: 'groups/:groupId/transfer',
    isModal: true,
  },
  { name: 'JoinGroup', component: JoinGroupScreen, path: 'join/:code?', isModal: true },
  { name: 'ScanUpi', component: ScanUpiScreen, path: 'scan', isModal: true },
];
