import { beforeAll, expect, test } from 'vitest';
import { createGroup } from '../factories/groups.js';
import { createLivePath } from '../factories/matches.js';
import { createPayLink, createSplitGame } from '../factories/payments.js';
import { createSampleMatch } from '../factories/sampleMatch.js';
import { generateEmail } from '../factories/users.js';
import { readBody } from '../support/apiClient.js';
import { connectSocket } from '../support/socketClient.js';
import { startDatabaseOutage } from './databaseFaults.js';
import { useDeployment } from './deployment.js';

const deployment = useDeployment();
let server;
beforeAll(async () => {
  server = await deployment.startProcess({ LOG_LEVEL: 'debug' });
});

function getLinkToken(link) {
  return link.split('/').at(-1);
}

test('a sign-in logs no email, code or bearer token', async () => {
  const email = generateEmail();
  await server.anonymous.post('/auth/code', { email });
  const code = deployment.inbox.getSignInCode(email);

  const session = await readBody(server.anonymous.post('/auth/verify', { email, code }));
  await connectSocket(server, session);
  await server.createClient(session).delete('/auth/session');

  await server.waitForOutput('"route":"/auth/session"');
  expect(server.output).not.toContain(email);
  expect(server.output).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(server.output).not.toContain(session.token);
});

test('the invite page is logged without its code', async () => {
  const { group } = await createGroup(server);

  await server.anonymous.get(`/invite/${group.inviteCode}`);

  await server.waitForOutput('"route":"/invite/:code"');
  expect(server.output).not.toContain(group.inviteCode);
});

test('the live page is logged without its token', async () => {
  const { captain, match } = await createSampleMatch(server);
  const token = getLinkToken(await createLivePath(captain, match));

  await server.anonymous.get(`/live/${token}`);

  await server.waitForOutput('"route":"/live/:token"');
  expect(server.output).not.toContain(token);
});

test('a failed request is logged with its cause and without its tokens', async () => {
  const { captain, game, guestId } = await createSplitGame(server);
  const token = getLinkToken(await createPayLink(captain, game, guestId));
  await startDatabaseOutage(deployment);

  await captain.get(`/pay/${token}`);

  await server.waitForOutput('"code":"service_unavailable","cause":');
  expect(server.output).not.toContain(token);
  expect(server.output).not.toContain(captain.token);
});
