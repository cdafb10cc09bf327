import { act, screen } from '@testing-library/react-native';
import { buildUser } from '../../../test/factories/users';
import { buildErrorReply } from '../../../test/fakeApi';
import { createFakeBilling } from '../../../test/fakeBilling';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createVendorServices } from '../../services/vendorServices';

const PURCHASE_LABEL = 'Get Player for ₹399 a year';

const renderPlans = (options) => renderApp({ path: 'plans', ...options });

test('the plan in the route is preselected', async () => {
  await renderApp({ path: 'plans?plan=club' });

  expect(await screen.findByRole('button', { name: 'Get Club for ₹1,599 a year' })).toBeEnabled();
});

test('the current plan cannot be bought again', async () => {
  await renderPlans({ user: buildUser({ plan: 'club', planPeriod: 'yearly' }) });

  expect(screen.getByRole('button', { name: 'You’re on Club' })).toBeDisabled();
});

test('the release Billing shows the store as unavailable', async () => {
  await renderPlans(createVendorServices());

  expect(await screen.findByText(/The store isn’t available/)).toBeOnTheScreen();
});

test('a cancelled purchase sends no receipt', async () => {
  const { api } = await renderPlans({
    billing: { ...createFakeBilling(), purchase: async () => null },
  });

  await pressButton(PURCHASE_LABEL);

  expect(api.listRequests('POST /purchases')).toEqual([]);
});

test('the store is not asked to charge while offline', async () => {
  const { billing, networkStatus } = await renderPlans();
  act(() => networkStatus.setOnline(false));

  await pressButton(PURCHASE_LABEL);

  expect(await billing.restore()).toEqual([]);
});

test('a purchase that does not reach the server points to Restore', async () => {
  await renderPlans();

  await pressButton(PURCHASE_LABEL);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Tap Restore/);
});

test('Restore explains a receipt of another account', async () => {
  await renderPlans({
    device: { storeReceipts: ['receipt'] },
    routes: { 'POST /purchases': buildErrorReply(409, 'receipt_already_used') },
  });

  await pressButton('Restore');

  expect(screen.getByText(/belongs to another Toli account/)).toBeOnTheScreen();
});

test('Restore says when there is no purchase', async () => {
  await renderPlans();

  await pressButton('Restore');

  expect(screen.getByText('No active purchase to restore')).toBeOnTheScreen();
});

test('Restore says when the store is unavailable', async () => {
  await renderPlans(createVendorServices());

  await pressButton('Restore');

  expect(screen.getByText('Can’t reach the store to restore')).toBeOnTheScreen();
});
