import {
  editBatters,
  getCurrentInnings,
  listAvailableBatterIds,
  listCreaseIds,
  proposeBatters,
} from '@toli/domain';
import { useState } from 'react';
import { RecordEventSheet } from '../../../matches/components/RecordEventSheet';
import { PlayerFields } from '../PlayerFields';

export function BattersSheet({ session }) {
  const { state } = session;
  const [batters, setBatters] = useState(() => proposeBatters(state));
  const innings = getCurrentInnings(state);

  return (
    <RecordEventSheet
      session={session}
      event={{ type: 'batters_changed', payload: batters }}
      title="Who’s batting?"
      caption="Anyone you replace can come back in later"
      submitLabel="Save batters"
    >
      <PlayerFields
        session={session}
        team={innings.team}
        batterIds={[...listCreaseIds(innings), ...listAvailableBatterIds(state)]}
        payload={batters}
        onChange={(changes) => setBatters(editBatters(batters, changes))}
      />
    </RecordEventSheet>
  );
}
