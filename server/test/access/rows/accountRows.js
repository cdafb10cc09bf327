import { buildReceipt } from '../../factories/plans.js';
import { generateEmail } from '../../factories/users.js';
import { ANY_USER, PUBLIC } from './outcomes.js';

export const ACCOUNT_ROWS = {
  sendSignInCode: { expected: PUBLIC, buildInput: () => ({ body: { email: generateEmail() } }) },
  verifySignInCode: {
    expected: PUBLIC,
    async buildInput(ids, { anonymous, inbox }) {
      const email = generateEmail();
      await anonymous.post('/auth/code', { email });
      return { body: { email, code: inbox.getSignInCode(email) } };
    },
  },
  endSession: { expected: ANY_USER },
  getUser: { expected: ANY_USER },
  updateUser: {
    expected: ANY_USER,
    buildInput: () => ({
      body: { displayName: 'Asha', upiId: 'asha@okbank', isEmailEnabled: false },
    }),
  },
  deleteUser: { expected: { ...ANY_USER, owner: '409 owned_groups_remain' } },
  getHome: { expected: ANY_USER },
  getDues: { expected: ANY_USER },
  listNotifications: { expected: ANY_USER },
  markNotificationsRead: {
    expected: ANY_USER,
    buildInput: () => ({ body: { firstId: 0, lastId: 1000 } }),
  },
  registerPushToken: { expected: ANY_USER, buildInput: () => ({ body: { token: 'device-1' } }) },
  getUsage: { expected: ANY_USER },
  listCountedGames: { expected: ANY_USER },
  redeemReceipt: {
    expected: ANY_USER,
    buildInput: () => ({
      body: { receipt: buildReceipt('club_lifetime') },
    }),
  },
};
