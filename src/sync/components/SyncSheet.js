import { formatCount } from '@toli/domain';
import { useDispatch, useSelector } from 'react-redux';
import { BottomSheet, Button, IconTile, ListCard, Row, Text, useSheet } from '../../components';
import { formatTime } from '../../utils/dates';
import { selectFailedWrites, selectPendingWrites } from '../queueSlice';
import { syncRequested } from '../syncStatusSlice';
import { selectSyncSummary } from '../syncSummary';
import { groupIntoBatches } from '../writeBatches';
import { WriteRow } from './WriteRow';

function Explanation({ summary: { state, pendingCount } }) {
  if (state === 'unsaved') {
    return (
      <Text color="textSubtle">
        These changes aren’t saved on this phone. Keep Toli open until they’re sent, or free some
        space.
      </Text>
    );
  }
  if (state === 'refused') {
    return <Text color="textSubtle">They stay on this phone until you retry or discard them.</Text>;
  }
  if (pendingCount === 0) {
    return (
      <Text color="textSubtle">
        Nothing is waiting. With no signal, changes are saved on this phone and go out later.
      </Text>
    );
  }
  return (
    <Text color="textSubtle">
      <Text color="textDefault" weight={600}>
        {formatCount(pendingCount, 'change')}
      </Text>{' '}
      {pendingCount === 1
        ? 'is saved on this phone. It goes out'
        : 'are saved on this phone. They go out in order'}{' '}
      once you’re back online.
    </Text>
  );
}

export function SyncSheet({ closeLabel }) {
  const dispatch = useDispatch();
  const { closeSheet } = useSheet();
  const summary = useSelector(selectSyncSummary);
  const batches = [
    ...groupIntoBatches(useSelector(selectFailedWrites)),
    ...groupIntoBatches(useSelector(selectPendingWrites)),
  ];

  function handleDiscarded() {
    if (batches.length === 1) closeSheet();
  }

  return (
    <BottomSheet
      leading={<IconTile icon={summary.icon} tone={summary.tone} />}
      title={summary.title}
      caption={summary.offlineSince && `Offline since ${formatTime(summary.offlineSince)}`}
      footer={
        <Row>
          {summary.pendingCount > 0 && (
            <Button
              label="Try now"
              icon="refresh"
              variant="secondary"
              onPress={() => dispatch(syncRequested())}
            />
          )}
          <Button label={closeLabel} isFlexible onPress={closeSheet} />
        </Row>
      }
    >
      <Explanation summary={summary} />
      {batches.length > 0 && (
        <ListCard>
          {batches.map((batch) => (
            <WriteRow key={batch[0].id} batch={batch} onDiscarded={handleDiscarded} />
          ))}
        </ListCard>
      )}
    </BottomSheet>
  );
}
