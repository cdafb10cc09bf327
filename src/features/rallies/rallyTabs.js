import { listPointTotals } from '@toli/domain';
import { PointTimeline } from './components/PointTimeline';
import { RallyCharts } from './components/RallyCharts';

/** Returns the tabs that show individual points, or none if no point was scored live. */
export function listRallyTabs(session) {
  const { sport, sets } = session.state;
  if (sets.every((set) => listPointTotals(sport, set).length === 0)) return [];
  return [
    { label: 'Charts', content: <RallyCharts session={session} /> },
    { label: 'Point by point', content: <PointTimeline session={session} />, isScrollable: false },
  ];
}
