import { buildGroup, buildMembership } from '../../test/factories/groups';
import { buildErrorReply } from '../../test/fakeApi';
import {
  enqueueGuests,
  GUEST_ROUTE,
  listQueuedNames,
  listRosterNames,
} from '../../test/guestWrites';
import { startSession } from '../../test/startSession';
import { documentsReceived } from './documentsSlice';
import { selectFailedWrites, selectPendingWrites } from './queueSlice';

const TEN_MINUTES_MS = 600_000;
const REFUSAL = buildErrorReply(403, 'captain_required');

function receiveRoster(store, names, version = 1) {
  const memberships = names.map((name) => buildMembership(name, 'guest'));
  store.dispatch(documentsReceived({ group: buildGroup({ version, memberships }) }));
}

describe('sending', () => {
  test('writes are sent in the order enqueued', async () => {
    const { api, store } = await startSession({ routes: { [GUEST_ROUTE]: {} } });

    await enqueueGuests(store, ['Joel', 'Manish']);

    expect(api.requests.map((request) => request.body.guestName)).toEqual(['Joel', 'Manish']);
  });

  test('one request is in flight at a time', async () => {
    const { api, store } = await startSession({
      routes: { [GUEST_ROUTE]: () => new Promise(() => {}) },
    });

    await enqueueGuests(store, ['Joel', 'Manish']);

    expect(api.requests).toHaveLength(1);
  });

  test('a retry repeats the Idempotency-Key', async () => {
    const { api, store } = await startSession();
    await enqueueGuests(store, ['Joel']);

    await jest.advanceTimersByTimeAsync(1000);

    const { id } = store.getState().queue[0];
    expect(api.requests.map((request) => request.headers['Idempotency-Key'])).toEqual([id, id]);
  });

  test('a reconnect sends the queue without waiting for the backoff', async () => {
    const { api, networkStatus, store } = await startSession();
    networkStatus.setOnline(false);
    await enqueueGuests(store, ['Joel']);
    api.routes[GUEST_ROUTE] = {};

    networkStatus.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(listQueuedNames(store)).toEqual([]);
  });
});

describe('failures', () => {
  test.each([
    ['status 429', buildErrorReply(429, 'rate_limited')],
    ['status 503', buildErrorReply(503, 'service_unavailable')],
    ['a captive portal page', { httpStatus: 200, body: '<html>Sign in to Wi-Fi</html>' }],
  ])('%s leaves the write pending', async (title, reply) => {
    const { store } = await startSession({ routes: { [GUEST_ROUTE]: reply } });
    await enqueueGuests(store, ['Joel']);

    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(selectPendingWrites(store.getState())).toHaveLength(1);
  });

  test('the fifth status 500 marks the write as failed', async () => {
    const { api, store } = await startSession({
      routes: { [GUEST_ROUTE]: buildErrorReply(500, 'internal_error') },
    });
    await enqueueGuests(store, ['Joel']);

    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(api.requests).toHaveLength(5);
    expect(selectFailedWrites(store.getState())).toHaveLength(1);
  });

  test('a refusal fails only the refused write', async () => {
    const getReply = ({ body }) => ({ Joel: REFUSAL, Manish: {} })[body.guestName];
    const { store } = await startSession({ routes: { [GUEST_ROUTE]: getReply } });

    await enqueueGuests(store, ['Joel', 'Manish']);

    expect(store.getState().queue).toMatchObject([
      { payload: { guestName: 'Joel' }, error: { code: 'captain_required' } },
    ]);
  });
});

describe('overlay', () => {
  test('a refetch does not hide a pending write', async () => {
    const { store } = await startSession();
    await enqueueGuests(store, ['Joel']);

    receiveRoster(store, ['Omkar']);

    expect(listRosterNames(store)).toEqual(['Omkar', 'Joel']);
  });

  test('a pending write that the server has stored shows once', async () => {
    const { store } = await startSession();
    await enqueueGuests(store, ['Joel']);

    receiveRoster(store, ['Joel']);

    expect(listRosterNames(store)).toEqual(['Joel']);
  });

  test('a refused write no longer shows', async () => {
    const { store } = await startSession({ routes: { [GUEST_ROUTE]: REFUSAL } });
    receiveRoster(store, ['Omkar']);

    await enqueueGuests(store, ['Joel']);

    expect(listRosterNames(store)).toEqual(['Omkar']);
  });

  test('an older version does not replace a newer document', async () => {
    const { store } = await startSession();
    receiveRoster(store, ['Omkar', 'Joel'], 2);

    receiveRoster(store, ['Omkar'], 1);

    expect(listRosterNames(store)).toEqual(['Omkar', 'Joel']);
  });
});
