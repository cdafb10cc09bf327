import { selectGroupsById } from '../src/sync/documentSelectors';
import { enqueueWrite } from '../src/sync/enqueueWrite';

/** The sync and storage tests use `addGuest` as their example of a write. */
export const GUEST_ROUTE = 'POST /groups/group-1/guests';

/** Enqueues a guest for each of `guestNames`, and lets the first attempt and the save finish. */
export async function enqueueGuests(store, guestNames) {
  for (const guestName of guestNames) {
    store.dispatch(
      enqueueWrite('addGuest', {
        groupId: 'group-1',
        membershipId: guestName.toLowerCase(),
        guestName,
      }),
    );
  }
  await jest.advanceTimersByTimeAsync(0);
}

export function listQueuedNames(store) {
  return store.getState().queue.map((write) => write.payload.guestName);
}

export function listRosterNames(store) {
  return selectGroupsById(store.getState())['group-1'].memberships.map(({ name }) => name);
}
