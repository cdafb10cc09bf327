import { buildPlayerIds } from '../../test/moneyFactories.js';
import { computeSplit, estimateSplit, isMissingPayers, isSplitEstimated } from './split.js';

test('the cost is divided equally among the attendees', () => {
  const split = computeSplit({ totalCostPaise: 70000, attendeeIds: buildPlayerIds(7) });

  expect(split.sharePaise).toBe(10000);
});

test('a share is rounded up to a whole rupee and the surplus is reported', () => {
  const split = computeSplit({ totalCostPaise: 180000, attendeeIds: buildPlayerIds(13) });

  expect(split).toMatchObject({ sharePaise: 13900, roundingPaise: 700 });
});

test('a fixed sponsor reduces the cost and is not a payer', () => {
  const split = computeSplit({
    totalCostPaise: 70000,
    attendeeIds: buildPlayerIds(7),
    sponsors: [{ membershipId: 'player-0', mode: 'fixed', amountPaise: 21000 }],
  });

  expect(split.payerIds).toHaveLength(6);
  expect(split.sharePaise).toBe(8200);
});

test('a full sponsor makes every share 0', () => {
  const split = computeSplit({
    totalCostPaise: 70000,
    attendeeIds: buildPlayerIds(7),
    sponsors: [{ membershipId: 'player-0', mode: 'full', amountPaise: null }],
  });

  expect(split.sharePaise).toBe(0);
});

test('remainingPaise is 0 when fixed sponsors exceed the cost', () => {
  const split = computeSplit({
    totalCostPaise: 70000,
    attendeeIds: buildPlayerIds(7),
    sponsors: [{ membershipId: 'player-0', mode: 'fixed', amountPaise: 90000 }],
  });

  expect(split.remainingPaise).toBe(0);
});

test('sharePaise is 0 without payers', () => {
  const split = computeSplit({ totalCostPaise: 70000, attendeeIds: [] });

  expect(split).toMatchObject({ payerIds: [], sharePaise: 0, roundingPaise: 0 });
});

test('a cost without payers is reported', () => {
  expect(isMissingPayers(computeSplit({ totalCostPaise: 70000, attendeeIds: [] }))).toBe(true);
});

test('an estimate counts each sponsor as one of the players', () => {
  const split = estimateSplit({
    totalCostPaise: 240000,
    playerCount: 14,
    sponsors: [{ membershipId: 'player-0', mode: 'fixed', amountPaise: 40000 }],
  });

  expect(split).toMatchObject({ payerCount: 13, sharePaise: 15400 });
});

test.each([
  ['scheduled', '2027-05-02T01:29:00Z', true],
  ['scheduled', '2027-05-02T01:30:00Z', false],
  ['completed', '2027-05-02T01:29:00Z', false],
])('isSplitEstimated for a %s game at %s is %s', (status, time, expected) => {
  const game = { status, startsAt: '2027-05-02T01:30:00Z' };

  expect(isSplitEstimated(game, new Date(time))).toBe(expected);
});
