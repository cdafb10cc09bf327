import { partitionGoingIds } from './attendance.js';
import {
  applyRsvp,
  countOpenSpots,
  getRsvpStatus,
  groupIdsByRsvpStatus,
  listPromotedIds,
} from './rsvps.js';

const FULL_GAME = {
  playerCap: 2,
  rsvps: [
    { membershipId: 'asha', response: 'going' },
    { membershipId: 'bala', response: 'going' },
    { membershipId: 'chitra', response: 'going' },
    { membershipId: 'dev', response: 'going' },
    { membershipId: 'esha', response: 'not_going' },
  ],
};

test.each([
  ['asha', 'going'],
  ['chitra', 'waitlisted'],
  ['esha', 'not_going'],
  ['farhan', 'unanswered'],
])('the status of %s is %s', (membershipId, expected) => {
  expect(getRsvpStatus(FULL_GAME, membershipId)).toBe(expected);
});

test('a repeated reply leaves the game unchanged', () => {
  expect(applyRsvp(FULL_GAME, { membershipId: 'asha', response: 'going' })).toBe(FULL_GAME);
});

test('a withdrawal promotes only the first waitlisted player', () => {
  const game = applyRsvp(FULL_GAME, { membershipId: 'asha', response: 'not_going' });

  expect(listPromotedIds(FULL_GAME, game)).toEqual(['chitra']);
});

test('a player who withdraws and replies again is last on the waitlist', () => {
  const withdrawnGame = applyRsvp(FULL_GAME, { membershipId: 'asha', response: 'not_going' });

  const game = applyRsvp(withdrawnGame, { membershipId: 'asha', response: 'going' });

  expect(partitionGoingIds(game).waitlistIds).toEqual(['dev', 'asha']);
});

test.each([
  [2, 0],
  [6, 2],
  [null, Infinity],
])('with playerCap %s and four going, countOpenSpots is %s', (playerCap, expected) => {
  expect(countOpenSpots({ ...FULL_GAME, playerCap })).toBe(expected);
});

test('groupIdsByRsvpStatus lists roster players without a reply as unanswered', () => {
  const rosterIds = ['asha', 'bala', 'chitra', 'dev', 'esha', 'farhan'];

  expect(groupIdsByRsvpStatus(FULL_GAME, rosterIds)).toEqual({
    going: ['asha', 'bala'],
    waitlisted: ['chitra', 'dev'],
    not_going: ['esha'],
    unanswered: ['farhan'],
  });
});
