import { ListCard, SwitchRow } from '../../../components';

export function EndedEarlyField({ value, onChange }) {
  return (
    <ListCard>
      <SwitchRow
        icon="timer-sand-complete"
        title="Ended early"
        caption="Time ran out, so the leader wins"
        value={value}
        onChange={onChange}
      />
    </ListCard>
  );
}
