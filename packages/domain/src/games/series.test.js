import { computeNextOccurrence } from './series.js';

const SUNDAY_SERIES = { weekday: 0, timeOfDay: '07:00', latestOccurrenceDate: '2027-05-16' };

test('the next occurrence follows a latest occurrence that is still in the future', () => {
  expect(computeNextOccurrence(SUNDAY_SERIES, new Date('2027-05-10T10:00:00+05:30'))).toEqual({
    occurrenceDate: '2027-05-23',
    startsAt: '2027-05-23T01:30:00.000Z',
  });
});

test.each([
  ['2027-06-06T06:59:00+05:30', '2027-06-06'],
  ['2027-06-06T07:00:00+05:30', '2027-06-13'],
])('at %s the missed weeks are skipped and the next occurrence is %s', (now, expected) => {
  expect(computeNextOccurrence(SUNDAY_SERIES, new Date(now)).occurrenceDate).toBe(expected);
});

test('a changed weekday applies from the first date after the latest occurrence', () => {
  const series = { ...SUNDAY_SERIES, weekday: 3, timeOfDay: '00:30' };

  expect(computeNextOccurrence(series, new Date('2027-05-16T08:00:00+05:30'))).toEqual({
    occurrenceDate: '2027-05-19',
    startsAt: '2027-05-18T19:00:00.000Z',
  });
});
