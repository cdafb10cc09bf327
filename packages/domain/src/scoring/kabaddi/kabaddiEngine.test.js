import {
  buildPlayers,
  buildRaid,
  buildTechnicalPoint,
  findViolation,
  MATCH_ENDED,
  PERIOD_ENDED,
  PERIOD_STARTED,
  playMatch,
} from '../../../test/timedFactories.js';
import { getMatchOutcome } from '../matchState.js';
import { kabaddiEngine } from './kabaddiEngine.js';
import { getMat, getRaidingTeam } from './kabaddiState.js';
import { countOnMat } from './raid.js';

function playKabaddi(events, playerCounts = { A: 7, B: 7 }) {
  return playMatch('kabaddi', events, { players: buildPlayers(playerCounts) });
}

/** Returns the score and the players on the mat, each as `[A, B]`. */
function summarizeState(state) {
  const mat = getMat(state);
  return { score: [state.score.A, state.score.B], onMat: [countOnMat(mat.A), countOnMat(mat.B)] };
}

describe('seven a side', () => {
  test('each touch scores 1 and removes a defender', () => {
    const state = playKabaddi([buildRaid('A', { points: 2 })]);

    expect(summarizeState(state)).toEqual({ score: [2, 0], onMat: [7, 5] });
  });

  test('a tackle scores 1, removes the raider and revives a defender', () => {
    const state = playKabaddi([
      buildRaid('A', { points: 2 }),
      buildRaid('A', { isRaiderOut: true }),
    ]);

    expect(summarizeState(state)).toEqual({ score: [2, 1], onMat: [6, 6] });
  });

  test('bonus and technical points revive nobody', () => {
    const state = playKabaddi([
      buildRaid('B', { points: 1 }),
      buildRaid('A', { hasBonus: true }),
      buildTechnicalPoint('A'),
    ]);

    expect(summarizeState(state)).toEqual({ score: [2, 1], onMat: [6, 7] });
  });

  test('a bonus stands when the raider is tackled', () => {
    const state = playKabaddi([buildRaid('A', { hasBonus: true, isRaiderOut: true })]);

    expect(summarizeState(state)).toEqual({ score: [1, 1], onMat: [6, 7] });
  });

  test('a tackle by three defenders scores 2 and revives one', () => {
    const state = playKabaddi([
      buildRaid('A', { points: 4 }),
      buildRaid('A', { isRaiderOut: true }),
    ]);

    expect(summarizeState(state)).toEqual({ score: [4, 2], onMat: [6, 4] });
  });

  test('an all-out adds 2 and restores the side', () => {
    const state = playKabaddi([buildRaid('A', { points: 4 }), buildRaid('A', { points: 3 })]);

    expect(summarizeState(state)).toEqual({ score: [9, 0], onMat: [7, 7] });
  });

  test('tackling the last player of a side is an all-out', () => {
    const state = playKabaddi([
      buildRaid('A', { points: 6 }),
      buildRaid('B', { isRaiderOut: true }),
    ]);

    expect(summarizeState(state)).toEqual({ score: [9, 0], onMat: [7, 7] });
  });
});

describe('other side sizes', () => {
  test('an all-out restores a side to its own size, up to playersPerSide', () => {
    const state = playKabaddi([buildRaid('A', { points: 4 })], { A: 9, B: 4 });

    expect(summarizeState(state)).toEqual({ score: [6, 0], onMat: [7, 4] });
  });

  test('a full side of three earns no super tackle', () => {
    const state = playKabaddi([buildRaid('A', { isRaiderOut: true })], { A: 3, B: 3 });

    expect(state.score).toEqual({ A: 0, B: 1 });
  });

  test('a late player joins the mat and changes no earlier all-out', () => {
    const latePlayer = { type: 'player_added', payload: { team: 'B', membershipId: 'late' } };

    const state = playKabaddi(
      [buildRaid('A', { points: 3, clock: '5' }), latePlayer, buildRaid('B', { clock: '2' })],
      { A: 3, B: 3 },
    );

    expect(summarizeState(state)).toEqual({ score: [5, 0], onMat: [3, 4] });
  });
});

describe('raid order', () => {
  test('the teams raid in turn', () => {
    expect(getRaidingTeam(playKabaddi([PERIOD_STARTED, buildRaid('A', { clock: '1' })]))).toBe('B');
  });

  test('the team that defended first opens the second half', () => {
    const state = playKabaddi([
      PERIOD_STARTED,
      buildRaid('B', { clock: '20' }),
      PERIOD_ENDED,
      PERIOD_STARTED,
    ]);

    expect(getRaidingTeam(state)).toBe('B');
  });

  test('a raid added for an earlier minute turns a later tackle into a super tackle', () => {
    const state = playKabaddi([
      buildRaid('A', { isRaiderOut: true, clock: '10' }),
      MATCH_ENDED,
      buildRaid('A', { points: 4, clock: '3' }),
    ]);

    expect(getMatchOutcome(state)).toEqual({ winner: 'A', marginText: '4–2' });
  });
});

describe('violations', () => {
  const state = playKabaddi([buildRaid('A', { points: 5, clock: '1' })]);

  test('touches cannot exceed the defenders', () => {
    expect(findViolation(state, buildRaid('A', { points: 3 }))).toBe(
      'That’s 3 touches with only 2 defenders on the mat.',
    );
  });

  test('a bonus needs six defenders', () => {
    expect(findViolation(state, buildRaid('A', { hasBonus: true }))).toBe(
      'A bonus needs 6 defenders on the mat.',
    );
  });

  test('a correction is checked against the mat before its raid', () => {
    const correction = { id: 'event-1', ...buildRaid('A', { points: 6, clock: '1' }) };

    expect(findViolation(state, correction)).toBeNull();
  });

  test('a raid moved to a later minute is not checked against its own touches', () => {
    const correction = { id: 'event-1', ...buildRaid('A', { points: 5, clock: '2' }) };

    expect(findViolation(state, correction)).toBeNull();
  });
});

test('figures credit the raider and the tackler', () => {
  const state = playKabaddi([
    buildRaid('A', { scorerId: 'a1', points: 4, hasBonus: true }),
    buildRaid('A', { scorerId: 'a1', isRaiderOut: true, tacklerId: 'b2' }),
  ]);

  expect(kabaddiEngine.getPlayerFigures(state)).toMatchObject({
    a1: {
      points: 5,
      raidPoints: 4,
      bonusPoints: 1,
      raidCount: 2,
      successfulRaidCount: 1,
      superRaidCount: 1,
    },
    b2: { points: 2, tacklePoints: 2, tackleCount: 1, superTackleCount: 1 },
  });
});

test.each([
  [{}, { team: 'A', entryName: 'Empty raid', caption: '' }],
  [
    { scorerId: 'a1', points: 2, hasBonus: true },
    { team: 'A', playerName: 'Sagar', caption: '2 touches and bonus · Super raid' },
  ],
  [
    { scorerId: 'a1', isRaiderOut: true },
    { team: 'B', entryName: 'Tackle', caption: 'Stopped Sagar' },
  ],
])('the raid %j is described as %j', (fields, expected) => {
  const [entry] = playKabaddi([buildRaid('A', fields)]).entries;

  expect(kabaddiEngine.describeEntry(entry, () => 'Sagar')).toMatchObject(expected);
});
