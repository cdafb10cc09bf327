import { UNSENT_VERSION } from '../../sync/documentVersion';
import { updateMembership } from '../members/membersWrites';

export const GROUP_WRITES = {
  createGroup: {
    buildRequest: ({ groupId, membershipId, fields }) => ({
      method: 'POST',
      url: '/groups',
      data: { id: groupId, membershipId, ...fields },
    }),
    describeWrite: ({ fields }) => ({
      icon: 'account-group-outline',
      title: `${fields.name} created`,
    }),
    buildGroup: ({ groupId, membershipId, fields, owner, createdAt }) => ({
      id: groupId,
      version: UNSENT_VERSION,
      inviteCode: null,
      upiQrPayload: null,
      ownerId: owner.id,
      isExample: false,
      createdAt,
      memberships: [
        {
          id: membershipId,
          userId: owner.id,
          name: owner.displayName,
          guestName: null,
          role: 'captain',
          joinedAt: createdAt,
          isArchived: false,
        },
      ],
      polls: [],
      ...fields,
    }),
  },
  updateGroup: {
    buildRequest: ({ groupId, changes }) => ({
      method: 'PATCH',
      url: `/groups/${groupId}`,
      data: changes,
    }),
    describeWrite: ({ groupName }) => ({ icon: 'pencil-outline', title: `${groupName} edited` }),
    applyToGroup: (group, { changes }) => ({ ...group, ...changes }),
  },
  regenerateInviteCode: {
    buildRequest: ({ groupId }) => ({ method: 'POST', url: `/groups/${groupId}/invite-code` }),
    describeWrite: ({ groupName }) => ({
      icon: 'refresh',
      title: 'New invite code',
      caption: groupName,
    }),
    // The server generates the code. The old one is hidden, so that it is not shared meanwhile.
    applyToGroup: (group) => ({ ...group, inviteCode: null }),
  },
  transferGroup: {
    buildRequest: ({ groupId, membershipId, upiFields }) => ({
      method: 'POST',
      url: `/groups/${groupId}/transfer`,
      data: { membershipId, ...upiFields },
    }),
    describeWrite: ({ groupName, playerName }) => ({
      icon: 'swap-horizontal',
      title: `Handed over to ${playerName}`,
      caption: groupName,
    }),
    applyToGroup: (group, { membershipId, ownerId, upiFields }) => ({
      ...updateMembership(group, membershipId, { role: 'captain' }),
      ownerId,
      ...upiFields,
    }),
  },
  leaveGroup: {
    buildRequest: ({ groupId }) => ({ method: 'POST', url: `/groups/${groupId}/leave` }),
    describeWrite: ({ groupName }) => ({ icon: 'logout', title: `Left ${groupName}` }),
    applyToGroup: (group, { membershipId }) =>
      updateMembership(group, membershipId, { isArchived: true }),
  },
};
