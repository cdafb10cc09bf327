import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildGame } from '../../../test/factories/games';
import { buildUser } from '../../../test/factories/users';
import { buildErrorReply } from '../../../test/fakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { renderGroup } from '../../../test/renderGroup';

const UPI_QR_PAYLOAD = 'upi://pay?pa=turf@okbank&pn=Green%20Box';

describe('scanning a UPI QR code', () => {
  async function openScanner(decodeQrCodes) {
    const services = await renderApp({
      path: 'groups/new',
      device: { permissions: { camera: false } },
      imagePicker: { pickImage: async () => 'file:///qr.png', decodeQrCodes },
    });
    fireEvent.changeText(screen.getByLabelText('Group name'), 'Baner XI');
    await pressButton('Scan');
    return services;
  }

  test('a denied camera offers Settings', async () => {
    const { device } = await openScanner();

    await pressButton('Open settings');

    expect(device.openedUrls).toEqual(['app-settings:']);
  });

  test('the first UPI code in a gallery image is stored with the group', async () => {
    const { api } = await openScanner(async () => ['https://example.com', UPI_QR_PAYLOAD]);
    await pressButton('Pick from gallery');

    await pressButton('Create group');

    expect(api.listRequests('POST /groups')[0].body).toMatchObject({
      name: 'Baner XI',
      upiId: 'turf@okbank',
      upiQrPayload: UPI_QR_PAYLOAD,
    });
  });

  test('typing over a scanned upiId drops upiQrPayload', async () => {
    const { api } = await openScanner(async () => [UPI_QR_PAYLOAD]);
    await pressButton('Pick from gallery');
    fireEvent.changeText(screen.getByLabelText('UPI ID that collects the money'), 'rohan@ybl');

    await pressButton('Create group');

    expect(api.listRequests('POST /groups')[0].body.upiQrPayload).toBeNull();
  });

  test.each([
    ['no code', async () => [], /no QR code in that picture/],
    ['another kind of code', async () => ['https://example.com'], /isn’t a UPI code/],
    ['an unreadable file', () => Promise.reject(new Error('invalid uri')), /couldn’t open/],
  ])('an image with %s shows the cause', async (description, decodeQrCodes, expectedMessage) => {
    await openScanner(decodeQrCodes);

    await pressButton('Pick from gallery');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

test('a game’s row shows the saved attendance instead of the replies', async () => {
  const game = buildGame({
    startsAt: new Date(2027, 4, 1, 9, 30).toISOString(),
    isAttendanceSaved: true,
    rsvps: [{ membershipId: 'rohan', response: null, attended: true }],
  });

  await renderGroup({
    tab: 'games',
    routes: { 'GET /groups/group-1/games': { games: [game], nextCursor: null } },
  });

  expect(await screen.findByText('1 present')).toBeOnTheScreen();
  expect(screen.getByText('Present')).toBeOnTheScreen();
});

test('an edit sends only the changed field', async () => {
  const { api } = await renderGroup({ path: 'groups/group-1/edit' });
  fireEvent.changeText(await screen.findByLabelText('Group name'), 'Baner XI');

  await pressButton('Save changes');

  expect(api.listRequests('PATCH /groups/group-1')[0].body).toEqual({ name: 'Baner XI' });
});

test('a group that the user left stays off the list after the acknowledgement', async () => {
  await renderGroup({
    user: buildUser({ id: 'user-arjun' }),
    routes: { 'POST /groups/group-1/leave': { removedGroupId: 'group-1' } },
  });
  await pressButton('Group settings');
  await pressButton('Leave group');

  await pressButton('Leave the group');

  expect(await screen.findByRole('heading', { name: 'Groups' })).toBeOnTheScreen();
  expect(screen.queryByText('Baner Sunday Cricket')).not.toBeOnTheScreen();
});

test('deleting a group offline says that it needs a signal', async () => {
  const { networkStatus } = await renderGroup();
  act(() => networkStatus.setOnline(false));
  await pressButton('Group settings');

  await pressButton('Delete group');

  expect(screen.getByText('You need a signal to delete a group.')).toBeOnTheScreen();
});

test('an announced removal replaces the group with a notice', async () => {
  const { api, socket } = await renderGroup();
  api.routes['GET /groups/group-1'] = buildErrorReply(404, 'not_found');

  socket.emit('changed', { entity: 'group', id: 'group-1' });

  expect(await screen.findByText('You’re not in this group')).toBeOnTheScreen();
});
