import { fireEvent, screen } from '@testing-library/react-native';
import { buildPayment } from '../../../packages/domain/test/moneyFactories';
import { buildGroup } from '../../../test/factories/groups';
import { ARJUN, buildDue, buildDuesReply, buildPlayedGame } from '../../../test/factories/payments';
import { buildUser } from '../../../test/factories/users';
import { buildErrorReply } from '../../../test/fakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

function renderGameScreen(screenPath, { user, ...gameOverrides } = {}) {
  const routes = {
    'GET /games/game-1': { game: buildPlayedGame(gameOverrides) },
    'GET /groups/group-1': { group: buildGroup() },
  };
  return renderApp({ path: `games/game-1/${screenPath}`, user, routes });
}

describe('Payments', () => {
  const payments = [buildPayment('arjun', { status: 'claimed' })];

  test('the WhatsApp text lists each name and amount, and the UPI ID', async () => {
    const { device } = await renderGameScreen('payments', { payments });

    await pressButton('Share dues on WhatsApp');

    expect(device.sharedItems[0].message.split('\n\n')).toEqual([
      'Baner Sunday Cricket, Sun 25 Apr\n₹150 each: ₹600 ÷ 4 players',
      '*To pay*\nImran Shaikh: ₹150\nOmkar Jadhav: ₹150',
      '*Sent, to be confirmed*\nArjun Nair: ₹150',
      '*Paid*\nRohan Kulkarni: ₹150',
      'Pay Rohan Kulkarni by UPI: rohan.k@okbank',
    ]);
  });

  test.each([
    ['a member', ARJUN],
    ['a visitor', buildUser({ id: 'user-visitor' })],
  ])('%s has no control over other shares', async (description, user) => {
    await renderGameScreen('payments', { user, payments });

    expect(await screen.findByText('Omkar Jadhav')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Confirm|Imran|Omkar|Share dues/ })).toBeNull();
  });

  test('the rest of a waived share is shown with the waived amount', async () => {
    await renderGameScreen('payments', {
      totalCostPaise: 80000,
      payments: [buildPayment('omkar', { status: 'waived' })],
      shareDetails: { omkar: { settledPaise: 20000 } },
    });

    expect(await screen.findByText('Owed · ₹50, ₹150 waived')).toBeOnTheScreen();
  });

  test('a full sponsorship names the cost once', async () => {
    const sponsors = [{ membershipId: 'imran', mode: 'full', amountPaise: null }];

    await renderGameScreen('payments', { payments, sponsors });

    expect(await screen.findByText('The whole ₹600 is sponsored.')).toBeOnTheScreen();
  });

  test('a cost without payers shows a warning', async () => {
    await renderGameScreen('payments', { rsvps: [] });

    expect(await screen.findByText('No payers yet')).toBeOnTheScreen();
  });

  test('an archived member sees their dues instead', async () => {
    const routes = {
      'GET /games/game-1': buildErrorReply(404, 'not_found'),
      'GET /dues': buildDuesReply(ARJUN.id, [buildDue()]),
    };

    await renderApp({ path: 'games/game-1/payments', user: ARJUN, routes });

    expect(await screen.findByRole('button', { name: 'Pay ₹150' })).toBeOnTheScreen();
  });
});

describe('Cost and sponsors', () => {
  async function saveCost(text) {
    const services = await renderGameScreen('cost');
    fireEvent.changeText(await screen.findByLabelText('Total cost'), text);
    await pressButton('Save cost');
    return services;
  }

  test.each([
    ['86,40', /comma or point is out of place/],
    ['-5', /can’t be negative/],
  ])('the cost %j shows a message that names the cause', async (text, expectedMessage) => {
    await saveCost(text);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('only the changed field is sent, in paise', async () => {
    const { api } = await saveCost('Rs. 1,800/-');

    expect(api.listRequests('PATCH /games/game-1')[0].body).toEqual({ totalCostPaise: 180000 });
  });
});

test('a cancelled game shows how many refunds are due', async () => {
  await renderGameScreen('', { status: 'cancelled', payments: [buildPayment('arjun')] });

  expect(await screen.findByText('1 to refund')).toBeOnTheScreen();
});

test('the cost form asks for a UPI ID when collectorUpiId is null', async () => {
  await renderGameScreen('cost', { collectorUpiId: null });

  expect(await screen.findByText('Add a UPI ID')).toBeOnTheScreen();
});
