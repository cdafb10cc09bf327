import { getServePlayerIds, isRacketSport } from '@toli/domain';
import { useState } from 'react';
import { BottomSheet, Button, useSheet } from '../../../components';
import { ServeFields } from './ServeFields';

export function ServeSheet({ session: { match, state, roster, recordEvents } }) {
  const { closeSheet } = useSheet();
  const [serve, setServe] = useState({
    team: state.serve.team,
    ...(isRacketSport(state.sport) && getServePlayerIds(state)),
  });

  function saveServe() {
    closeSheet();
    recordEvents([{ type: 'serve_changed', payload: serve }]);
  }

  return (
    <BottomSheet
      title="Who serves next?"
      caption="The score stays as it is"
      footer={<Button label="Save server" onPress={saveServe} />}
    >
      <ServeFields
        sport={state.sport}
        lineup={match}
        sides={state.players}
        roster={roster}
        value={serve}
        onChange={setServe}
      />
    </BottomSheet>
  );
}
