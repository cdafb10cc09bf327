import { normalizeText } from '../input/text.js';

export const POLL_LIMITS = {
  minOptionCount: 2,
  maxOptionCount: 6,
  maxOptionLength: 60,
  maxQuestionLength: 200,
  maxOpenPollCount: 10,
};

/** `isClosedEarly` also closes the poll on a phone whose clock is behind the server's. */
export function isPollOpen({ closesAt, isClosedEarly }, now) {
  return !isClosedEarly && (!closesAt || new Date(closesAt) > now);
}

/** Returns the index of the first option that repeats an earlier one, or -1. Blanks are skipped. */
export function findDuplicateOptionIndex(options) {
  const keys = options.map((option) => normalizeText(option).toLowerCase());
  return keys.findIndex((key, index) => key !== '' && keys.indexOf(key) < index);
}

/** Returns `votes` with `vote` as the only vote of `vote.userId`. */
export function replaceVote(votes, vote) {
  return [...votes.filter(({ userId }) => userId !== vote.userId), vote];
}

/** Returns `{ label, voterIds, voteFraction, isLeading }` for each option. Tied options all lead. */
export function tallyVotes({ options, votes }) {
  const voterIdsByOption = options.map((label, optionIndex) =>
    votes.filter((vote) => vote.optionIndex === optionIndex).map((vote) => vote.userId),
  );
  const maxVoteCount = Math.max(...voterIdsByOption.map((voterIds) => voterIds.length));
  return voterIdsByOption.map((voterIds, optionIndex) => ({
    label: options[optionIndex],
    voterIds,
    voteFraction: votes.length === 0 ? 0 : voterIds.length / votes.length,
    isLeading: maxVoteCount > 0 && voterIds.length === maxVoteCount,
  }));
}
