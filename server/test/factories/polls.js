import { randomUUID } from 'node:crypto';
import { readBody } from '../support/apiClient.js';

export function buildPollFields(overrides = {}) {
  return {
    id: randomUUID(),
    question: 'Tennis ball or leather?',
    options: ['Tennis ball', 'Leather'],
    ...overrides,
  };
}

/** Returns the new poll's `id` and its API `path`. */
export async function createPoll(captain, group, overrides) {
  const fields = buildPollFields(overrides);
  await readBody(captain.post(`/groups/${group.id}/polls`, fields));
  return { id: fields.id, path: `/groups/${group.id}/polls/${fields.id}` };
}

export function castVote(account, poll, optionIndex) {
  return readBody(account.put(`${poll.path}/vote`, { optionIndex }));
}
