import { getEngine } from '@toli/domain';
import { buildRallyEntries } from '../../../packages/domain/test/rallyFactories';
import { buildMatchReply } from '../../../test/factories/matches';
import { buildErrorReply } from '../../../test/fakeApi';
import { startSession } from '../../../test/startSession';
import { documentsReceived } from '../../sync/documentsSlice';
import { selectFailedWrites, writesRetried } from '../../sync/queueSlice';
import { createSnapshotSelector, selectMatch } from './matchSelectors';
import { enqueueEvents } from './matchThunks';

const EVENTS_ROUTE = 'POST /matches/match-1/events';
const WRITER = { membershipId: 'rohan', installationId: 'phone-1', isCaptain: true };
const MAX_RETRY_DELAY_MS = 30_000;

function acceptEvents({ body }) {
  return { matchLog: { id: 'match-1', gameId: 'game-1', events: body.events } };
}

function receiveMatch(store, winners, overrides) {
  const entries = buildRallyEntries([winners]);
  store.dispatch(documentsReceived(buildMatchReply({ sport: 'tennis', entries, ...overrides })));
}

/** Starts a session with a tennis match whose stored rallies were won by `storedWinners`. */
async function startScoring(storedWinners = '', routes = {}) {
  const session = await startSession({ routes });
  const { api, store } = session;
  const selectSnapshot = createSnapshotSelector('game-1', 'match-1');
  const getMatch = () => selectMatch(store.getState(), 'game-1', 'match-1');
  const getSnapshot = () => selectSnapshot(store.getState());
  receiveMatch(store, storedWinners);

  async function scoreRallies(winners) {
    for (const entry of buildRallyEntries([winners])) {
      const target = {
        gameId: 'game-1',
        match: getMatch(),
        snapshot: getSnapshot(),
        writer: WRITER,
      };
      store.dispatch(enqueueEvents(target, [entry]));
    }
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Makes the server reachable, and returns the seqs of each request that it then receives. */
  async function restoreServer(getReply = acceptEvents) {
    const failedCount = api.requests.length;
    api.routes[EVENTS_ROUTE] = getReply;
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    return api.requests.slice(failedCount).map(({ body }) => body.events.map(({ seq }) => seq));
  }

  return { ...session, getMatch, getSnapshot, scoreRallies, restoreServer };
}

function retryFailedWrites(store) {
  store.dispatch(writesRetried({ ids: selectFailedWrites(store.getState()).map(({ id }) => id) }));
}

describe('offline scoring', () => {
  test('the game shows the summary of pending events', async () => {
    const { getMatch, scoreRallies } = await startScoring();

    await scoreRallies('AAAA');

    expect(getMatch()).toMatchObject({ lastSeq: 4, scores: { A: { text: '1' } } });
  });

  test('event 600 does not reduce the earlier events again', async () => {
    const { getSnapshot, scoreRallies } = await startScoring(`${'AB'.repeat(299)}A`);
    getSnapshot();
    const applyEvent = jest.spyOn(getEngine('tennis'), 'applyEvent');

    await scoreRallies('B');
    getSnapshot();

    expect(applyEvent.mock.calls.map(([, event]) => event.seq)).toEqual([600, 600]);
    applyEvent.mockRestore();
  });

  test('600 events drain in 6 requests', async () => {
    const { restoreServer, scoreRallies, store } = await startScoring();
    await scoreRallies('AB'.repeat(300));

    expect(await restoreServer()).toHaveLength(6);
    expect(store.getState().queue).toEqual([]);
  });

  test('six events survive a restart with an unreadable cache, and are sent', async () => {
    const { scoreRallies, stopSync, storage } = await startScoring();
    await scoreRallies('ABABAB');
    stopSync();
    storage.entries.set('user:user-rohan:game:game-1', '{"formatVer');
    storage.entries.set('user:user-rohan:matchLog:match-1', '{"formatVer');

    const { api } = await startSession({ storage, routes: { [EVENTS_ROUTE]: acceptEvents } });
    await jest.advanceTimersByTimeAsync(0);

    expect(api.requests[0].body.events.map(({ seq }) => seq)).toEqual([1, 2, 3, 4, 5, 6]);
  });
});

describe('a lost response', () => {
  test('a timed retry sends the six events without a change in network status', async () => {
    const { restoreServer, scoreRallies } = await startScoring();
    await scoreRallies('ABABAB');

    expect(await restoreServer()).toEqual([[1, 2, 3, 4, 5, 6]]);
  });

  test('a batch that grows before its retry has a new Idempotency-Key', async () => {
    const { api, restoreServer, scoreRallies } = await startScoring();
    await scoreRallies('A');
    await scoreRallies('B');

    await restoreServer();

    const keys = api.requests.map(({ headers }) => headers['Idempotency-Key']);
    expect(new Set(keys).size).toBe(2);
  });

  test('a pending event that a refetch returns counts once', async () => {
    const { api, getSnapshot, scoreRallies, store } = await startScoring();
    await scoreRallies('AB');

    store.dispatch(documentsReceived(acceptEvents(api.requests[0])));

    expect(getSnapshot().log.map(({ seq }) => seq)).toEqual([1, 2]);
  });
});

describe('sequence_gap', () => {
  const GAP_REPLY = buildErrorReply(409, 'sequence_gap', { expectedSeq: 2 });

  test('the stored events from expectedSeq are resent before the batch', async () => {
    const { restoreServer, scoreRallies } = await startScoring('ABA');
    await scoreRallies('B');

    const sentSeqs = await restoreServer(jest.fn(acceptEvents).mockReturnValueOnce(GAP_REPLY));

    expect(sentSeqs).toEqual([[4], [2, 3], [4]]);
  });

  test('a refused resend fails the batch', async () => {
    const { scoreRallies, store } = await startScoring('ABA', { [EVENTS_ROUTE]: GAP_REPLY });

    await scoreRallies('B');

    expect(selectFailedWrites(store.getState())).toHaveLength(1);
  });
});

describe('after a takeover', () => {
  async function startWithRefusedEvents() {
    const session = await startScoring('', {
      [EVENTS_ROUTE]: buildErrorReply(409, 'scoring_locked'),
    });
    await session.scoreRallies('AA');
    delete session.api.routes[EVENTS_ROUTE];
    return session;
  }

  test('retried events do not extend the new log on this phone', async () => {
    const { getMatch, getSnapshot, store } = await startWithRefusedEvents();
    receiveMatch(store, 'B', { scorerId: 'arjun', version: 2 });

    retryFailedWrites(store);

    expect(getSnapshot().events).toMatchObject([{ payload: { team: 'B' } }]);
    expect(getMatch()).toMatchObject({ lastSeq: 1, scorerId: 'arjun' });
  });

  test('retried events are not batched with events that continue the new log', async () => {
    const { restoreServer, scoreRallies, store } = await startWithRefusedEvents();
    receiveMatch(store, 'BB', { version: 2 });
    await scoreRallies('B');
    retryFailedWrites(store);
    await jest.advanceTimersByTimeAsync(0);

    expect(await restoreServer()).toEqual([[1, 2], [3]]);
  });
});
