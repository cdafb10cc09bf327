import {
  EXTRA_NAMES,
  getCompletedRuns,
  getMinCompletedRuns,
  isBoundaryShot,
  isWideOrNoBall,
} from '@toli/domain';
import { ListCard, SegmentedControl, StepperRow, SwitchRow } from '../../../../components';
import { OptionGrid } from '../OptionGrid';

const MAX_COMPLETED_RUNS = 8;
const EXTRA_OPTIONS = Object.entries({ none: 'Fair', ...EXTRA_NAMES }).map(([value, label]) => ({
  value,
  label,
}));

/** The values of `byeType` for editDelivery. */
export const NO_BALL_RUN_TYPES = [
  { value: 'none', label: 'Off the bat' },
  { value: 'bye', label: 'Byes' },
  { value: 'legbye', label: 'Leg byes' },
];

export function RunFields({ delivery, onChange }) {
  const completedRuns = getCompletedRuns(delivery);
  return (
    <>
      <OptionGrid
        label="Type of ball"
        options={EXTRA_OPTIONS}
        value={delivery.extraType}
        columnCount={EXTRA_OPTIONS.length}
        onChange={(extraType) => onChange({ extraType })}
      />
      <ListCard>
        <StepperRow
          title="Runs"
          caption={isWideOrNoBall(delivery) ? 'On top of the 1 extra' : undefined}
          value={completedRuns}
          min={getMinCompletedRuns(delivery)}
          max={MAX_COMPLETED_RUNS}
          onChange={(value) => onChange({ completedRuns: value })}
        />
        {isBoundaryShot({ runs: delivery.runs }) && (
          <SwitchRow
            title="Boundary"
            caption="Switch off if they ran them all"
            value={isBoundaryShot(delivery)}
            onChange={(isBoundary) => onChange({ isBoundary })}
          />
        )}
      </ListCard>
      {delivery.extraType === 'noball' && completedRuns > 0 && (
        <SegmentedControl
          label="How the runs came"
          options={NO_BALL_RUN_TYPES}
          value={delivery.byeType ?? 'none'}
          onChange={(byeType) => onChange({ byeType })}
        />
      )}
    </>
  );
}
