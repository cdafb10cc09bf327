import { appendIfAbsent, updateById } from '../../utils/collections';

function buildMemberUrl({ groupId, membershipId }) {
  return `/groups/${groupId}/members/${membershipId}`;
}

function buildGuestRequest({ groupId, membershipId, guestName, isArchived }) {
  return {
    method: 'POST',
    url: `/groups/${groupId}/guests`,
    data: { id: membershipId, guestName, isArchived },
  };
}

export function updateMembership(group, membershipId, changes) {
  return { ...group, memberships: updateById(group.memberships, membershipId, changes) };
}

export const MEMBER_WRITES = {
  addGuest: {
    buildRequest: buildGuestRequest,
    // The attendance, matches and payments queued after a refused guest still need its membership.
    buildFallbackRequest: (payload, { code }) =>
      code === 'plan_limit_reached' ? buildGuestRequest({ ...payload, isArchived: true }) : null,
    describeWrite: ({ guestName }) => ({
      icon: 'account-plus-outline',
      title: `${guestName} added as a guest`,
    }),
    applyToGroup: (group, { membershipId, guestName, joinedAt }) => ({
      ...group,
      memberships: appendIfAbsent(group.memberships, {
        id: membershipId,
        userId: null,
        name: guestName,
        guestName,
        role: 'guest',
        joinedAt,
        isArchived: false,
      }),
    }),
  },
  renameGuest: {
    buildRequest: ({ groupId, membershipId, guestName }) => ({
      method: 'PATCH',
      url: `/groups/${groupId}/guests/${membershipId}`,
      data: { guestName },
    }),
    describeWrite: ({ playerName, guestName }) => ({
      icon: 'pencil-outline',
      title: `${playerName} renamed to ${guestName}`,
    }),
    applyToGroup: (group, { membershipId, guestName }) =>
      updateMembership(group, membershipId, { guestName, name: guestName }),
  },
  changeRole: {
    buildRequest: (payload) => ({
      method: 'PATCH',
      url: buildMemberUrl(payload),
      data: { role: payload.role },
    }),
    describeWrite: ({ playerName, role }) => ({
      icon: 'shield-star-outline',
      title: `${playerName} made a ${role}`,
    }),
    applyToGroup: (group, { membershipId, role }) =>
      updateMembership(group, membershipId, { role }),
  },
  reverseClaim: {
    buildRequest: (payload) => ({ method: 'DELETE', url: `${buildMemberUrl(payload)}/claim` }),
    describeWrite: ({ guestName }) => ({ icon: 'undo', title: `${guestName} is a guest again` }),
    applyToGroup: (group, { membershipId, guestName }) =>
      updateMembership(group, membershipId, { userId: null, role: 'guest', name: guestName }),
  },
  removeMember: {
    buildRequest: (payload) => ({ method: 'DELETE', url: buildMemberUrl(payload) }),
    describeWrite: ({ playerName }) => ({
      icon: 'account-remove-outline',
      title: `${playerName} removed`,
    }),
    applyToGroup: (group, { membershipId }) =>
      updateMembership(group, membershipId, { isArchived: true }),
  },
};
