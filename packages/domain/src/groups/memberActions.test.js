import { findMemberActionViolation } from './memberActions.js';

const MEMBERSHIPS = {
  owner: { id: 'rohan', userId: 'user-rohan', role: 'captain', guestName: null },
  actor: { id: 'vikram', userId: 'user-vikram', role: 'captain', guestName: 'Vicky' },
  member: { id: 'arjun', userId: 'user-arjun', role: 'member', guestName: null },
  claimant: { id: 'joel', userId: 'user-joel', role: 'member', guestName: 'Joel' },
  guest: { id: 'omkar', userId: null, role: 'guest', guestName: 'Omkar' },
};

test.each([
  ['renameGuest', 'guest', null],
  ['renameGuest', 'claimant', 'guest_required'],
  ['changeRole', 'actor', null],
  ['changeRole', 'guest', 'account_required'],
  ['changeRole', 'owner', 'owner_protected'],
  ['reverseClaim', 'claimant', null],
  ['reverseClaim', 'member', 'claim_required'],
  ['reverseClaim', 'guest', 'claim_required'],
  ['reverseClaim', 'actor', 'own_membership'],
  ['removeMember', 'guest', null],
  ['removeMember', 'owner', 'owner_protected'],
  ['removeMember', 'actor', 'own_membership'],
  ['leaveGroup', 'actor', null],
  ['leaveGroup', 'owner', 'owner_protected'],
  ['transferGroup', 'member', null],
  ['transferGroup', 'guest', 'account_required'],
])('the violation of %s on the %s is %s', (action, targetName, expectedCode) => {
  const target = {
    membership: MEMBERSHIPS[targetName],
    actor: MEMBERSHIPS.actor,
    ownerId: 'user-rohan',
  };

  expect(findMemberActionViolation(action, target)).toBe(expectedCode);
});
