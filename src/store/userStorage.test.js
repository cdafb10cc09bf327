import { buildGame } from '../../test/factories/games';
import { buildGroup } from '../../test/factories/groups';
import { buildUser } from '../../test/factories/users';
import { buildErrorReply } from '../../test/fakeApi';
import { enqueueGuests, GUEST_ROUTE, listQueuedNames } from '../../test/guestWrites';
import { startSession } from '../../test/startSession';
import { sessionEnded } from '../features/auth/authSlice';
import { documentsReceived } from '../sync/documentsSlice';
import { selectSyncSummary } from '../sync/syncSummary';

const rejectOperation = () => Promise.reject(new Error('storage is unavailable'));

/** Returns the storage of a stopped session that has one cached group and two unsent writes. */
async function createStoredSession(routes) {
  const { storage, store, stopSync } = await startSession({ routes });
  store.dispatch(documentsReceived({ group: buildGroup() }));
  await enqueueGuests(store, ['Joel', 'Manish']);
  stopSync();
  return storage;
}

test('the queue is restored in order after a restart', async () => {
  const { store } = await startSession({ storage: await createStoredSession() });

  expect(listQueuedNames(store)).toEqual(['Joel', 'Manish']);
});

test('documents are restored after a restart', async () => {
  const { store } = await startSession({ storage: await createStoredSession() });

  expect(store.getState().documents.group).toEqual({ 'group-1': buildGroup() });
});

test('the queue is restored when the cache is unreadable', async () => {
  const storage = await createStoredSession();
  storage.entries.set('user:user-rohan:group:group-1', '{"truncated');

  const { store } = await startSession({ storage });

  expect(listQueuedNames(store)).toEqual(['Joel', 'Manish']);
});

test('a failed read of the queue leaves storage unchanged', async () => {
  const storage = await createStoredSession();
  const expectedEntries = new Map(storage.entries);

  await expect(startSession({ storage: { ...storage, getItem: rejectOperation } })).rejects.toThrow(
    'storage is unavailable',
  );

  expect(storage.entries).toEqual(expectedEntries);
});

test('the queue is restored at the next sign-in after status 401', async () => {
  const storage = await createStoredSession({
    [GUEST_ROUTE]: buildErrorReply(401, 'unauthenticated'),
  });

  const { store } = await startSession({ storage });

  expect(store.getState().queue).toMatchObject([{ error: null }, { error: null }]);
});

test('another user does not receive the queue', async () => {
  const storage = await createStoredSession();

  const { store } = await startSession({ storage, user: buildUser({ id: 'user-arjun' }) });

  expect(listQueuedNames(store)).toEqual([]);
});

test('a session that ends with shouldClearData deletes its rows', async () => {
  const { storage, store } = await startSession({ storage: await createStoredSession() });

  store.dispatch(sessionEnded({ shouldClearData: true }));
  await jest.advanceTimersByTimeAsync(0);

  expect([...storage.entries.keys()]).toEqual([]);
});

test('at most 300 games are restored', async () => {
  const { storage, store } = await startSession();
  const games = Array.from({ length: 310 }, (_, index) => buildGame({ id: `game-${index}` }));
  store.dispatch(documentsReceived({ games }));
  await jest.advanceTimersByTimeAsync(0);

  const restarted = await startSession({ storage });

  expect(Object.keys(restarted.store.getState().documents.game)).toHaveLength(300);
});

test('a failed save of a pending write is reported', async () => {
  const { storage, store } = await startSession();
  storage.setMany = rejectOperation;

  await enqueueGuests(store, ['Joel']);

  expect(selectSyncSummary(store.getState()).state).toBe('unsaved');
});
