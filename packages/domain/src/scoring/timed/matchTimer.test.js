import {
  buildScore,
  findViolation,
  MATCH_ENDED,
  PERIOD_STARTED,
  playMatch,
  TWO_PERIODS,
} from '../../../test/timedFactories.js';
import { getClockAt, readTimer } from './matchTimer.js';

function buildTime(timeOfDay) {
  return `2027-05-02T${timeOfDay}.000Z`;
}

/** `timerEvents` are `[type, timeOfDay]`. */
function playTimer(sport, timerEvents) {
  const events = timerEvents.map(([type, timeOfDay]) => ({
    type,
    occurredAt: buildTime(timeOfDay),
  }));
  return playMatch(sport, events);
}

const KICK_OFF = ['period_started', '07:00:00'];

test('the clock is derived from the timestamp of period_started', () => {
  const state = playTimer('football', [KICK_OFF]);

  expect(readTimer(state, buildTime('07:12:05'))).toEqual({ text: '12:05', isTimeUp: false });
});

test('a paused clock does not advance', () => {
  const state = playTimer('football', [KICK_OFF, ['clock_paused', '07:03:00']]);

  expect(readTimer(state, buildTime('09:00:00')).text).toBe('03:00');
});

test('a resumed clock excludes the pause', () => {
  const state = playTimer('kabaddi', [
    KICK_OFF,
    ['clock_paused', '07:03:00'],
    ['clock_resumed', '07:10:00'],
  ]);

  expect(readTimer(state, buildTime('07:11:30')).text).toBe('04:30');
});

test('the second half starts at the nominal length of the first', () => {
  const state = playTimer('football', [
    KICK_OFF,
    ['period_ended', '07:27:00'],
    ['period_started', '07:35:00'],
  ]);

  expect(readTimer(state, buildTime('07:48:12')).text).toBe('38:12');
});

test('match_ended stops the clock', () => {
  const state = playTimer('football', [KICK_OFF, ['match_ended', '07:20:00']]);

  expect(readTimer(state, buildTime('08:00:00')).text).toBe('20:00');
});

test('a reading before the start timestamp is 00:00', () => {
  expect(readTimer(playTimer('football', [KICK_OFF]), buildTime('06:59:00')).text).toBe('00:00');
});

test.each([
  ['07:02:30', { text: '07:30', isTimeUp: false }],
  ['07:11:00', { text: '00:00', isTimeUp: true }],
])('a 10-minute countdown from 07:00:00 reads at %s as %j', (timeOfDay, expected) => {
  expect(readTimer(playTimer('basketball', [KICK_OFF]), buildTime(timeOfDay))).toEqual(expected);
});

test.each([
  ['07:00:00', '1'],
  ['07:05:59', '6'],
  ['07:24:59', '25'],
  ['07:26:10', '25+2'],
  ['23:00:00', '25+99'],
])('an event at %s in a 25-minute half from 07:00:00 has clock %s', (timeOfDay, expected) => {
  expect(getClockAt(playTimer('football', [KICK_OFF]), buildTime(timeOfDay))).toBe(expected);
});

test('a period cannot start while another is running', () => {
  const state = playMatch('football', [PERIOD_STARTED]);

  expect(findViolation(state, PERIOD_STARTED)).toBe('The clock has already started.');
});

test('a period cannot start after the match has ended', () => {
  const state = playMatch('football', [...TWO_PERIODS, MATCH_ENDED]);

  expect(findViolation(state, PERIOD_STARTED)).toBe('This match is over.');
});

test('a clock after the current period is refused', () => {
  const state = playMatch('football', [PERIOD_STARTED]);

  expect(findViolation(state, buildScore('A', { clock: '27' }))).toBe(
    'The 1st half ends at minute 25. Write added time as 25+2.',
  );
});
