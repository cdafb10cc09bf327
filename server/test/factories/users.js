import { randomUUID } from 'node:crypto';
import { createContext } from '../../src/context.js';
import { createSession } from '../../src/features/auth/authService.js';
import { createApiClient } from '../support/apiClient.js';

export function generateEmail() {
  return `player-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates a signed-in account. Returns its API client, with `user` and `token`. */
export async function createUser(server, fields = {}) {
  const {
    displayName = 'Asha Rao',
    email = generateEmail(),
    plan = 'free',
    planExpiresAt = null,
  } = fields;
  const { token, user } = await createSession(createContext(server.dependencies), email);
  await server.pool.query(
    'UPDATE users SET display_name = $2, plan = $3, plan_expires_at = $4 WHERE id = $1',
    [user.id, displayName, plan, planExpiresAt],
  );
  return {
    ...createApiClient(server.url, { Authorization: `Bearer ${token}` }),
    token,
    user: { ...user, displayName, plan, planExpiresAt },
  };
}
