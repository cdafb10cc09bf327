import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildUser } from '../../../test/factories/users';
import { buildErrorReply } from '../../../test/fakeApi';
import { advanceTime, renderApp } from '../../../test/renderApp';

async function requestCode(email = 'rohan@example.com') {
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
}

async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
  await advanceTime();
}

function renderSignIn(verifyReply) {
  return renderApp({
    user: null,
    routes: { 'POST /auth/code': {}, 'POST /auth/verify': verifyReply },
  });
}

test('a malformed email shows a message beside the field', async () => {
  await renderSignIn();

  await requestCode('rohan@');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter one email address/);
});

test('an unreachable server offers a retry', async () => {
  await renderApp({ user: null });

  await requestCode();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('an unreachable server leaves nothing about the user in storage', async () => {
  const { storage } = await renderApp({ user: null });

  await requestCode();
  await advanceTime();

  expect([...storage.entries.values()].join()).not.toContain('rohan');
});

test('the sixth digit submits the normalized email and code', async () => {
  const { api } = await renderSignIn();
  await requestCode(' Asha@Example.com ');

  await enterCode('482 917');

  expect(api.listRequests('POST /auth/verify')).toMatchObject([
    { body: { email: 'asha@example.com', code: '482917' } },
  ]);
});

test('a pasted sentence submits the code in it', async () => {
  const { api } = await renderSignIn();
  await requestCode();

  await enterCode('Your code is 482917. It works for 10 minutes.');

  expect(api.listRequests('POST /auth/verify')).toMatchObject([{ body: { code: '482917' } }]);
});

test('an incorrect code shows the remaining attempts', async () => {
  await renderSignIn(buildErrorReply(400, 'code_incorrect', { remainingAttemptCount: 4 }));
  await requestCode();

  await enterCode('000000');

  expect(await screen.findByText('That code isn’t right. 4 tries left.')).toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  const { api } = await renderSignIn();
  await requestCode();
  await screen.findByLabelText('6-digit code');
  await advanceTime(31_000);

  await userEvent.press(screen.getByRole('button', { name: 'Resend code' }));

  expect(api.listRequests('POST /auth/code')).toHaveLength(2);
});

test('a first sign-in asks for a name', async () => {
  await renderSignIn({ token: 'token', user: buildUser({ displayName: null }) });
  await requestCode();

  await enterCode('482917');

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

test('status 401 returns to Sign-in', async () => {
  await renderApp({
    path: 'groups/group-1',
    routes: { 'GET /groups/group-1': buildErrorReply(401, 'unauthenticated') },
  });

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
});

test('a link that has been opened is not opened again after the next sign-in', async () => {
  await renderApp({
    path: 'groups/group-1',
    routes: {
      'GET /groups/group-1': buildErrorReply(401, 'unauthenticated'),
      'POST /auth/code': {},
      'POST /auth/verify': { token: 'new-token', user: buildUser() },
    },
  });
  await requestCode();

  await enterCode('482917');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
