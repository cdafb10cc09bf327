import assert from 'node:assert';
import fc from 'fast-check';
import { selectPendingWrites } from '../../src/sync/queueSlice';
import { forkServer } from './forkServer';
import { NETWORK_STEPS } from './networkSteps';
import { fetchServerState, selectAppRecords, sortRecords } from './records';
import { launchApp, runUntilIdle } from './simulatedPhone';
import { USER_STEPS } from './userSteps';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 20);
const STEP_COUNT = 40;
const RUN_TIMEOUT_MS = 15_000;
// After a fifth status 500 the queue leaves the write for the user to retry.
const MAX_SERVER_ERROR_COUNT = 4;

const STEPS = { ...USER_STEPS, ...NETWORK_STEPS };
const STEP_WEIGHTS = { deliverRequest: 8, recordGoal: 4, toggleRsvp: 2, recordPayment: 2 };
const INITIAL_STEPS = [['createGroup'], ['createGame'], ['createMatch']];

const stepNameArbitrary = fc.constantFrom(
  ...Object.keys(STEPS).flatMap((name) => Array(STEP_WEIGHTS[name] ?? 1).fill(name)),
);
const stepsArbitrary = fc
  .array(fc.tuple(stepNameArbitrary, fc.nat(99)), { minLength: STEP_COUNT, maxLength: STEP_COUNT })
  .filter(
    (steps) => steps.filter(([name]) => name === 'respondWith500').length <= MAX_SERVER_ERROR_COUNT,
  );

let server;
beforeAll(async () => {
  server = await forkServer();
});
afterAll(() => server.close());

/** Runs one step, and checks that the app still shows exactly what the user has entered. */
async function runStep(simulation, name, choice = 0) {
  await STEPS[name](simulation, choice);
  await runUntilIdle(simulation);
  const appRecords = selectAppRecords(simulation.app.store.getState());
  // toEqual is much slower, and this runs after every step.
  assert.deepStrictEqual(appRecords, sortRecords(simulation.records));
}

async function drainQueue(simulation) {
  while (selectPendingWrites(simulation.app.store.getState()).length > 0) {
    await runStep(simulation, 'deliverRequest');
  }
  await runStep(simulation, 'deliverDelayedRequests');
  await runStep(simulation, 'restartApp');
}

test(
  `no write is lost, duplicated or refused in ${RUN_COUNT} runs with seed ${SEED}`,
  async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      // The app signs in with sessions of its own, so no step revokes `token`.
      const { token, user } = await server.createSession();
      const simulation = { server, user, app: await launchApp(), records: [], delayedRequests: [] };
      await runUntilIdle(simulation);

      for (const step of [...INITIAL_STEPS, ...steps]) await runStep(simulation, ...step);
      await drainQueue(simulation);

      expect(simulation.app.store.getState().queue).toEqual([]);
      expect(await fetchServerState(server, token)).toEqual({
        records: sortRecords(simulation.records),
        gamesCreated: simulation.records.filter(({ type }) => type === 'game').length,
      });
    });

    // The recorded calls of React Native's mocks would keep every run's store in memory.
    await fc.assert(property.afterEach(jest.clearAllMocks), {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      endOnFailure: true,
    });
  },
  RUN_COUNT * RUN_TIMEOUT_MS,
);
