import { buildEntryRemoval } from '@toli/domain';
import { ConfirmSheet, useSheet } from '../../components';
import { EditDeliverySheet } from './components/sheets/EditDeliverySheet';

/** Returns a function that opens the editor of an over's entry, or undefined for a viewer. */
export function useEntryEditor(session) {
  const { openSheet } = useSheet();

  function editEntry(entry) {
    if (entry.type === 'delivery') {
      openSheet(<EditDeliverySheet session={session} entry={entry} />);
      return;
    }
    openSheet(
      <ConfirmSheet
        title={
          entry.type === 'penalty_awarded'
            ? 'Remove these penalty runs?'
            : 'Remove this retirement?'
        }
        message="The scorecard and the result follow. Later balls stay as they are."
        confirmLabel="Remove"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={() => session.recordEvents([buildEntryRemoval(session.events, entry)])}
      />,
    );
  }

  return session.canCorrect ? editEntry : undefined;
}
