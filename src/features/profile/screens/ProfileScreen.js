import { Screen, TabHeader } from '../../../components';

export function ProfileScreen() {
  return <Screen header={<TabHeader title="Profile" />} />;
}
