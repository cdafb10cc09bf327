import { randomUUID } from 'node:crypto';
import { addDuration, DAY_MS, HOUR_MS } from '../../../clock.js';
import { createGroup } from '../../groups/groupsService.js';
import { insertMembership } from '../../members/membersQueries.js';
import { addGuest } from '../../members/membersService.js';
import { castVote, createPoll } from '../../polls/pollsService.js';

const GROUP_AGE_MS = 120 * DAY_MS;

/**
 * The first argument of the sample-data functions, which identify players by name.
 * @typedef {object} SampleGroup
 * @property {string} id
 * @property {Date} now
 * @property {Record<string, string>} membershipIdsByName
 * @property {(time: Date, name?: string) => object} buildContext Returns the service context of a
 *   member, by default the owner, who acts at `time`, or now if `time` is in the future.
 * @property {string[]} memberNames The players who have an account.
 */

/**
 * Creates a group in the transaction of `context`. The first `captainCount` of `memberNames` are
 * captains, and the first is the owner.
 * @returns {Promise<SampleGroup>}
 */
export async function createSampleGroup(context, usersByName, definition) {
  const { memberNames, guestNames = [], captainCount = 1, ...fields } = definition;
  const names = [...memberNames, ...guestNames];
  const [ownerName, ...otherNames] = names;
  const id = randomUUID();
  const membershipIdsByName = Object.fromEntries(names.map((name) => [name, randomUUID()]));
  const createdAt = addDuration(context.now, -GROUP_AGE_MS);

  function buildContext(time, name = ownerName) {
    return { ...context, user: usersByName[name], now: new Date(Math.min(time, context.now)) };
  }

  const membershipId = membershipIdsByName[ownerName];
  await createGroup(buildContext(createdAt), { ...fields, id, membershipId });
  for (const [index, name] of otherNames.entries()) {
    const joinedAt = addDuration(createdAt, (index + 1) * HOUR_MS);
    const membership = { id: membershipIdsByName[name], groupId: id, joinedAt };
    if (guestNames.includes(name)) {
      await addGuest(buildContext(joinedAt), id, { id: membership.id, guestName: name });
    } else {
      const role = memberNames.indexOf(name) < captainCount ? 'captain' : 'member';
      await insertMembership(context.database, {
        ...membership,
        userId: usersByName[name].id,
        role,
      });
    }
  }
  return { id, now: context.now, memberNames, membershipIdsByName, buildContext };
}

/** `voteCounts` has one count for each of `options`. The last members of the roster vote. */
export async function createSamplePoll(group, { createdAt, voteCounts, ...fields }) {
  const pollId = randomUUID();
  await createPoll(group.buildContext(createdAt), group.id, { ...fields, id: pollId });
  const optionIndexes = voteCounts.flatMap((count, index) => Array(count).fill(index));
  for (const [voteIndex, optionIndex] of optionIndexes.entries()) {
    const voterContext = group.buildContext(createdAt, group.memberNames.at(-1 - voteIndex));
    await castVote(voterContext, { groupId: group.id, pollId }, optionIndex);
  }
}
