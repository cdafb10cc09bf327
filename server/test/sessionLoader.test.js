import { expect, test } from 'vitest';
import { hashSecret } from '../src/secrets.js';
import { createUser } from './factories/users.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

test('each token in one batch gets its own user, and an unknown token gets null', async () => {
  const asha = await createUser(server, { displayName: 'Asha' });
  const dev = await createUser(server, { displayName: 'Dev' });
  const tokens = [dev.token, 'unknown', asha.token, dev.token];

  const users = await server.dependencies.sessionLoader.loadMany(tokens.map(hashSecret));

  expect(users).toMatchObject([
    { displayName: 'Dev' },
    null,
    { displayName: 'Asha' },
    { displayName: 'Dev' },
  ]);
});
