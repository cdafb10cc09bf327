import { screen } from '@testing-library/react-native';
import { buildTotals } from '../../../packages/domain/test/statsFactories';
import { buildGroup } from '../../../test/factories/groups';
import { buildUser } from '../../../test/factories/users';
import { pressButton, pressControl } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { renderGroup } from '../../../test/renderGroup';

const PERSONAL_STATS = {
  period: 'quarter',
  recentResults: ['drawn', 'won'],
  sports: [
    { sport: 'cricket', totals: buildTotals({ matchCount: 1, winCount: 1 }), recentFigures: [] },
    {
      sport: 'football',
      totals: buildTotals({ matchCount: 1, drawCount: 1, assistCount: 2 }),
      recentFigures: [],
    },
  ],
};

const GROUP_STATS_ROUTE = 'GET /groups/group-1/stats';
const GROUP_STATS = {
  sport: 'cricket',
  sports: [{ sport: 'cricket', matchCount: 2 }],
  players: [
    { membershipId: 'arjun', ...buildTotals({ matchCount: 2, inningsCount: 2, runs: 51 }) },
    { membershipId: 'imran', ...buildTotals({ matchCount: 2, wickets: 3 }) },
  ],
};

function renderPersonalStats() {
  return renderApp({ path: 'stats', routes: { 'GET /stats': PERSONAL_STATS } });
}

function renderGroupStats(options) {
  return renderGroup({ tab: 'stats', routes: { [GROUP_STATS_ROUTE]: GROUP_STATS }, ...options });
}

test('the free plan requests its longest period', async () => {
  const { api } = await renderPersonalStats();

  expect(api.listRequests('GET /stats')).toMatchObject([{ params: { period: 'quarter' } }]);
});

test('selecting a sport shows its totals', async () => {
  await renderPersonalStats();

  await pressControl('radio', 'Football: 1 drawn');

  expect(screen.getByLabelText('Assists: 2')).toBeOnTheScreen();
});

test('a period beyond the window opens Plans at the lowest sufficient plan', async () => {
  await renderPersonalStats();

  await pressButton('Last 90 days');
  await pressControl('radio', /^All time/);

  expect(await screen.findByRole('button', { name: /^Get Captain/ })).toBeOnTheScreen();
});

test('a locked Stats tab sends no request', async () => {
  const { api } = await renderGroupStats();

  expect(screen.getByRole('button', { name: 'See the Captain plan' })).toBeOnTheScreen();
  expect(api.listRequests(GROUP_STATS_ROUTE)).toEqual([]);
});

test('a leaderboard chip ranks the players by its counter', async () => {
  await renderGroupStats({ user: buildUser({ plan: 'captain' }) });

  await pressButton('Wickets');

  expect(screen.getByLabelText('1st: Imran, 3 in 2 matches')).toBeOnTheScreen();
});

test('the example group shows its leaderboard to a non-member on the free plan', async () => {
  await renderGroupStats({
    group: buildGroup({ isExample: true }),
    user: buildUser({ id: 'user-visitor' }),
  });

  expect(await screen.findByLabelText('1st: Arjun, 51 in 2 innings')).toBeOnTheScreen();
});

test('the example group opens its Club dashboard on the free plan', async () => {
  await renderGroupStats({
    group: buildGroup({ isExample: true }),
    user: buildUser({ id: 'user-visitor' }),
    routes: { 'GET /groups/group-1/analytics': { playedGames: [] } },
  });

  await pressButton(/^Club dashboard/);

  expect(screen.getByText('No games played yet')).toBeOnTheScreen();
});

test('a group’s Stats tab has no dashboard link on the Captain plan', async () => {
  await renderGroupStats({ user: buildUser({ plan: 'captain' }) });

  await screen.findByRole('button', { name: 'Wickets' });

  expect(screen.queryByText('Club dashboard')).toBeNull();
});
