import { buildCostedGame } from '../../test/moneyFactories.js';
import { canManagePayments } from './paymentAccess.js';

test.each([
  [{ id: 'player-0', role: 'captain', isArchived: false }, true],
  [{ id: 'player-0', role: 'captain', isArchived: true }, false],
  [{ id: 'player-0', role: 'member', isArchived: false }, false],
  [{ id: 'collector', role: 'member', isArchived: true }, true],
])('canManagePayments for %j is %s', (membership, expected) => {
  expect(canManagePayments(buildCostedGame(), membership)).toBe(expected);
});
