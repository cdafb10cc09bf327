/** The id is the lower-case first name, and the user id is `user-<id>`. */
export function buildMembership(name, role = 'member') {
  const id = name.split(' ')[0].toLowerCase();
  const isGuest = role === 'guest';
  return {
    id,
    userId: isGuest ? null : `user-${id}`,
    name,
    guestName: isGuest ? name : null,
    role,
    joinedAt: '2027-01-01T00:00:00.000Z',
    isArchived: false,
  };
}

/** Rohan is the owner and captain, Arjun and Imran are members, and Omkar is a guest. */
export function buildGroup(overrides) {
  return {
    id: 'group-1',
    version: 1,
    name: 'Baner Sunday Cricket',
    sport: 'cricket',
    inviteCode: 'K7M4QX',
    upiId: 'rohan.k@okbank',
    upiQrPayload: null,
    ownerId: 'user-rohan',
    isExample: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    memberships: [
      buildMembership('Rohan Kulkarni', 'captain'),
      buildMembership('Arjun Nair'),
      buildMembership('Imran Shaikh'),
      buildMembership('Omkar Jadhav', 'guest'),
    ],
    polls: [],
    ...overrides,
  };
}

/** An open poll by Rohan, with no votes and no closing time. */
export function buildPoll(overrides) {
  return {
    id: 'poll-1',
    authorId: 'rohan',
    question: 'Tennis ball or leather?',
    options: ['Tennis ball', 'Leather'],
    closesAt: null,
    isClosedEarly: false,
    createdAt: '2027-04-01T00:00:00.000Z',
    votes: [],
    ...overrides,
  };
}
