import {
  findDuplicateOptionIndex,
  getFirstName,
  isPollOpen,
  normalizeText,
  POLL_LIMITS,
} from '@toli/domain';
import { ApiError, createNotFoundError } from '../../apiError.js';
import { parseField } from '../../parseField.js';
import { lockGroup, requireCaptain } from '../groups/groupAccess.js';
import { notifyGroup } from '../notifications/notify.js';
import * as queries from './pollsQueries.js';

/** Returns the normalized `options`, or null if one is blank or repeats another. */
function parseDistinctOptions(options) {
  const labels = options.map(normalizeText);
  return labels.includes('') || findDuplicateOptionIndex(labels) !== -1 ? null : labels;
}

async function getPoll({ database }, groupId, pollId) {
  const poll = await queries.findPoll(database, groupId, pollId);
  if (!poll) throw createNotFoundError('pollId', pollId);
  return poll;
}

async function requirePollCapacity({ database, now }, groupId) {
  const maxCount = POLL_LIMITS.maxOpenPollCount;
  if ((await queries.countOpenPolls(database, groupId, now)) >= maxCount) {
    throw new ApiError(409, 'poll_limit_reached', `group ${groupId} has ${maxCount} open polls`);
  }
}

export async function createPoll(context, groupId, fields) {
  const { database, user, now } = context;
  const group = await lockGroup(context, groupId);
  requireCaptain(group.actor);
  const poll = {
    id: fields.id,
    groupId,
    authorId: group.actor.id,
    question: parseField(fields, 'question', normalizeText),
    options: parseField(fields, 'options', parseDistinctOptions),
    closesAt: fields.closesAt,
    createdAt: now,
  };
  if (!isPollOpen(poll, now)) {
    throw new ApiError(400, 'closing_time_passed', `closesAt ${poll.closesAt} is in the past`);
  }
  await requirePollCapacity(context, groupId);

  await queries.insertPoll(database, poll);
  await notifyGroup(context, {
    type: 'poll_created',
    groupId,
    authorId: user.id,
    title: `${getFirstName(user.displayName)} asks: ${poll.question}`,
    body: `Poll in ${group.name}`,
    subject: { pollId: poll.id },
  });
}

/** Stores the user's one vote, replacing any earlier vote in the poll. */
export async function castVote(context, { groupId, pollId }, optionIndex) {
  const { database, user, now } = context;
  await lockGroup(context, groupId);
  const poll = await getPoll(context, groupId, pollId);
  if (!isPollOpen(poll, now)) {
    throw new ApiError(409, 'poll_closed', `poll ${pollId} closed at ${poll.closesAt}`);
  }
  if (optionIndex >= poll.options.length) {
    const message = `optionIndex ${optionIndex} is out of range for ${poll.options.length} options`;
    throw new ApiError(400, 'invalid_field', message, { field: 'optionIndex' });
  }
  await queries.upsertVote(database, { pollId, userId: user.id, optionIndex, votedAt: now });
}

export async function closePoll(context, { groupId, pollId }) {
  const { database, now } = context;
  const group = await lockGroup(context, groupId);
  requireCaptain(group.actor);
  const poll = await getPoll(context, groupId, pollId);
  if (isPollOpen(poll, now)) await queries.closePoll(database, pollId, now);
}

export async function deletePoll(context, { groupId, pollId }) {
  const group = await lockGroup(context, groupId);
  requireCaptain(group.actor);
  await queries.deletePoll(context.database, groupId, pollId);
}
