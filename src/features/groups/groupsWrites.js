import { UNSENT_VERSION } from '../../sync/documentVersion';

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
      ...fields,
    }),
  },
};
