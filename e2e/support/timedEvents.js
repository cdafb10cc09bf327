import {
  buildCard,
  buildRaid,
  buildScore,
  PERIOD_ENDED,
  PERIOD_STARTED,
} from '../../packages/domain/test/timedFactories.js';

export function buildPeriodStart(elapsedMinutes) {
  return {
    ...PERIOD_STARTED,
    occurredAt: new Date(Date.now() - elapsedMinutes * 60_000).toISOString(),
  };
}

/** Team A leads 3–2 in the 39th minute. */
export function listFootballEvents({ A, B }) {
  return [
    PERIOD_STARTED,
    buildScore('A', { scorerId: A[1], clock: '6' }),
    buildScore('B', { scorerId: B[1], assistId: B[0], clock: '14' }),
    buildScore('A', { scorerId: A[2], assistId: A[3], clock: '21' }),
    PERIOD_ENDED,
    buildPeriodStart(13),
    buildScore('B', { scorerId: B[0], kind: 'penalty_goal', clock: '29' }),
    buildCard('B', { playerId: B[2], clock: '33' }),
    buildScore('A', { scorerId: A[1], assistId: A[2], clock: '36' }),
  ];
}

/** Returns one event a minute from `buildEvent(minute)`, with a break every `periodMinutes`. */
function listMinuteEvents({ minuteCount, periodMinutes }, buildEvent) {
  const listEvents = (_, index) => {
    const periodEvents = [index > 0 && PERIOD_ENDED, buildPeriodStart(minuteCount - index - 0.5)];
    return [...(index % periodMinutes === 0 ? periodEvents : []), buildEvent(index + 1)];
  };
  return Array.from({ length: minuteCount }, listEvents).flat().filter(Boolean);
}

const BASKET_TEAMS = 'ABBABBABAABAAABABBBABABAABABBAAABABAA';
const BASKET_KINDS = ['field_goal', 'three_pointer', 'field_goal', 'free_throw', 'field_goal'];
const SCORER_INDEXES = [1, 0, 2, 1, 3, 0, 1];

/** The fourth quarter is running. */
export function listBasketballEvents(ids) {
  return listMinuteEvents({ minuteCount: BASKET_TEAMS.length, periodMinutes: 10 }, (minute) => {
    const team = BASKET_TEAMS[minute - 1];
    return buildScore(team, {
      kind: BASKET_KINDS[minute % BASKET_KINDS.length],
      scorerId: ids[team][SCORER_INDEXES[minute % SCORER_INDEXES.length]],
      clock: String(minute),
    });
  });
}

// A digit is the number of touches, `b` is a bonus and `t` is a tackle. Team A raids first.
const RAID_RESULTS = 'b1b12t1t1t1bb2t1t2110211b22t021t';

/** The second half is running, and team A has just made a tackle. */
export function listKabaddiEvents(ids) {
  return listMinuteEvents({ minuteCount: RAID_RESULTS.length, periodMinutes: 20 }, (minute) => {
    const [team, opponent] = minute % 2 === 1 ? ['A', 'B'] : ['B', 'A'];
    const result = RAID_RESULTS[minute - 1];
    const hasTackler = result === 't' && minute < RAID_RESULTS.length;
    return buildRaid(team, {
      points: Number(result) || 0,
      hasBonus: result === 'b',
      isRaiderOut: result === 't',
      scorerId: ids[team][SCORER_INDEXES[minute % SCORER_INDEXES.length]],
      tacklerId: hasTackler ? ids[opponent][3 + (minute % 3)] : undefined,
      clock: String(minute),
    });
  });
}
