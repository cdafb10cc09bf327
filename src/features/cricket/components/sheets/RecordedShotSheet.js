import { formatShotName, isBoundaryShot } from '@toli/domain';
import { useDispatch } from 'react-redux';
import { Button, Row, useSheet } from '../../../../components';
import { shotPromptChanged } from '../../../../store/settingsSlice';
import { ShotSheet } from './ShotSheet';

/** Adds a direction to the delivery `event`, which is already in the log. */
export function RecordedShotSheet({ session, event: { id, payload: delivery } }) {
  const dispatch = useDispatch();
  const { closeSheet } = useSheet();
  const { shortName } = session.roster.getPlayer(delivery.batterId);
  const shotName = isBoundaryShot(delivery) ? formatShotName(delivery).toLowerCase() : 'shot';

  function disablePrompt() {
    dispatch(shotPromptChanged('never'));
    closeSheet();
  }

  return (
    <ShotSheet
      delivery={delivery}
      caption={`${shortName}’s ${shotName} is already counted`}
      footer={
        <Row>
          <Button label="Stop asking" variant="text" isFlexible onPress={disablePrompt} />
          <Button label="Skip this ball" variant="secondary" isFlexible onPress={closeSheet} />
        </Row>
      }
      onSelect={(angleDeg) => session.amendEvent(id, { ...delivery, angleDeg })}
    />
  );
}
