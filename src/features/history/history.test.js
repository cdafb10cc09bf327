import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

function buildPage(overrides) {
  const match = {
    id: 'match-1',
    gameId: 'game-1',
    groupName: 'Saturday Sevens',
    startsAt: '2026-12-12T01:30:00.000Z',
    sport: 'football',
    teamA: 'Wakad Utd',
    teamB: 'Pashan FC',
    status: 'completed',
    winner: 'A',
    scores: { A: { text: '3', detail: null }, B: { text: '2', detail: null } },
    result: 'won',
    ...overrides,
  };
  const monthRecords = [{ month: '2026-12', winCount: 3, lossCount: 1, drawCount: 1 }];
  return { matches: [match], monthRecords, nextCursor: null };
}

function renderHistory(page) {
  return renderApp({ path: 'history', routes: { 'GET /history': page } });
}

test('a month of an earlier year has its year and the user’s record', async () => {
  await renderHistory(buildPage());

  expect(await screen.findByText('December 2026')).toBeOnTheScreen();
  expect(screen.getByText('3 won · 1 lost · 1 drawn')).toBeOnTheScreen();
});

test.each([
  [{ result: 'lost' }, 'Lost'],
  [{ result: null, winner: null }, 'No result'],
  [{ result: null, winner: null, status: 'live' }, 'LIVE'],
])('a match with %j has the badge %s', async (fields, expectedLabel) => {
  await renderHistory(buildPage(fields));

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('a failed first load offers a retry', async () => {
  const { api } = await renderHistory(undefined);
  api.routes['GET /history'] = buildPage();

  await pressButton('Try again');

  expect(await screen.findByText('Wakad Utd')).toBeOnTheScreen();
});

test('cached matches show after a restart without a connection', async () => {
  const { storage } = await renderHistory(buildPage());
  screen.unmount();

  await renderApp({ path: 'history', storage });

  expect(await screen.findByText('Wakad Utd')).toBeOnTheScreen();
});
