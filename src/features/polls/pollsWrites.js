import { replaceVote } from '@toli/domain';
import { appendIfAbsent, updateById } from '../../utils/collections';

function buildPollUrl({ groupId, pollId }) {
  return `/groups/${groupId}/polls/${pollId}`;
}

export const POLL_WRITES = {
  createPoll: {
    buildRequest: ({ groupId, pollId, fields }) => ({
      method: 'POST',
      url: `/groups/${groupId}/polls`,
      data: { id: pollId, ...fields },
    }),
    describeWrite: ({ fields }) => ({
      icon: 'poll',
      title: 'Poll posted',
      caption: fields.question,
    }),
    applyToGroup: (group, { pollId, fields, authorId, createdAt }) => ({
      ...group,
      polls: appendIfAbsent(group.polls, {
        id: pollId,
        authorId,
        closesAt: null,
        isClosedEarly: false,
        createdAt,
        votes: [],
        ...fields,
      }),
    }),
  },
  castVote: {
    buildRequest: (payload) => ({
      method: 'PUT',
      url: `${buildPollUrl(payload)}/vote`,
      data: { optionIndex: payload.vote.optionIndex },
    }),
    describeWrite: ({ question, optionLabel }) => ({
      icon: 'poll',
      title: `Voted for ${optionLabel}`,
      caption: question,
    }),
    applyToGroup: (group, { pollId, vote }) => ({
      ...group,
      polls: group.polls.map((poll) =>
        poll.id === pollId ? { ...poll, votes: replaceVote(poll.votes, vote) } : poll,
      ),
    }),
  },
  closePoll: {
    buildRequest: (payload) => ({ method: 'POST', url: `${buildPollUrl(payload)}/close` }),
    describeWrite: ({ question }) => ({ icon: 'poll', title: 'Poll closed', caption: question }),
    applyToGroup: (group, { pollId, closesAt }) => ({
      ...group,
      polls: updateById(group.polls, pollId, { closesAt, isClosedEarly: true }),
    }),
  },
  deletePoll: {
    buildRequest: (payload) => ({ method: 'DELETE', url: buildPollUrl(payload) }),
    describeWrite: ({ question }) => ({ icon: 'poll', title: 'Poll deleted', caption: question }),
    applyToGroup: (group, { pollId }) => ({
      ...group,
      polls: group.polls.filter((poll) => poll.id !== pollId),
    }),
  },
};
