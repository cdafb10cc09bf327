import { appendIfAbsent } from '../../utils/collections';

export const MEMBER_WRITES = {
  addGuest: {
    buildRequest: ({ groupId, membershipId, guestName }) => ({
      method: 'POST',
      url: `/groups/${groupId}/guests`,
      data: { id: membershipId, guestName },
    }),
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
};
