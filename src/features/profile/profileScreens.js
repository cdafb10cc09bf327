import { DeleteAccountScreen } from './screens/DeleteAccountScreen';

export const PROFILE_SCREENS = [
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'profile/delete' },
];
