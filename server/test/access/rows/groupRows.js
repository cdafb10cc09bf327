import { randomUUID } from 'node:crypto';
import { buildGroupFields } from '../../factories/groups.js';
import { buildPollFields } from '../../factories/polls.js';
import { generateEmail } from '../../factories/users.js';
import { ANY_USER, CAPTAIN_WRITE, MEMBER_READ, MEMBER_WRITE, OWNER_WRITE } from './outcomes.js';

const UPI_FIELDS = { upiId: 'asha@okbank', upiQrPayload: 'upi://pay?pa=asha@okbank' };

// The example group's inviteCode is null.
const ANY_INVITEE = { ...ANY_USER, exampleViewer: '400 invalid_request' };

export const GROUP_ROWS = {
  listGroups: { expected: ANY_USER },
  getExampleGroup: { expected: ANY_USER },
  createGroup: { expected: ANY_USER, buildInput: () => ({ body: buildGroupFields(UPI_FIELDS) }) },
  getGroup: { expected: MEMBER_READ },
  updateGroup: {
    expected: CAPTAIN_WRITE,
    buildInput: () => ({ body: { name: 'Baner Futsal', sport: 'futsal' } }),
  },
  deleteGroup: { expected: OWNER_WRITE },
  transferGroup: {
    expected: OWNER_WRITE,
    buildInput: ({ membershipId }) => ({ body: { membershipId, ...UPI_FIELDS } }),
  },

  regenerateInviteCode: { expected: CAPTAIN_WRITE },
  sendInvite: { expected: CAPTAIN_WRITE, buildInput: () => ({ body: { email: generateEmail() } }) },
  previewInvite: {
    expected: ANY_INVITEE,
    buildInput: ({ inviteCode }) => ({ body: { inviteCode } }),
  },
  joinGroup: {
    expected: { ...ANY_INVITEE, removedMember: '403 member_removed' },
    buildInput: ({ inviteCode }) => ({ body: { inviteCode } }),
  },

  addGuest: {
    expected: CAPTAIN_WRITE,
    buildInput: () => ({ body: { id: randomUUID(), guestName: 'Sameer' } }),
  },
  renameGuest: {
    expected: CAPTAIN_WRITE,
    buildInput: ({ guestId }) => ({
      params: { membershipId: guestId },
      body: { guestName: 'Sameer' },
    }),
  },
  changeRole: { expected: CAPTAIN_WRITE, buildInput: () => ({ body: { role: 'captain' } }) },
  removeMember: { expected: CAPTAIN_WRITE },
  reverseClaim: { expected: CAPTAIN_WRITE },
  leaveGroup: { expected: { ...MEMBER_WRITE, owner: '409 owner_protected' } },
  getGameCounts: { expected: MEMBER_READ },

  createPoll: {
    expected: CAPTAIN_WRITE,
    buildInput: () => ({ body: buildPollFields({ closesAt: '2027-05-02T12:30:00.000Z' }) }),
  },
  castVote: { expected: MEMBER_WRITE, buildInput: () => ({ body: { optionIndex: 0 } }) },
  closePoll: { expected: CAPTAIN_WRITE },
  deletePoll: { expected: CAPTAIN_WRITE },
};
