// The sync simulation forks this file. Each IPC message is the `fields` of one createUser call.
import { systemClock } from '../../src/clock.js';
import { createUser } from '../factories/users.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ clock: systemClock, isResponseValidationEnabled: false });

process.on('message', async (fields) => {
  const { token, user } = await createUser(server, fields);
  process.send({ token, user });
});
process.once('disconnect', server.close);
process.send({ url: server.url });
