import { ConfirmSheet, useSheet } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useEnqueueWrite } from '../../sync/enqueueWrite';
import { useRoster } from '../groups/useRoster';

/** Returns `castVote(optionIndex)`, `confirmClose()` and `confirmDelete()` for `poll`. */
export function usePollActions(groupId, poll) {
  const { haptics } = useServices();
  const { openSheet } = useSheet();
  const { viewer } = useRoster(groupId);
  const enqueueWrite = useEnqueueWrite();
  const payload = { groupId, pollId: poll.id, question: poll.question };

  function castVote(optionIndex) {
    haptics.triggerFeedback('impactLight');
    enqueueWrite('castVote', {
      ...payload,
      vote: { userId: viewer.userId, optionIndex },
      optionLabel: poll.options[optionIndex],
    });
  }

  function confirmClose() {
    openSheet(
      <ConfirmSheet
        title="Close this poll?"
        message="Nobody can vote after this, and it can’t be reopened."
        confirmLabel="Close the poll"
        onConfirm={() =>
          enqueueWrite('closePoll', { ...payload, closesAt: new Date().toISOString() })
        }
      />,
    );
  }

  function confirmDelete() {
    openSheet(
      <ConfirmSheet
        title="Delete this poll?"
        message="The question and its votes go for everyone."
        confirmLabel="Delete the poll"
        isDestructive
        onConfirm={() => enqueueWrite('deletePoll', payload)}
      />,
    );
  }

  return { castVote, confirmClose, confirmDelete };
}
