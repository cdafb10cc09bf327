import { beforeAll, expect, test } from 'vitest';
import { createUser } from '../factories/users.js';
import { useTestServer } from '../support/useTestServer.js';
import { createFixture, getExampleIds } from './fixture.js';
import { buildRequest, OPERATIONS, ROWS, sendRequest } from './operations.js';

const server = useTestServer();
let exampleIds;
beforeAll(async () => {
  exampleIds = await getExampleIds(server);
});

/** Sends the operation as each of `actorNames` in turn, and returns the outcomes by name. */
async function collectOutcomes(operationId, actorNames) {
  const { actors, ids } = await createFixture(server);
  const accounts = { ...actors, exampleViewer: await createUser(server) };
  const outcomes = {};
  for (const name of actorNames) {
    const targetIds = name === 'exampleViewer' ? exampleIds : ids;
    const request = await buildRequest(server, operationId, targetIds);
    outcomes[name] = await sendRequest(accounts[name], request);
  }
  return outcomes;
}

test('ROWS has a row for each operation in the OpenAPI file', () => {
  const operationIds = OPERATIONS.map((operation) => operation.operationId);

  expect(Object.keys(ROWS).sort()).toEqual(operationIds.sort());
});

test.each(Object.entries(ROWS))('%s admits only its roles', async (operationId, { expected }) => {
  expect(await collectOutcomes(operationId, Object.keys(expected))).toEqual(expected);
});
