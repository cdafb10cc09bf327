import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildErrorReply } from '../../../test/fakeApi';
import { pressButton, pressControl } from '../../../test/pressButton';
import { advanceTime, renderApp } from '../../../test/renderApp';

const PREVIEW = {
  groupId: 'group-1',
  name: 'Baner Sunday Cricket',
  sport: 'cricket',
  ownerName: 'Rohan',
  playerCount: 18,
  playerNames: ['Rohan', 'Arjun'],
  nextGame: null,
  isFull: false,
  membershipStatus: 'none',
  guests: [{ id: 'joel', name: 'Joel D’Souza', gameCount: 7 }],
};

function renderJoin(previewReply, options) {
  return renderApp({
    path: 'join/K7M4QX',
    routes: { 'POST /invites/preview': previewReply },
    ...options,
  });
}

test('Paste finds the code in a copied invite message', async () => {
  const { api } = await renderJoin(PREVIEW, {
    path: 'join',
    device: { clipboardText: 'Join us: https://api.example.com/invite/K7M4QX' },
  });

  await pressButton('Paste');

  expect(api.listRequests('POST /invites/preview')).toMatchObject([
    { body: { inviteCode: 'K7M4QX' } },
  ]);
});

test.each(['k7m-4qx', 'Join us: https://api.example.com/invite/K7M4QX'])(
  'the field reads %j as K7M4QX',
  async (text) => {
    await renderJoin(PREVIEW, { path: 'join' });

    fireEvent.changeText(screen.getByLabelText('6-character code'), text);
    await advanceTime();

    expect(screen.getByLabelText('6-character code')).toHaveDisplayValue('K7M4QX');
  },
);

test('a character that codes omit shows the cause', async () => {
  await renderJoin(PREVIEW, { path: 'join' });

  fireEvent.changeText(screen.getByLabelText('6-character code'), 'K7M4Q0');

  expect(screen.getByRole('alert')).toHaveTextContent(/never 0, O, 1 or I/);
});

test('an unknown code shows a message', async () => {
  await renderJoin(buildErrorReply(404, 'invite_code_not_found'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/No group has that code/);
});

test('joining offline says that it needs a signal', async () => {
  const { networkStatus } = await renderJoin();

  act(() => networkStatus.setOnline(false));

  expect(await screen.findByText('You need a signal to join a group.')).toBeOnTheScreen();
});

test.each([
  ['a full group', { isFull: true }],
  ['a removed member', { membershipStatus: 'removed', guests: [] }],
])('Join is disabled for %s', async (description, previewFields) => {
  await renderJoin({ ...PREVIEW, ...previewFields });

  expect(await screen.findByRole('button', { name: 'Join group' })).toBeDisabled();
});

test('a guest of a full group can be claimed', async () => {
  const { api } = await renderJoin({ ...PREVIEW, isFull: true });
  await pressControl('radio', /Joel/);

  await pressButton('Join as Joel D’Souza');

  expect(api.listRequests('POST /invites/join')).toMatchObject([
    { body: { inviteCode: 'K7M4QX', guestId: 'joel' } },
  ]);
});

test('a removed member can rejoin as soon as an invite arrives', async () => {
  const { api, socket } = await renderJoin({ ...PREVIEW, guests: [], membershipStatus: 'removed' });
  api.routes['POST /invites/preview'] = { ...PREVIEW, guests: [], membershipStatus: 'left' };

  act(() => socket.emit('changed', { entity: 'notification' }));
  await advanceTime();

  expect(await screen.findByRole('button', { name: 'Rejoin group' })).toBeEnabled();
});
