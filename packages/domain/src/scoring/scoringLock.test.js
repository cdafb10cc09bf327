import { canWriteEvents } from './scoringLock.js';

const LIVE_MATCH = { status: 'live', scorerId: 'arjun', scorerInstallationId: 'phone-1' };
const SCORER = { membershipId: 'arjun', installationId: 'phone-1', isCaptain: false };
const SECOND_PHONE = { ...SCORER, installationId: 'phone-2' };
const CAPTAIN = { membershipId: 'rohan', installationId: 'phone-3', isCaptain: true };
const MEMBER = { membershipId: 'imran', installationId: 'phone-4', isCaptain: false };

test.each([
  ['the scorer', true, SCORER],
  ['a second phone of the scorer', false, SECOND_PHONE],
  ['a captain', false, CAPTAIN],
])('in a live match, canWriteEvents for %s is %s', (title, expected, writer) => {
  expect(canWriteEvents(LIVE_MATCH, writer)).toBe(expected);
});

test('a null scorerInstallationId allows any phone of the scorer', () => {
  expect(canWriteEvents({ ...LIVE_MATCH, scorerInstallationId: null }, SECOND_PHONE)).toBe(true);
});

test.each([
  ['a second phone of the scorer', true, SECOND_PHONE],
  ['a captain', true, CAPTAIN],
  ['another member', false, MEMBER],
])('in a completed match, canWriteEvents for %s is %s', (title, expected, writer) => {
  expect(canWriteEvents({ ...LIVE_MATCH, status: 'completed' }, writer)).toBe(expected);
});
