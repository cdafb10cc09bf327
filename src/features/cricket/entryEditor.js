import { buildEntryRemoval } from '@toli/domain';
import { ConfirmSheet } from '../../components';
import { EditDeliverySheet } from './components/sheets/EditDeliverySheet';

function RemoveEntrySheet({ session, entry }) {
  return (
    <ConfirmSheet
      title={
        entry.type === 'penalty_awarded' ? 'Remove these penalty runs?' : 'Remove this retirement?'
      }
      message="The scorecard and the result follow. Later balls stay as they are."
      confirmLabel="Remove"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={() => session.recordEvents([buildEntryRemoval(session.events, entry)])}
    />
  );
}

/** Returns a function that opens the editor of an over's entry, or undefined for a viewer. */
export function getEntryEditor(session) {
  function editEntry(entry) {
    session.openSheet(entry.type === 'delivery' ? EditDeliverySheet : RemoveEntrySheet, { entry });
  }

  return session.canCorrect ? editEntry : undefined;
}
