import { randomUUID } from 'node:crypto';
import { findUserMembership } from '@toli/domain';
import { readBody } from '../support/apiClient.js';
import { createUser } from './users.js';

export function buildGroupFields(overrides = {}) {
  return {
    id: randomUUID(),
    membershipId: randomUUID(),
    name: 'Baner Sunday Cricket',
    sport: 'cricket',
    upiId: 'rohan.k@okbank',
    ...overrides,
  };
}

/** Creates a group and its owner. Returns `{ group, captain }`; `captain` has `membershipId`. */
export async function createGroup(server, { owner: ownerFields, ...overrides } = {}) {
  const owner = await createUser(server, { displayName: 'Rohan Kulkarni', ...ownerFields });
  const fields = buildGroupFields(overrides);
  const { group } = await readBody(owner.post('/groups', fields));
  return { group, captain: { ...owner, membershipId: fields.membershipId } };
}

/** Joins `group` as `account`. Returns the account with its `membershipId`. */
export async function joinGroup(account, { inviteCode }) {
  const { group } = await readBody(account.post('/invites/join', { inviteCode }));
  return { ...account, membershipId: findUserMembership(group, account.user.id).id };
}

export async function createMember(server, group, userFields) {
  return joinGroup(await createUser(server, userFields), group);
}

/** Returns the membership id of the new guest. */
export async function createGuest(captain, group, guestName = 'Omkar Jadhav') {
  const id = randomUUID();
  await readBody(captain.post(`/groups/${group.id}/guests`, { id, guestName }));
  return id;
}
