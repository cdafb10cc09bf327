import { buildCricketEntries } from '../../test/cricketFactories.js';
import { buildEvents, buildMatch } from '../../test/matchFactories.js';
import { buildRaid, buildScore, MATCH_ENDED, PERIOD_STARTED } from '../../test/timedFactories.js';
import { reduceMatch, summarizeMatch } from '../scoring/index.js';
import { buildCardContent } from './cardContent.js';

const NO_RESULT = { type: 'match_ended', payload: { ending: 'no_result' } };

function buildCard(matchFields, entries, playerOfMatchId) {
  const match = buildMatch(matchFields);
  const state = reduceMatch(match, buildEvents(entries));
  return buildCardContent(
    { ...match, ...summarizeMatch(match, state), playerOfMatchId },
    state,
    (id) => id,
  );
}

function buildCricketCard(steps, playerOfMatchId) {
  const entries = buildCricketEntries(buildMatch({ sport: 'cricket' }), steps);
  return buildCard({ sport: 'cricket' }, entries, playerOfMatchId);
}

function buildResult(payload) {
  return { type: 'result_entered', payload };
}

test('a live match has no card', () => {
  expect(buildCricketCard([4], 'a1')).toBeNull();
});

test('a match without a Player of the Match has no card', () => {
  expect(buildCricketCard([4, NO_RESULT], null)).toBeNull();
});

describe('cricket', () => {
  test('a batter’s art has only their own shots', () => {
    const steps = [{ runs: 1, angleDeg: 10 }, { runs: 6, angleDeg: 120 }, NO_RESULT];

    expect(buildCricketCard(steps, 'a2').art).toEqual({
      type: 'shots',
      shots: [{ angleDeg: 120, runs: 6, isBoundary: true }],
      fourCount: 0,
      sixCount: 1,
    });
  });

  test('a bowler’s card shows their wickets', () => {
    expect(buildCricketCard([4, { wicketType: 'bowled' }, NO_RESULT], 'b1')).toMatchObject({
      headline: { figure: '1/4', caption: 'in 0.2 overs' },
      art: { type: 'wickets', wicketCount: 1 },
    });
  });

  test('no result names the side that did not bat', () => {
    expect(buildCricketCard([4, NO_RESULT], 'a1').result).toEqual({
      title: 'No result',
      detail: 'Chargers 4/0 · Strikers did not bat',
    });
  });

  test('an entered result shows runs without balls, on the court', () => {
    const result = buildResult({
      battingFirst: 'A',
      playersPerSide: 3,
      scores: { A: { runs: 60 }, B: { runs: 50 } },
      performances: [{ playerId: 'a1', team: 'A', runs: 45, wickets: 0 }],
    });

    expect(buildCricketCard([result], 'a1')).toMatchObject({
      headline: { figure: '45', caption: 'runs' },
      art: { type: 'court' },
    });
  });
});

describe('football', () => {
  const FOOTBALL = { sport: 'football' };
  const GOALS = [
    buildScore('B', { scorerId: 'b1', clock: '6' }),
    buildScore('B', { scorerId: 'b1', kind: 'own_goal', clock: '14' }),
    buildScore('B', { scorerId: 'b1', clock: '36' }),
    MATCH_ENDED,
  ];

  test('the player’s own goal is drawn as the opponent’s goal', () => {
    expect(buildCard(FOOTBALL, GOALS, 'b1').art.goals).toMatchObject([
      { minute: 6, isForTeam: true, isByPlayer: true },
      { minute: 14, isForTeam: false, isByPlayer: false },
      { minute: 36, isForTeam: true, isByPlayer: true },
    ]);
  });

  test('the result lists the winners and their scorers first', () => {
    expect(buildCard(FOOTBALL, GOALS, 'b1').result).toEqual({
      title: 'Strikers 2–1 Chargers',
      detail: "b1 6' 36' · b1 14' (og)",
    });
  });

  test('a goal without a minute selects the court', () => {
    const entries = [buildScore('A', { scorerId: 'a1' }), MATCH_ENDED];

    expect(buildCard(FOOTBALL, entries, 'a1').art).toEqual({ type: 'court' });
  });

  test('a player without figures in a draw gets the team’s score', () => {
    expect(buildCard(FOOTBALL, [MATCH_ENDED], 'b1')).toMatchObject({
      headline: { figure: '0–0', caption: 'for Strikers' },
      result: { title: 'Match drawn', detail: 'Chargers 0 · Strikers 0' },
    });
  });

  test('a player on both sides is shown with the winners', () => {
    const matchFields = { ...FOOTBALL, players: { A: ['a1', 'both'], B: ['b1', 'both'] } };

    expect(buildCard(matchFields, GOALS, 'both').headline).toEqual({
      figure: '2–1',
      caption: 'for Strikers',
    });
  });
});

test('kabaddi art has a pair of stacks for each half', () => {
  const entries = [
    PERIOD_STARTED,
    buildRaid('A', { points: 2, scorerId: 'a1', clock: '3' }),
    MATCH_ENDED,
  ];

  expect(buildCard({ sport: 'kabaddi' }, entries, 'a1').art).toEqual({
    type: 'stacks',
    pairs: [{ label: '1st half', scores: [2, 0] }],
  });
});

test('a doubles card names the partner and puts the pair’s scores first', () => {
  const matchFields = {
    sport: 'table_tennis',
    rulesJson: { setsToWin: 2 },
    players: { A: ['a1', 'a2'], B: ['b1', 'b2'] },
  };
  const result = buildResult({
    sets: [
      { A: 7, B: 11 },
      { A: 9, B: 11 },
    ],
  });

  expect(buildCard(matchFields, [result], 'b1')).toMatchObject({
    headline: { figure: '2–0', caption: 'in games, with b2' },
    art: { pairs: [{ scores: [11, 7] }, { scores: [11, 9] }] },
    result: { title: 'Strikers won', detail: 'Against Chargers' },
  });
});
