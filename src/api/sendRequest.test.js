import { buildUser } from '../../test/factories/users';
import { buildErrorReply } from '../../test/fakeApi';
import { startSession } from '../../test/startSession';
import { selectToken, sessionEnded, sessionStarted } from '../features/auth/authSlice';
import { sendRequest } from './sendRequest';

/** Another user signs in between the request and its `reply`. */
async function sendAcrossSessions(reply) {
  const { store } = await startSession({ routes: { 'GET /home': reply } });
  const request = store.dispatch(sendRequest({ url: '/home' }));
  store.dispatch(sessionEnded());
  store.dispatch(sessionStarted({ token: 'next-token', user: buildUser({ id: 'user-arjun' }) }));
  return { store, result: await request };
}

test('a response to the previous session is not returned', async () => {
  const { result } = await sendAcrossSessions({ groups: [] });

  expect(result).toEqual({ error: expect.objectContaining({ code: 'network_error' }) });
});

test('status 401 for the previous session does not end the current one', async () => {
  const { store } = await sendAcrossSessions(buildErrorReply(401, 'unauthenticated'));

  expect(selectToken(store.getState())).toBe('next-token');
});
