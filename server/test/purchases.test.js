import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../src/clock.js';
import { createContext } from '../src/context.js';
import { redeemReceipt } from '../src/features/plans/purchasesService.js';
import { rejectingReceiptVerifier } from '../src/features/plans/receiptVerifier.js';
import { buildReceipt } from './factories/plans.js';
import { createUser } from './factories/users.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const JUNE_EXPIRY = '2027-06-01T04:30:00.000Z';

const server = useTestServer();

const postReceipt = (account, receipt) => account.post('/purchases', { receipt });

describe('POST /purchases', () => {
  test('records the plan, period and expiry of a subscription', async () => {
    const account = await createUser(server);

    const response = await postReceipt(account, buildReceipt('player_monthly', JUNE_EXPIRY));

    expect(response.body.user).toMatchObject({
      plan: 'player',
      planPeriod: 'monthly',
      planExpiresAt: JUNE_EXPIRY,
    });
  });

  test('records a lifetime purchase without an expiry', async () => {
    const response = await postReceipt(await createUser(server), buildReceipt('club_lifetime'));

    expect(response.body.user).toMatchObject({
      plan: 'club',
      planPeriod: 'lifetime',
      planExpiresAt: null,
    });
  });

  test('does not extend the plan for a repeated receipt', async () => {
    const account = await createUser(server);
    const receipt = buildReceipt('player_monthly', JUNE_EXPIRY);
    await postReceipt(account, receipt);
    server.clock.advanceBy(10 * DAY_MS);

    const response = await postReceipt(account, receipt);

    expect(response.body.user.planExpiresAt).toBe(JUNE_EXPIRY);
  });

  test('accepts a receipt for one of several concurrent accounts', async () => {
    const accounts = await sendConcurrently(3, () => createUser(server));
    const receipt = buildReceipt('club_lifetime');

    const responses = await sendConcurrently(3, (index) => postReceipt(accounts[index], receipt));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409]);
  });

  test('keeps a higher plan when a lower purchase is restored', async () => {
    const account = await createUser(server, { plan: 'club' });

    const response = await postReceipt(account, buildReceipt('player_lifetime'));

    expect(response.body.user.plan).toBe('club');
  });

  test('grants nothing for an expired subscription', async () => {
    const receipt = buildReceipt('club_monthly', '2027-04-01T00:00:00.000Z');

    const response = await postReceipt(await createUser(server), receipt);

    expect(response.body.user.plan).toBe('free');
  });

  test.each(['unverifiable', 'fake unknown_product 1'])(
    'refuses the receipt "%s"',
    async (receipt) => {
      const response = await postReceipt(await createUser(server), receipt);

      expect(response).toMatchObject({ status: 422, body: { code: 'receipt_rejected' } });
    },
  );
});

test('the release ReceiptVerifier refuses a receipt of the fake Billing', async () => {
  const { user } = await createUser(server);
  const context = createContext(
    { ...server.dependencies, receiptVerifier: rejectingReceiptVerifier },
    user,
  );

  const redemption = redeemReceipt(context, buildReceipt('club_lifetime'));

  await expect(redemption).rejects.toMatchObject({ code: 'receipt_rejected' });
});
