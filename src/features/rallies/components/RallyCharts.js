import { getSetName, listPointTotals } from '@toli/domain';
import { useState } from 'react';
import { SegmentedControl } from '../../../components';
import { LeadChart } from './LeadChart';
import { PointsChart } from './PointsChart';

const MAX_NAMED_OPTION_COUNT = 4;

/** The charts of one set at a time. At least one set has a point that was scored live. */
export function RallyCharts({ session: { match, state } }) {
  const [selectedIndex, setSelectedIndex] = useState(null);
  const chartedSets = state.sets
    .map((set, setIndex) => ({ setIndex, totals: listPointTotals(state.sport, set) }))
    .filter((chartedSet) => chartedSet.totals.length > 0);
  const selectedSet =
    chartedSets.find(({ setIndex }) => setIndex === selectedIndex) ?? chartedSets.at(-1);
  const options = chartedSets.map(({ setIndex }) => ({
    value: setIndex,
    label:
      chartedSets.length > MAX_NAMED_OPTION_COUNT
        ? String(setIndex + 1)
        : getSetName(state, setIndex),
  }));

  return (
    <>
      {options.length > 1 && (
        <SegmentedControl
          label="Charts of"
          options={options}
          value={selectedSet.setIndex}
          onChange={setSelectedIndex}
        />
      )}
      <PointsChart match={match} totals={selectedSet.totals} />
      <LeadChart match={match} totals={selectedSet.totals} />
    </>
  );
}
