import { Screen, TabHeader } from '../../../components';

export function StatsScreen() {
  return <Screen header={<TabHeader title="Stats" />} />;
}
