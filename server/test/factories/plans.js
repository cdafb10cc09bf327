import { randomUUID } from 'node:crypto';
import { getUsageMonth } from '@toli/domain';
import { readBody } from '../support/apiClient.js';
import { buildGroupFields } from './groups.js';

/** Returns a receipt that the fake ReceiptVerifier accepts. A lifetime one has no `expiresAt`. */
export function buildReceipt(productId, expiresAt = '') {
  return `fake ${productId} ${randomUUID()} ${expiresAt}`.trim();
}

/** Creates another group that `owner` owns. */
export async function createOwnedGroup(owner, overrides) {
  return (await readBody(owner.post('/groups', buildGroupFields(overrides)))).group;
}

/** Sets the usage of `account` in the server clock's month, and announces nothing. */
export function setUsage(server, account, { gamesCreated, bonusUsed = false }) {
  return server.pool.query(
    `INSERT INTO usage_months (user_id, month, games_created, bonus_used) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, month) DO UPDATE SET games_created = $3, bonus_used = $4`,
    [account.user.id, getUsageMonth(server.clock.getNow()), gamesCreated, bonusUsed],
  );
}

export async function getUsage(account) {
  return (await readBody(account.get('/usage'))).usage;
}
