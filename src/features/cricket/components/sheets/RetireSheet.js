import { getCurrentInnings, listCreaseIds } from '@toli/domain';
import { useState } from 'react';
import { SegmentedRow } from '../../../../components';
import { RecordEventSheet } from '../../../matches/components/RecordEventSheet';

const STATUS_OPTIONS = [
  { value: false, label: 'Not out' },
  { value: true, label: 'Out' },
];

export function RetireSheet({ session }) {
  const batters = listCreaseIds(getCurrentInnings(session.state)).map(session.roster.getPlayer);
  const [batterId, setBatterId] = useState(() => batters[0].id);
  const [isOut, setIsOut] = useState(false);

  return (
    <RecordEventSheet
      session={session}
      event={{ type: 'batter_retired', payload: { batterId, isOut } }}
      title="Who’s retiring?"
      caption={
        isOut
          ? 'It counts as a wicket, and uses no ball'
          : 'They can come back in on the same score'
      }
      submitLabel={`Retire ${session.roster.getPlayer(batterId).shortName}`}
    >
      <SegmentedRow
        label="Batter"
        options={batters.map((batter) => ({ value: batter.id, label: batter.shortName }))}
        value={batterId}
        onChange={setBatterId}
      />
      <SegmentedRow label="Retires" options={STATUS_OPTIONS} value={isOut} onChange={setIsOut} />
    </RecordEventSheet>
  );
}
