import { Screen, TabHeader } from '../../../components';

export function HomeScreen() {
  return <Screen header={<TabHeader title="Home" />} />;
}
