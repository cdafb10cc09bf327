import { playCricket } from '../../../test/cricketFactories.js';
import { listBowlerOptions } from './bowlerOptions.js';
import { getCricketPhase, getWicketLimit, listAvailableBatterIds } from './progress.js';
import { proposeDelivery } from './proposals.js';
import { findViolation } from './violations.js';

const BOWLED = { wicketType: 'bowled' };
const MAIDEN = [0, 0, 0, 0, 0, 0];

function buildRetirement(batterId, isOut) {
  return { type: 'batter_retired', payload: { batterId, isOut } };
}

function buildBattersChange(batterId, nonStrikerId) {
  return { type: 'batters_changed', payload: { batterId, nonStrikerId } };
}

describe('retirement', () => {
  const STEPS = [6, 6, 4, 4, 0, 0, 4, 2, 0, buildRetirement('a1', false)];

  test('retiring not out changes neither the score nor the fall of wickets', () => {
    expect(playCricket(STEPS).state.innings[0]).toMatchObject({
      runs: 26,
      wickets: 0,
      elapsedBallCount: 9,
      fallOfWickets: [],
    });
  });

  test('a retired batter resumes on the same score', () => {
    const { state } = playCricket([...STEPS, BOWLED, 1]);

    expect(state.innings[0].batting.a1).toMatchObject({ runs: 21, isRetired: false });
  });

  test('retiring out is a wicket, and the batter cannot resume', () => {
    const { state } = playCricket([0, buildRetirement('a1', true)]);

    expect(state.innings[0].wickets).toBe(1);
    expect(listAvailableBatterIds(state)).toEqual(['a3']);
  });

  test('a batter retires on reaching retirementRuns', () => {
    const { state } = playCricket([6, 6], { rules: { retirementRuns: 10 } });

    expect(getCricketPhase(state)).toBe('batter');
    expect(listAvailableBatterIds(state)).toEqual(['a3', 'a1']);
  });

  test('a batter continues past retirementRuns when nobody can come in', () => {
    const { state } = playCricket([BOWLED, 6, 6], { rules: { retirementRuns: 10 } });

    expect(getCricketPhase(state)).toBe('delivery');
  });
});

describe('last man stands', () => {
  const rules = { isLastManStanding: true };

  test('without the rule, the innings ends with one batter left', () => {
    expect(getCricketPhase(playCricket([BOWLED, BOWLED]).state)).toBe('innings_break');
  });

  test('the last batter keeps the strike after a single', () => {
    const delivery = proposeDelivery(playCricket([BOWLED, BOWLED, 1], { rules }).state);

    expect(delivery.batterId).toBe('a2');
    expect(delivery).not.toHaveProperty('nonStrikerId');
  });

  test('the last batter can continue without a partner who has retired', () => {
    const steps = [BOWLED, 0, buildRetirement('a2', false), buildBattersChange('a3')];

    expect(getCricketPhase(playCricket(steps, { rules }).state)).toBe('delivery');
  });
});

describe('custom rules', () => {
  test.each([
    ['a no-ball', [{ extraType: 'noball' }], true],
    ['a no-ball and a wide', [{ extraType: 'noball' }, { extraType: 'wide' }], true],
    ['a no-ball and a dot', [{ extraType: 'noball' }, 0], false],
  ])('isFreeHit after %s', (_title, steps, expected) => {
    const { state } = playCricket(steps, { rules: { isFreeHitEnabled: true } });

    expect(state.innings[0].isFreeHit).toBe(expected);
  });

  test('bowled is refused on a free hit', () => {
    const { state } = playCricket([{ extraType: 'noball' }], { rules: { isFreeHitEnabled: true } });
    const event = { type: 'delivery', payload: proposeDelivery(state, BOWLED) };

    expect(findViolation(state, event)).toBe('Bowled isn’t possible off this ball.');
  });

  test('runsLostPerWicket comes off the total and not off the batter', () => {
    const { state } = playCricket([2, BOWLED], { rules: { runsLostPerWicket: 5 } });

    expect(state.innings[0]).toMatchObject({ runs: -3, batting: { a1: { runs: 2 } } });
  });

  test('maxOversPerBowler and the previous over restrict the next bowler', () => {
    const { state } = playCricket([...MAIDEN, ...MAIDEN], { rules: { maxOversPerBowler: 1 } });

    expect(listBowlerOptions(state)).toEqual([
      { id: 'b1', restriction: 'Has bowled their 1 over' },
      { id: 'b2', restriction: 'Can’t bowl two in a row' },
      { id: 'b3', restriction: null },
    ]);
  });

  test('the restrictions are lifted when they leave no bowler', () => {
    const { state } = playCricket(MAIDEN, { players: { A: ['a1', 'a2'], B: ['b1'] } });

    expect(listBowlerOptions(state)).toEqual([{ id: 'b1', restriction: null }]);
  });
});

describe('sides', () => {
  const SHARED_PLAYERS = { A: ['a1', 'a2', 'shared'], B: ['shared', 'b2', 'b3'] };

  test('each of two unequal sides has its own wicket limit', () => {
    const { state } = playCricket([], { players: { A: ['a1', 'a2', 'a3'], B: ['b1', 'b2'] } });

    expect([getWicketLimit(state, 'A'), getWicketLimit(state, 'B')]).toEqual([2, 1]);
  });

  test('a late arrival bats for a side that was full', () => {
    const arrival = { type: 'player_added', payload: { team: 'A', membershipId: 'a4' } };

    const { state } = playCricket([BOWLED, arrival, BOWLED], { rules: { playersPerSide: 3 } });

    expect(getCricketPhase(state)).toBe('batter');
    expect(listAvailableBatterIds(state)).toEqual(['a4']);
  });

  test('a player on both sides stops bowling in order to bat', () => {
    const steps = [BOWLED, buildBattersChange('shared', 'a2')];

    const { state } = playCricket(steps, { players: SHARED_PLAYERS });

    expect(getCricketPhase(state)).toBe('bowler');
    expect(listBowlerOptions(state)[0]).toEqual({ id: 'shared', restriction: 'Batting right now' });
  });

  test('a dismissed batter cannot come in again', () => {
    const { state } = playCricket([BOWLED]);

    expect(findViolation(state, buildBattersChange('a1', 'a2'))).toBe('That player can’t bat now.');
  });
});
