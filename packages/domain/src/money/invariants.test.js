import fc from 'fast-check';
import { buildAttendedRsvps, buildCostedGame, buildPlayerIds } from '../../test/moneyFactories.js';
import { sumField } from '../collections.js';
import { summarizeCollection } from './collection.js';
import { addPayment, listActivePayments, reviewPayment } from './payments.js';
import { applySettlements, computeShares, listSettlements } from './shares.js';
import { computeGameSplit } from './split.js';

const PLAYER_IDS = buildPlayerIds(5);
const INITIAL_GAME = buildCostedGame({
  collectorId: 'player-0',
  rsvps: buildAttendedRsvps(PLAYER_IDS),
});

/** Returns the records that a phone showing `game` sends for the balances of `membershipIds`. */
function buildRecords(game, membershipIds, status) {
  return computeShares(game)
    .filter((share) => membershipIds.includes(share.membershipId))
    .filter((share) => (status === 'paid' ? share.balancePaise !== 0 : share.balancePaise > 0))
    .map((share) => ({
      id: `${status}-${share.membershipId}-${game.payments.length}`,
      membershipId: share.membershipId,
      amountPaise: share.balancePaise,
      status,
      knownPaymentIds: share.payments.map((payment) => payment.id),
    }));
}

function addRecords(game, records) {
  return { ...game, payments: records.reduce(addPayment, game.payments) };
}

function settleGame(game) {
  return applySettlements(game, listSettlements(computeShares(game)));
}

function reviewByIndex(game, index, action) {
  const id = game.payments[index % game.payments.length]?.id;
  return { ...game, payments: reviewPayment(game.payments, { id, action }) };
}

const playerIdsArbitrary = fc.subarray(PLAYER_IDS);
const sponsorArbitrary = fc.record({
  membershipId: fc.constantFrom(...PLAYER_IDS),
  mode: fc.constantFrom('fixed', 'full'),
  amountPaise: fc.integer({ min: 1, max: 100000 }),
});
const changesArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ totalCostPaise: fc.option(fc.nat(500000)) }) },
  { weight: 4, arbitrary: fc.record({ rsvps: playerIdsArbitrary.map(buildAttendedRsvps) }) },
  { weight: 2, arbitrary: fc.record({ sponsors: fc.array(sponsorArbitrary, { maxLength: 1 }) }) },
  { weight: 1, arbitrary: fc.constant({ status: 'cancelled' }) },
);

// A step is a function from a game to the next game.
const stepArbitrary = fc.oneof(
  changesArbitrary.map((changes) => (game) => ({ ...game, ...changes })),
  fc.tuple(playerIdsArbitrary, fc.constantFrom('claimed', 'paid', 'waived')).map(
    ([ids, status]) =>
      (game) =>
        addRecords(game, buildRecords(game, ids, status)),
  ),
  fc.tuple(fc.nat(50), fc.constantFrom('confirm', 'reject', 'undo')).map(
    ([index, action]) =>
      (game) =>
        reviewByIndex(game, index, action),
  ),
  fc.constant(settleGame),
);

/** Calls `checkStep(game, previousGame)` after each step of many random histories. */
function checkHistories(checkStep) {
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), (steps) => {
    let previousGame = INITIAL_GAME;
    for (const applyStep of steps) {
      const game = applyStep(previousGame);
      checkStep(game, previousGame);
      previousGame = game;
    }
  });
  fc.assert(property, { seed: 20270502, numRuns: 200 });
}

function listPaymentFacts(payments) {
  return payments.map(
    ({ id, membershipId, amountPaise }) => `${id} ${membershipId} ${amountPaise}`,
  );
}

test('no step removes a payment or changes its payer or amount', () => {
  checkHistories((game, previousGame) => {
    const earlierPayments = game.payments.slice(0, previousGame.payments.length);

    expect(listPaymentFacts(earlierPayments)).toEqual(listPaymentFacts(previousGame.payments));
  });
});

test('the shares count every rupee that moved exactly once', () => {
  checkHistories((game) => {
    const shares = computeShares(game).filter((share) => share.membershipId !== game.collectorId);
    const { paidPaise, claimedPaise } = summarizeCollection(shares);
    const transfers = listActivePayments(game.payments).filter(({ status }) => status !== 'waived');

    expect(paidPaise + claimedPaise).toBe(sumField(transfers, 'amountPaise'));
  });
});

test('claims, concurrent marks and repeats of both add one payment for each payer', () => {
  checkHistories((game) => {
    const claims = buildRecords(game, PLAYER_IDS, 'claimed');
    const marks = claims.map((claim) => ({ ...claim, id: `mark-${claim.id}`, status: 'paid' }));

    const { payments } = addRecords(game, [...claims, ...marks, ...claims, ...marks]);

    expect(listPaymentFacts(payments)).toEqual(listPaymentFacts([...game.payments, ...claims]));
  });
});

test('the summary reconciles with the cost', () => {
  checkHistories((game) => {
    const split = computeGameSplit(game);
    const totals = summarizeCollection(computeShares(game));
    const assignedPaise =
      totals.paidPaise + totals.claimedPaise + totals.owedPaise + totals.waivedPaise;
    const correctionPaise = totals.shortfallPaise - totals.surplusPaise - totals.refundPaise;
    const unsplitPaise = Number(split.payerCount === 0) * split.remainingPaise;

    expect(assignedPaise + correctionPaise + split.sponsoredPaise + unsplitPaise).toBe(
      split.costPaise + split.roundingPaise,
    );
  });
});

test('settling and then marking every balance leaves nothing outstanding', () => {
  checkHistories((game) => {
    const settledGame = settleGame(game);

    const closedGame = addRecords(settledGame, buildRecords(settledGame, PLAYER_IDS, 'paid'));

    expect(summarizeCollection(computeShares(closedGame))).toMatchObject({
      owedPaise: 0,
      refundPaise: 0,
      shortfallPaise: 0,
      surplusPaise: 0,
    });
  });
});
