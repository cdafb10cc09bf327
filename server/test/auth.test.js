import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../src/clock.js';
import { createUser, generateEmail } from './factories/users.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

const requestCode = (email) => server.anonymous.post('/auth/code', { email });
const verifyCode = (email, code) => server.anonymous.post('/auth/verify', { email, code });

async function receiveCode(email = generateEmail()) {
  await requestCode(email);
  const code = server.inbox.getSignInCode(email);
  return { email, code, incorrectCode: code === '000000' ? '000001' : '000000' };
}

describe('POST /auth/code', () => {
  test('mails a six-digit code to the normalized address', async () => {
    await requestCode(' Asha@Example.com ');

    expect(server.inbox.listMessages('asha@example.com')[0].text).toMatch(/code is \d{6}\./);
  });

  test('stores a SHA-256 digest instead of the code', async () => {
    const { email } = await receiveCode();

    const { rows } = await server.pool.query(
      'SELECT code_hash FROM sign_in_codes WHERE email = $1',
      [email],
    );

    expect(rows[0].code_hash).toMatch(/^[\da-f]{64}$/);
  });

  test('refuses a list of addresses', async () => {
    const response = await requestCode('a@example.com, b@example.com');

    expect(response.body).toMatchObject({ code: 'invalid_field', details: { field: 'email' } });
  });

  test('sends at most 5 codes to one address in a window', async () => {
    const email = generateEmail();

    await sendConcurrently(8, () => requestCode(email));

    expect(server.inbox.listMessages(email)).toHaveLength(5);
  });

  test('accepts at most 40 requests from one IP address in a window', async () => {
    const responses = await sendConcurrently(42, () => requestCode(generateEmail()));

    expect(responses.filter((response) => response.status === 429)).toHaveLength(2);
  });

  test('returns 503 when SMTP is unavailable', async () => {
    server.inbox.setAvailable(false);

    const response = await requestCode(generateEmail());

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });
});

describe('POST /auth/verify', () => {
  test('creates an account without a name on the first sign-in', async () => {
    const { email, code } = await receiveCode();

    const response = await verifyCode(email, code);

    expect(response.body.user).toMatchObject({ email, displayName: null, plan: 'free' });
  });

  test('returns the existing account on a later sign-in', async () => {
    const { user } = await createUser(server);
    const { code } = await receiveCode(user.email);

    const response = await verifyCode(user.email, code);

    expect(response.body.user.id).toBe(user.id);
  });

  test('accepts a code that contains a space', async () => {
    const { email, code } = await receiveCode();

    const response = await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.status).toBe(200);
  });

  test('accepts a code once under concurrent requests', async () => {
    const { email, code } = await receiveCode();

    const responses = await sendConcurrently(4, () => verifyCode(email, code));

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  test('refuses a code after 10 minutes', async () => {
    const { email, code } = await receiveCode();
    server.clock.advanceBy(10 * MINUTE_MS);

    const response = await verifyCode(email, code);

    expect(response.body.code).toBe('code_expired');
  });

  test('compares at most 5 of 20 concurrent attempts', async () => {
    const { email, incorrectCode } = await receiveCode();

    const responses = await sendConcurrently(20, () => verifyCode(email, incorrectCode));

    expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(5);
  });

  test('refuses the correct code after 5 incorrect attempts', async () => {
    const { email, code, incorrectCode } = await receiveCode();
    await sendConcurrently(5, () => verifyCode(email, incorrectCode));

    const response = await verifyCode(email, code);

    expect(response.body.code).toBe('code_expired');
  });
});

describe('sessions', () => {
  test('a request without a token returns 401', async () => {
    const response = await server.anonymous.get('/me');

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  });

  test('a token expires after 180 days', async () => {
    const account = await createUser(server);
    server.clock.advanceBy(180 * DAY_MS);

    expect((await account.get('/me')).status).toBe(401);
  });

  test('DELETE /auth/session revokes the token', async () => {
    const account = await createUser(server);

    await account.delete('/auth/session');

    expect((await account.get('/me')).status).toBe(401);
  });
});
