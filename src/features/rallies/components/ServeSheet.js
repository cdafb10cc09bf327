import { getServePlayerIds, isRacketSport } from '@toli/domain';
import { useState } from 'react';
import { RecordEventSheet } from '../../matches/components/RecordEventSheet';
import { ServeFields } from './ServeFields';

export function ServeSheet({ session }) {
  const { match, state, roster } = session;
  const [serve, setServe] = useState({
    team: state.serve.team,
    ...(isRacketSport(state.sport) && getServePlayerIds(state)),
  });

  return (
    <RecordEventSheet
      session={session}
      event={{ type: 'serve_changed', payload: serve }}
      title="Who serves next?"
      caption="The score stays as it is"
      submitLabel="Save server"
    >
      <ServeFields
        sport={state.sport}
        lineup={match}
        sides={state.players}
        roster={roster}
        value={serve}
        onChange={setServe}
      />
    </RecordEventSheet>
  );
}
