import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ARJUN, buildDue, buildDuesReply } from '../../../test/factories/payments';
import { pressButton } from '../../../test/pressButton';
import { advanceTime, renderApp } from '../../../test/renderApp';

const LINK_QUERY = 'pa=rohan.k@okbank&pn=Baner%20Sunday%20Cricket&am=150&cu=INR&tn=Sun%2025%20Apr';

/** Opens the sheet from the due list alone, as an archived member does. */
async function renderPaySheet(options) {
  const routes = { 'GET /dues': buildDuesReply(ARJUN.id, [buildDue()]) };
  const services = await renderApp({ path: 'dues', user: ARJUN, routes, ...options });
  await pressButton('Pay ₹150');
  return services;
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('on iOS the payer chooses the UPI app', async () => {
  const { device } = await renderPaySheet();

  await pressButton('Pay ₹150 with a UPI app');
  await pressButton('PhonePe');

  expect(device.openedUrls).toEqual([`phonepe://pay?${LINK_QUERY}`]);
});

test('on Android the link opens directly and no payment is recorded', async () => {
  const { api, device } = await renderPaySheet();
  jest.replaceProperty(Platform, 'OS', 'android');

  await pressButton('Pay ₹150 with a UPI app');

  expect(device.openedUrls).toEqual([`upi://pay?${LINK_QUERY}`]);
  expect(api.listRequests('POST /payments')).toEqual([]);
});

test('the link opens without a toast when canOpenUrl is false but openUrl succeeds', async () => {
  const linking = { canOpenUrl: async () => false, openUrl: jest.fn() };
  await renderPaySheet({ linking });

  await pressButton('Pay ₹150 with a UPI app');

  expect(linking.openUrl).toHaveBeenCalledWith(`upi://pay?${LINK_QUERY}`);
  expect(screen.queryByText(/No UPI app/)).toBeNull();
});

test('without a UPI app, a toast shows and the UPI ID is copied', async () => {
  const { device } = await renderPaySheet({ device: { hasUpiApp: false } });

  await pressButton('Pay ₹150 with a UPI app');

  expect(screen.getByText('No UPI app found. UPI ID copied.')).toBeOnTheScreen();
  expect(device.clipboardText).toBe('rohan.k@okbank');
});

test('a claim has the displayed amount when the split changes while the sheet is open', async () => {
  const { api, socket } = await renderPaySheet();
  api.routes['GET /dues'] = buildDuesReply(ARJUN.id, [buildDue({ splitPaise: 17500 })]);
  socket.emit('changed', { entity: 'game', id: 'game-1', seq: 2 });
  await screen.findByText('Pay ₹175', { includeHiddenElements: true });

  await pressButton('I’ve paid');

  expect(api.listRequests('POST /payments')[0].body.payments).toMatchObject([
    { amountPaise: 15000 },
  ]);
});

test('the open sheet shows a corrected UPI ID', async () => {
  const { api, socket } = await renderPaySheet();
  api.routes['GET /dues'] = buildDuesReply(ARJUN.id, [buildDue({ collectorUpiId: 'rohan@ybl' })]);

  act(() => socket.emit('changed', { entity: 'game', id: 'game-1', seq: 2 }));

  expect(await screen.findByRole('button', { name: 'Copy UPI ID rohan@ybl' })).toBeOnTheScreen();
});

test('a claim made offline shows as pending and cannot be paid again', async () => {
  await renderPaySheet();

  await pressButton('I’ve paid');
  await advanceTime(500);

  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pay ₹150' })).toBeNull();
});
