import { beforeAll, expect, test } from 'vitest';
import { useTestServer } from '../support/useTestServer.js';
import { createFixture } from './fixture.js';
import { listMalformedRequests } from './malformedRequests.js';
import { buildRequest, OPERATIONS, sendRequest } from './operations.js';

// Not 401, 403 or 429, which would refuse a request before its input is read.
const REFUSAL_PATTERN = /^(400|404|413|415|422) \w+$/;
const MAXIMUM_KEYWORDS = {
  string: 'maxLength',
  array: 'maxItems',
  integer: 'maximum',
  number: 'maximum',
};

const OPERATIONS_WITH_INPUT = OPERATIONS.filter(
  ({ parameters, bodySchema }) => parameters.length > 0 || bodySchema,
);

const server = useTestServer();
let fixture;
beforeAll(async () => {
  fixture = await createFixture(server);
});

/** Returns the path of each string, array and number in `schema` that has no maximum. */
function listUnboundedPaths(schema, path) {
  if (!schema || schema.enum) return [];
  const keyword = MAXIMUM_KEYWORDS[[schema.type].flat()[0]];
  return [
    ...(keyword && !(keyword in schema) ? [path] : []),
    ...Object.entries({ ...schema.properties, items: schema.items }).flatMap(([key, child]) =>
      listUnboundedPaths(child, `${path}.${key}`),
    ),
  ];
}

test('every string, array and number in a request has a maximum', () => {
  const unboundedPaths = OPERATIONS.flatMap(({ operationId, parameters, bodySchema }) =>
    [...parameters, { name: 'body', schema: bodySchema }].flatMap(({ name, schema }) =>
      listUnboundedPaths(schema, `${operationId}.${name}`),
    ),
  );

  expect(unboundedPaths).toEqual([]);
});

test.each(OPERATIONS_WITH_INPUT)(
  '$operationId refuses each malformed copy of a valid request',
  async ({ operationId, parameters }) => {
    const { actors, ids } = fixture;
    const validRequest = await buildRequest(server, operationId, ids);

    for (const request of listMalformedRequests(validRequest, parameters)) {
      const outcome = await sendRequest(actors.owner, request);
      expect.soft(outcome, request.description).toMatch(REFUSAL_PATTERN);
    }
  },
);

test.each(['/invite/%00', '/live/%00', '/pay/%00'])('%s renders the missing page', async (path) => {
  expect(await server.anonymous.get(path)).toMatchObject({ status: 404, type: 'text/html' });
});

test.each(['/invite/%ED%A0', '/live/%', '/pay/%ff', '/media/%00.jpg'])(
  '%s gets status 400',
  async (path) => {
    const { status, body } = await server.anonymous.get(path);

    expect([status, body.code]).toEqual([400, 'invalid_request']);
  },
);
