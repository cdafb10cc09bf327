import { fork } from 'node:child_process';
import { once } from 'node:events';

const ENTRY_PATH = require.resolve('../../server/test/faults/simulationServer');

/** Starts the real server, with its own database, in a child process. */
export async function forkServer() {
  const child = fork(ENTRY_PATH);
  const exitPromise = once(child, 'exit');
  const [startMessage] = await Promise.race([once(child, 'message'), exitPromise]);
  if (!startMessage?.url) throw new Error(`${ENTRY_PATH} exited with code ${child.exitCode}`);

  /** Sends an axios request whose `data` is serialized, and returns `{ status, data }`. */
  async function sendRequest({ method, url, headers, data }) {
    const response = await fetch(startMessage.url + url, {
      method: method.toUpperCase(),
      headers,
      body: data,
    });
    return { status: response.status, data: await response.text() };
  }

  const sendWithToken = (method, url, token) =>
    sendRequest({ method, url, headers: { Authorization: `Bearer ${token}` } });

  return {
    sendRequest,
    getJson: async (url, token) => JSON.parse((await sendWithToken('GET', url, token)).data),
    revokeSession: (token) => sendWithToken('DELETE', '/auth/session', token),
    /** Returns `{ token, user }`. Without `email`, it creates an account. */
    async createSession(email) {
      child.send({ email, plan: 'club' });
      const [session] = await once(child, 'message');
      return session;
    },
    async close() {
      child.disconnect();
      await exitPromise;
    },
  };
}
