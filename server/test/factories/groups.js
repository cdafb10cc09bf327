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

/** Joins as `account`, claiming the optional `guestId`. Returns the account with `membershipId`. */
export async function joinGroup(account, { inviteCode }, guestId) {
  const { group } = await readBody(account.post('/invites/join', { inviteCode, guestId }));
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

/** Returns the membership ids of `guestCount` new guests. */
export function createGuests(captain, group, guestCount) {
  return Promise.all(
    Array.from({ length: guestCount }, (_, index) =>
      createGuest(captain, group, `Guest ${index + 1}`),
    ),
  );
}

export async function getGroup(account, group) {
  return (await readBody(account.get(`/groups/${group.id}`))).group;
}

export function buildMemberPath(group, membershipId) {
  return `/groups/${group.id}/members/${membershipId}`;
}

/** Creates a captain who does not own `group`. */
export async function createCoCaptain(server, owner, group, userFields) {
  const member = await createMember(server, group, {
    displayName: 'Vikram Rathore',
    ...userFields,
  });
  await readBody(owner.patch(buildMemberPath(group, member.membershipId), { role: 'captain' }));
  return member;
}

export function removeMember(captain, group, membershipId) {
  return readBody(captain.delete(buildMemberPath(group, membershipId)));
}

export function leaveGroup(member, group) {
  return readBody(member.post(`/groups/${group.id}/leave`));
}
