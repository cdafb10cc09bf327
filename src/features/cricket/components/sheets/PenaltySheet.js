import { formatCount, getCurrentInnings, getTeamName } from '@toli/domain';
import { useState } from 'react';
import { Stepper } from '../../../../components';
import { RecordEventSheet } from '../../../matches/components/RecordEventSheet';

const STANDARD_PENALTY_RUNS = 5;

export function PenaltySheet({ session }) {
  const [runs, setRuns] = useState(STANDARD_PENALTY_RUNS);
  const teamName = getTeamName(session.match, getCurrentInnings(session.state).team);

  return (
    <RecordEventSheet
      session={session}
      event={{ type: 'penalty_awarded', payload: { runs } }}
      title="Penalty runs"
      caption={`They go to ${teamName} as extras`}
      submitLabel={`Add ${formatCount(runs, 'penalty run')}`}
    >
      <Stepper label="penalty runs" value={runs} min={1} max={20} onChange={setRuns} />
    </RecordEventSheet>
  );
}
