import { findDuplicateOptionIndex, isPollOpen, replaceVote, tallyVotes } from './polls.js';

const NOW = new Date('2027-05-01T10:00:00.000Z');

function buildPoll(optionIndexes) {
  return {
    options: ['Tennis ball', 'Leather', 'Tape ball'],
    votes: optionIndexes.map((optionIndex, index) => ({ userId: `user-${index}`, optionIndex })),
  };
}

test.each([
  [{ closesAt: null }, true],
  [{ closesAt: '2027-05-01T10:00:00.001Z' }, true],
  [{ closesAt: '2027-05-01T10:00:00.000Z' }, false],
  [{ closesAt: '2027-05-01T10:02:00.000Z', isClosedEarly: true }, false],
])('isPollOpen(%j) is %s', (poll, expected) => {
  expect(isPollOpen(poll, NOW)).toBe(expected);
});

test.each([
  [['Leather', 'Tennis'], -1],
  [['Tape ball', 'Leather', ' tape  BALL'], 2],
  [['Leather', '', ' '], -1],
])('findDuplicateOptionIndex(%j) is %i', (options, expected) => {
  expect(findDuplicateOptionIndex(options)).toBe(expected);
});

test('replaceVote keeps one vote for each user', () => {
  expect(replaceVote(buildPoll([0, 0]).votes, { userId: 'user-0', optionIndex: 2 })).toEqual([
    { userId: 'user-1', optionIndex: 0 },
    { userId: 'user-0', optionIndex: 2 },
  ]);
});

test('tallyVotes gives each option its voters and its fraction of the votes', () => {
  expect(tallyVotes(buildPoll([0, 1, 0, 0]))).toEqual([
    {
      label: 'Tennis ball',
      voterIds: ['user-0', 'user-2', 'user-3'],
      voteFraction: 0.75,
      isLeading: true,
    },
    { label: 'Leather', voterIds: ['user-1'], voteFraction: 0.25, isLeading: false },
    { label: 'Tape ball', voterIds: [], voteFraction: 0, isLeading: false },
  ]);
});

test('tied options all lead', () => {
  expect(tallyVotes(buildPoll([0, 2])).map((tally) => tally.isLeading)).toEqual([
    true,
    false,
    true,
  ]);
});

test('no option leads without votes', () => {
  expect(tallyVotes(buildPoll([]))[0]).toMatchObject({ voteFraction: 0, isLeading: false });
});
