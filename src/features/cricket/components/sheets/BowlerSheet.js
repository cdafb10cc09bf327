import { BottomSheet, useSheet } from '../../../../components';
import { BowlerList } from '../scorer/BowlerList';

export function BowlerSheet({ session }) {
  const { closeSheet } = useSheet();

  function handleSelect(bowlerId) {
    session.recordEvents([{ type: 'bowler_changed', payload: { bowlerId } }]);
    closeSheet();
  }

  return (
    <BottomSheet title="Who takes this over?" caption="Balls already bowled stay with their bowler">
      <BowlerList
        state={session.state}
        getPlayer={session.roster.getPlayer}
        onSelect={handleSelect}
      />
    </BottomSheet>
  );
}
