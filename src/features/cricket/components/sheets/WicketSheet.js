import {
  applyMatchEvent,
  editDelivery,
  formatCount,
  getBatterFigures,
  getCompletedRuns,
  getCricketPhase,
  getCurrentInnings,
  getMinCompletedRuns,
  isRunningDismissal,
  listAvailableBatterIds,
  listPossibleDismissals,
  proposeBatters,
  proposeDelivery,
  reduceMatch,
} from '@toli/domain';
import { useState } from 'react';
import { BottomSheet, Button, SegmentedRow, useSheet } from '../../../../components';
import { useServices } from '../../../../services/ServicesContext';
import { updateById } from '../../../../utils/collections';
import { BallChip } from '../BallChip';
import { DismissalFields } from './DismissalFields';
import { NextBatterFields } from './NextBatterFields';

const COMPLETED_RUN_OPTIONS = [0, 1, 2, 3, 4].map((runs) => ({ value: runs, label: String(runs) }));

/** Returns the state with `payload` as a new delivery, or as the replacement of `entry`. */
function previewDelivery({ match, events, state }, entry, payload) {
  if (entry) return reduceMatch(match, updateById(events, entry.id, { payload }));
  return applyMatchEvent(state, { type: 'delivery', payload });
}

/** Returns who comes in: `selectedId` or the next in order. Undefined if nobody does. */
function findIncomingId(state, selectedId) {
  if (getCricketPhase(state) !== 'batter') return undefined;
  const availableIds = listAvailableBatterIds(state);
  return availableIds.includes(selectedId) ? selectedId : availableIds[0];
}

/** Records a wicket off the next delivery or, with `entry`, adds one to that extra. */
export function WicketSheet({ session, entry, onRetire }) {
  const { state, roster } = session;
  const { haptics } = useServices();
  const { closeSheet } = useSheet();
  const baseDelivery = entry?.payload ?? proposeDelivery(state);
  const { isFreeHit } = entry ?? getCurrentInnings(state);
  const wicketTypes = listPossibleDismissals(baseDelivery, isFreeHit);
  const [dismissal, setDismissal] = useState({ wicketType: wicketTypes[0] });
  const [completedRuns, setCompletedRuns] = useState(getCompletedRuns(baseDelivery));
  const [arrival, setArrival] = useState({});

  const isRunning = isRunningDismissal(dismissal.wicketType);
  const delivery = editDelivery(
    baseDelivery,
    isRunning ? { ...dismissal, completedRuns } : dismissal,
  );
  const nextState = previewDelivery(session, entry, delivery);
  const incomingId = findIncomingId(nextState, arrival.incomingId);
  const batters = proposeBatters(nextState, incomingId, isRunning ? arrival.strikerId : undefined);
  const { runs, ballCount } = getBatterFigures(getCurrentInnings(nextState), delivery.dismissedId);
  const getName = (id) => roster.getPlayer(id).shortName;

  function handleSubmit() {
    const wicketEvent = entry
      ? { type: 'amend', payload: { eventId: entry.id, replacement: delivery } }
      : { type: 'delivery', payload: delivery };
    const arrivalEvents = incomingId ? [{ type: 'batters_changed', payload: batters }] : [];
    session.recordEvents([wicketEvent, ...arrivalEvents]);
    haptics.triggerFeedback('notificationWarning');
    closeSheet();
  }

  return (
    <BottomSheet
      leading={<BallChip delivery={delivery} size={40} />}
      title={`How was ${getName(delivery.dismissedId)} out?`}
      caption={`${runs} off ${formatCount(ballCount, 'ball')} · ${getName(delivery.bowlerId)} bowling`}
      footer={
        <Button
          label={incomingId ? `Record wicket, ${getName(incomingId)} in` : 'Record wicket'}
          onPress={handleSubmit}
        />
      }
    >
      <DismissalFields
        session={session}
        delivery={delivery}
        wicketTypes={wicketTypes}
        onChange={(changes) => setDismissal({ ...dismissal, ...changes })}
        onRetire={onRetire}
      />
      {isRunning && (
        <SegmentedRow
          label="Runs taken"
          options={COMPLETED_RUN_OPTIONS.slice(getMinCompletedRuns(delivery))}
          value={completedRuns}
          onChange={setCompletedRuns}
        />
      )}
      {Boolean(incomingId) && (
        <NextBatterFields
          availableIds={listAvailableBatterIds(nextState)}
          incomingId={incomingId}
          batters={isRunning ? batters : undefined}
          getName={getName}
          onChange={(changes) => setArrival({ ...arrival, ...changes })}
        />
      )}
    </BottomSheet>
  );
}
