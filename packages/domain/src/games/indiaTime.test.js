import { formatIndiaDay, formatIndiaTime, getIndiaFields } from './indiaTime.js';

test('getIndiaFields returns the next date after 18:30 UTC', () => {
  expect(getIndiaFields('2027-05-31T18:45:00Z')).toEqual({
    date: '2027-06-01',
    timeOfDay: '00:15',
    weekday: 2,
  });
});

test('formatIndiaDay names the weekday, day and month', () => {
  expect(formatIndiaDay('2027-05-01T19:00:00Z')).toBe('Sun 2 May');
});

test.each([
  ['2027-05-02T01:30:00Z', '7:00 am'],
  ['2027-05-02T06:35:00Z', '12:05 pm'],
  ['2027-05-02T18:30:00Z', '12:00 am'],
])('formatIndiaTime formats %s as "%s"', (time, expected) => {
  expect(formatIndiaTime(time)).toBe(expected);
});
