import { applyAttendance, listAttendeeIds, partitionGoingIds } from './attendance.js';

const RSVPS = [
  { membershipId: 'asha', response: 'going', attended: false },
  { membershipId: 'bala', response: 'not_going', attended: true },
  { membershipId: 'chitra', response: 'going', attended: true },
];

test('going replies beyond playerCap are waitlisted in order', () => {
  expect(partitionGoingIds({ rsvps: RSVPS, playerCap: 1 })).toEqual({
    goingIds: ['asha'],
    waitlistIds: ['chitra'],
  });
});

test('the attendees are those going until attendance is saved', () => {
  const game = { rsvps: RSVPS, playerCap: null, isAttendanceSaved: false };

  expect(listAttendeeIds(game)).toEqual(['asha', 'chitra']);
});

test('the attendees are those marked present once attendance is saved', () => {
  const game = { rsvps: RSVPS, playerCap: 1, isAttendanceSaved: true };

  expect(listAttendeeIds(game)).toEqual(['bala', 'chitra']);
});

test('applyAttendance keeps replies and adds an attendee who did not reply', () => {
  const game = applyAttendance({ rsvps: RSVPS }, { attendeeIds: ['dev', 'asha'] });

  expect(game.rsvps).toEqual([
    { membershipId: 'asha', response: 'going', attended: true },
    { membershipId: 'bala', response: 'not_going', attended: false },
    { membershipId: 'chitra', response: 'going', attended: false },
    { membershipId: 'dev', response: null, attended: true },
  ]);
});
