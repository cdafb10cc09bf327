import { ListCard, ListRow, Switch } from '../../../components';

export function EndedEarlyField({ value, onChange }) {
  return (
    <ListCard>
      <ListRow
        icon="timer-sand-complete"
        title="Ended early"
        caption="Time ran out, so the leader wins"
        control={<Switch label="Ended early" value={value} onChange={onChange} />}
      />
    </ListCard>
  );
}
