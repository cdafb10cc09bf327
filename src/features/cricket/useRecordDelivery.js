import { proposeDelivery } from '@toli/domain';
import { useSelector } from 'react-redux';
import { selectShotPrompt } from '../../store/settingsSlice';
import { RecordedShotSheet } from './components/sheets/RecordedShotSheet';
import { SHOT_PROMPTS } from './components/sheets/ShotPromptSheet';

/** Returns a function that records the next delivery, and then asks for its direction if enabled. */
export function useRecordDelivery(session) {
  const shotPrompt = SHOT_PROMPTS[useSelector(selectShotPrompt)];

  return function recordDelivery(changes) {
    const payload = proposeDelivery(session.state, changes);
    const [event] = session.recordEvents([{ type: 'delivery', payload }]).events;
    if (event && shotPrompt.appliesTo(payload)) {
      session.openSheet(RecordedShotSheet, { event });
    }
  };
}
