import { useServices } from '../../../services/ServicesContext';
import { useEnqueueWrite } from '../../../sync/enqueueWrite';
import { GuestNameSheet } from './GuestNameSheet';

/** The optional `onAdded` receives the new guest's membership id. */
export function AddGuestSheet({ groupId, onAdded }) {
  const { generateId } = useServices();
  const enqueueWrite = useEnqueueWrite();

  function handleSubmit({ guestName }) {
    const membershipId = generateId();
    enqueueWrite('addGuest', {
      groupId,
      membershipId,
      guestName,
      joinedAt: new Date().toISOString(),
    });
    onAdded?.(membershipId);
  }

  return (
    <GuestNameSheet
      title="Add a guest"
      caption="For a regular who isn’t on Toli yet"
      submitLabel="Add to the group"
      onSubmit={handleSubmit}
    />
  );
}
