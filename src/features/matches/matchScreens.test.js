import { act, screen } from '@testing-library/react-native';
import { buildRallyEntries } from '../../../packages/domain/test/rallyFactories';
import { buildScore, MATCH_ENDED } from '../../../packages/domain/test/timedFactories';
import { buildGame } from '../../../test/factories/games';
import { buildGroup } from '../../../test/factories/groups';
import { buildMatchReply } from '../../../test/factories/matches';
import { buildUser } from '../../../test/factories/users';
import { buildErrorReply } from '../../../test/fakeApi';
import { pressButton, pressControl } from '../../../test/pressButton';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { renderMatch, SCORECARD_PATH } from '../../../test/renderMatch';

const LOG_ROUTE = 'GET /matches/match-1/events';
const MEMBER = buildUser({ id: 'user-imran' });

function buildArrival(team, membershipId) {
  return { type: 'player_added', payload: { team, membershipId } };
}

describe('the scorer', () => {
  test('keeps the display on until it closes', async () => {
    const { device } = await renderMatch(buildMatchReply());
    await screen.findByRole('button', { name: 'Point to Chargers' });
    expect(device.isKeptAwake).toBe(true);

    await pressButton('Back');

    expect(device.isKeptAwake).toBe(false);
  });

  test('undoing the winning rally brings the keys back', async () => {
    await renderMatch(buildMatchReply({ entries: buildRallyEntries(['A'.repeat(21)]) }));

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Point to Chargers' })).toBeOnTheScreen();
  });

  test('a late player can join only the racket side that has one player', async () => {
    await renderMatch(buildMatchReply({ entries: [buildArrival('A', 'imran')] }));
    await pressButton('Match options');

    await pressButton('Add a late player');

    expect(screen.getByRole('radio')).toHaveTextContent('Strikers');
  });

  test('a late player is marked present with the other players', async () => {
    const { api } = await renderMatch(buildMatchReply({ sport: 'football' }));
    await pressButton('Match options');
    await pressButton('Add a late player');

    await pressButton('Imran Shaikh');

    expect(api.listRequests('PUT /games/game-1/attendance')[0].body).toEqual({
      attendeeIds: ['rohan', 'arjun', 'imran'],
    });
  });

  test('its menu opens the game', async () => {
    await renderMatch(buildMatchReply());
    await pressButton('Match options');

    await pressButton(/^Open game/);

    expect(await screen.findByRole('button', { name: 'Game options' })).toBeOnTheScreen();
  });

  test('a doubles match offers no late player', async () => {
    const entries = [buildArrival('A', 'imran'), buildArrival('B', 'omkar')];
    await renderMatch(buildMatchReply({ entries }));

    await pressButton('Match options');

    expect(screen.getByRole('button', { name: 'Hand over scoring' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a late player' })).not.toBeOnTheScreen();
  });

  test('a handover is not offered without signal', async () => {
    const { networkStatus } = await renderMatch(buildMatchReply());
    await pressButton('Match options');
    act(() => networkStatus.setOnline(false));

    await pressButton('Hand over scoring');

    expect(screen.getByText('Handing over needs signal')).toBeOnTheScreen();
  });

  test.each([
    ['a deleted match', buildErrorReply(404, 'not_found'), 'This match is gone'],
    [
      'an unavailable server',
      buildErrorReply(503, 'service_unavailable'),
      'Couldn’t load this match',
    ],
  ])('%s is explained', async (title, reply, expectedText) => {
    await renderMatch(reply);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('view only', () => {
  test.each([
    ['a member', MEMBER],
    ['a reader without a membership', buildUser({ id: 'user-visitor' })],
  ])('%s sees the scorer and no control', async (title, user) => {
    await renderMatch(buildMatchReply(), { user });

    expect(await screen.findByText('Rohan is scoring')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Take over|Point to|Undo/ })).toBeNull();
  });

  test.each(['changed', 'connect'])(
    'the socket event %s fetches only later events',
    async (name) => {
      const reply = buildMatchReply({ entries: buildRallyEntries(['ABA']) });
      const { api, socket } = await renderMatch(reply, { user: MEMBER });

      act(() => socket.emit(name, { entity: 'game', id: 'game-1', seq: 2 }));
      await advanceTime();
      await advanceTime();

      expect(api.listRequests(LOG_ROUTE).map(({ params }) => params.afterSeq)).toEqual([0, 3]);
    },
  );

  test('a summary that is ahead of the log fetches the missing events', async () => {
    const reply = buildMatchReply({ entries: buildRallyEntries(['ABA']) });
    const matchLog = { ...reply.matchLog, events: reply.matchLog.events.slice(0, 2) };

    const { api } = await renderMatch({ ...reply, matchLog }, { user: MEMBER });
    await advanceTime();

    expect(api.listRequests(LOG_ROUTE).map(({ params }) => params.afterSeq)).toEqual([0, 2]);
  });
});

test('a shared scorecard has the result, the scores and the scorers', async () => {
  const goal = {
    type: 'score',
    payload: { team: 'A', kind: 'goal', points: 1, scorerId: 'rohan' },
  };
  const entries = [goal, goal, { type: 'match_ended', payload: { ending: 'by_score' } }];
  const reply = buildMatchReply({ sport: 'football', entries });
  const { device } = await renderMatch(reply, { path: SCORECARD_PATH });

  await pressButton('Share scorecard');
  await pressButton(/^Send as a message/);

  expect(device.sharedItems[0].message.split('\n\n')).toEqual([
    'Chargers won 2–0\nBaner Sunday Cricket · Football · Sun 2 May',
    'Chargers: 2\nRohan 2 goals',
    'Strikers: 0',
    'Scored on Toli',
  ]);
});

test('a shared scorecard lists a player on both sides once', async () => {
  const entries = [
    buildArrival('B', 'rohan'),
    buildScore('A', { scorerId: 'rohan' }),
    buildScore('B', { scorerId: 'rohan' }),
    MATCH_ENDED,
  ];
  const reply = buildMatchReply({ sport: 'football', entries });
  const { device } = await renderMatch(reply, { path: SCORECARD_PATH });

  await pressButton('Share scorecard');
  await pressButton(/^Send as a message/);

  expect(device.sharedItems[0].message).toContain(
    'Chargers: 1\n\nStrikers: 1\n\nFor both sides\nRohan 2 goals',
  );
});

test.each([
  ['badminton', { A: 21, B: 17 }],
  ['tennis', { A: 6, B: 4 }],
])('a %s result that was entered later has the badge', async (sport, set) => {
  const entries = [{ type: 'result_entered', payload: { sets: [set] } }];
  const reply = buildMatchReply({ sport, entries, enteredLive: false });

  await renderMatch(reply, { path: SCORECARD_PATH });

  expect(await screen.findByText('Entered after the game')).toBeOnTheScreen();
});

describe('a new match', () => {
  function renderNewMatch(options) {
    const rsvps = ['rohan', 'arjun'].map((membershipId) => ({ membershipId, response: 'going' }));
    const [lastMatch] = buildMatchReply({ rulesJson: { setsToWin: 2 } }).game.matches;
    const routes = {
      'GET /groups/group-1': { group: buildGroup() },
      'GET /games/game-1': { game: buildGame({ sport: 'badminton', rsvps }) },
      'GET /groups/group-1/match-defaults': { lastMatch, recordsById: {} },
    };
    return renderApp({ path: 'games/game-1/new-match?mode=live', routes, ...options });
  }

  test('starts with the last rules of the group', async () => {
    const { api } = await renderNewMatch();
    await pressButton('Use these teams');

    await pressButton('Start singles match');

    expect(api.listRequests('POST /games/game-1/matches')[0].body.rulesJson.setsToWin).toBe(2);
  });

  test('says that unchanged rules are the last match’s', async () => {
    await renderNewMatch();
    await pressButton('Use these teams');

    await pressControl('radio', '3');

    expect(screen.getByText('Same as last match')).toBeOnTheScreen();
  });

  test('a member is told that a captain starts it', async () => {
    await renderNewMatch({ user: MEMBER });

    expect(await screen.findByText('A captain starts the match')).toBeOnTheScreen();
  });
});
