import { buildCostedGame, buildPayment, buildPlayerIds } from '../../test/moneyFactories.js';
import { summarizeCollection } from './collection.js';
import { applySettlements, computeShares, listSettlements } from './shares.js';

function getShare(game, membershipId = 'player-0') {
  return computeShares(game).find((share) => share.membershipId === membershipId);
}

function summarizeGame(game) {
  return summarizeCollection(computeShares(game));
}

function settleGame(game) {
  return applySettlements(game, listSettlements(computeShares(game)));
}

describe('after eight of twelve pay ₹150 and the cost becomes ₹2,100', () => {
  const game = buildCostedGame({
    totalCostPaise: 210000,
    payments: buildPlayerIds(8).map((id) => buildPayment(id)),
  });

  test('an unpaid share follows the split', () => {
    expect(getShare(game, 'player-8')).toMatchObject({ status: 'owed', amountPaise: 17500 });
  });

  test('a paid share is kept', () => {
    expect(getShare(game)).toMatchObject({ status: 'paid', amountPaise: 15000, balancePaise: 0 });
  });

  test('the summary has a shortfall of ₹200', () => {
    expect(summarizeGame(game)).toMatchObject({
      owedCount: 4,
      paidCount: 8,
      shortfallPaise: 20000,
    });
  });

  test('settling makes a paid player owe the rest', () => {
    expect(getShare(settleGame(game))).toMatchObject({ status: 'owed', balancePaise: 2500 });
  });

  test('a later cost change needs a new settlement', () => {
    const changedGame = { ...settleGame(game), totalCostPaise: 240000 };

    expect(getShare(changedGame)).toMatchObject({ status: 'paid', differencePaise: 5000 });
  });
});

test.each([
  ['paid', { paidCount: 1, paidPaise: 15000 }],
  ['waived', { waivedCount: 1, waivedPaise: 15000 }],
])('a partly %s share is counted with its amount', (status, expectedTotals) => {
  const payments = [buildPayment('player-0', { status })];

  const game = settleGame(buildCostedGame({ totalCostPaise: 210000, payments }));

  expect(summarizeGame(game)).toMatchObject(expectedTotals);
});

test('a claimed share is kept like a paid one', () => {
  const payments = [buildPayment('player-0', { status: 'claimed' })];

  const share = getShare(buildCostedGame({ totalCostPaise: 210000, payments }));

  expect(share).toMatchObject({ status: 'claimed', amountPaise: 15000 });
});

test('a void payment leaves the share owed', () => {
  const payments = [buildPayment('player-0', { status: 'void' })];

  expect(getShare(buildCostedGame({ payments }))).toMatchObject({
    status: 'owed',
    balancePaise: 15000,
  });
});

test('the share of the collector is paid and follows the split', () => {
  const game = buildCostedGame({ collectorId: 'player-0', totalCostPaise: 210000 });

  expect(getShare(game)).toMatchObject({ status: 'paid', amountPaise: 17500, differencePaise: 0 });
});

test('the payment of an absent player is a surplus until it is settled', () => {
  const game = buildCostedGame({ payments: [buildPayment('absent')] });

  expect(summarizeGame(game)).toMatchObject({ surplusPaise: 15000, refundPaise: 0 });
  expect(summarizeGame(settleGame(game))).toMatchObject({ surplusPaise: 0, refundPaise: 15000 });
});

test('a cancelled game owes nothing and refunds every payment', () => {
  const payments = buildPlayerIds(3).map((id) => buildPayment(id));

  const totals = summarizeGame(buildCostedGame({ status: 'cancelled', payments }));

  expect(totals).toMatchObject({ owedPaise: 0, refundPaise: 45000 });
});

test('a waiver never becomes a refund', () => {
  const payments = [buildPayment('player-0', { status: 'waived' })];

  expect(summarizeGame(buildCostedGame({ status: 'cancelled', payments })).refundPaise).toBe(0);
});

test('a refunded player who is marked present again owes the whole share', () => {
  const refund = buildPayment('player-0', { id: 'refund', amountPaise: -15000 });

  const share = getShare(buildCostedGame({ payments: [buildPayment('player-0'), refund] }));

  expect(share).toMatchObject({ status: 'owed', balancePaise: 15000 });
});

test('a game without a cost has no shares', () => {
  expect(computeShares(buildCostedGame({ totalCostPaise: null }))).toEqual([]);
});
