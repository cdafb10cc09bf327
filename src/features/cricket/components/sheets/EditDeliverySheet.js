import {
  buildDeliveryCorrection,
  buildEntryRemoval,
  editDelivery,
  findDeliveryEditViolation,
  getFieldRegion,
  listPossibleDismissals,
} from '@toli/domain';
import { useState } from 'react';
import {
  BottomSheet,
  Button,
  ConfirmSheet,
  FieldError,
  ListCard,
  ListRow,
  Row,
  SwitchRow,
  Text,
  useSheet,
} from '../../../../components';
import { BallChip } from '../BallChip';
import { PlayerFields } from '../PlayerFields';
import { DismissalFields } from './DismissalFields';
import { RunFields } from './RunFields';
import { ShotSheet } from './ShotSheet';

function ShotRow({ delivery, onChange }) {
  const { pushSheet } = useSheet();
  const region = delivery.angleDeg === undefined ? 'Add' : getFieldRegion(delivery.angleDeg);
  return (
    <ListRow
      title="Where it went"
      trailing={<Text color="textSubtle">{region}</Text>}
      hasChevron
      onPress={() =>
        pushSheet(<ShotSheet delivery={delivery} onSelect={(angleDeg) => onChange({ angleDeg })} />)
      }
    />
  );
}

/** Amends or voids the delivery in the over entry `entry`. */
export function EditDeliverySheet({ session, entry }) {
  const { pushSheet, closeSheet } = useSheet();
  const [delivery, setDelivery] = useState(entry.payload);
  const ballName = `ball ${delivery.over}.${delivery.ball}`;
  const wicketTypes = listPossibleDismissals(delivery, entry.isFreeHit);
  const violation = findDeliveryEditViolation(session.state, entry, delivery);

  function handleChange(changes) {
    setDelivery(editDelivery(delivery, changes));
  }

  function handleSave() {
    session.recordEvents(buildDeliveryCorrection(session.events, entry, delivery));
    closeSheet();
  }

  function handleRemove() {
    pushSheet(
      <ConfirmSheet
        title={`Remove ${ballName}?`}
        message="Its runs and any wicket come off the score. Later balls stay as they are."
        confirmLabel="Remove ball"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={() => session.recordEvents([buildEntryRemoval(session.events, entry)])}
      />,
    );
  }

  return (
    <BottomSheet
      leading={<BallChip delivery={delivery} size={40} />}
      title={`Edit ${ballName}`}
      caption="The scorecard and the result follow"
      footer={
        <>
          <FieldError message={violation} />
          <Row>
            <Button label="Remove" icon="delete-outline" variant="danger" onPress={handleRemove} />
            <Button
              label="Save ball"
              isFlexible
              isDisabled={Boolean(violation)}
              onPress={handleSave}
            />
          </Row>
        </>
      }
    >
      <RunFields delivery={delivery} onChange={handleChange} />
      <ListCard>
        {delivery.runs > 0 && <ShotRow delivery={delivery} onChange={handleChange} />}
        <SwitchRow
          title="Wicket"
          value={Boolean(delivery.wicketType)}
          onChange={(isWicket) =>
            handleChange({ wicketType: isWicket ? wicketTypes[0] : undefined })
          }
        />
      </ListCard>
      {Boolean(delivery.wicketType) && (
        <DismissalFields
          session={session}
          delivery={delivery}
          wicketTypes={wicketTypes}
          onChange={handleChange}
        />
      )}
      <PlayerFields
        session={session}
        team={session.state.innings[delivery.innings - 1].team}
        payload={delivery}
        onChange={handleChange}
      />
    </BottomSheet>
  );
}
