import { Screen, TabHeader } from '../../../components';

export function HistoryScreen() {
  return <Screen header={<TabHeader title="History" />} />;
}
