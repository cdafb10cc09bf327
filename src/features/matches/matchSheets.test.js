import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildRallyEntries } from '../../../packages/domain/test/rallyFactories';
import { buildMatchReply } from '../../../test/factories/matches';
import { buildUser } from '../../../test/factories/users';
import { buildErrorReply } from '../../../test/fakeApi';
import { NATIVE_DISMISSAL_MS } from '../../../test/FakeModal';
import { pressButton } from '../../../test/pressButton';
import { advanceTime } from '../../../test/renderApp';
import { renderMatch } from '../../../test/renderMatch';

const MEMBER = buildUser({ id: 'user-imran' });
const MAX_RETRY_DELAY_MS = 30_000;
const SHEET_EXIT_MS = 300;

/** Announces a newer match, and waits for its refetch. `fields` go to buildMatchReply. */
async function receiveMatch({ api, socket }, fields) {
  api.routes['GET /matches/match-1/events'] = buildMatchReply({ ...fields, version: 2 });
  act(() => socket.emit('changed', { entity: 'game', id: 'game-1', seq: 2 }));
  await advanceTime();
  await advanceTime();
}

describe('an open menu', () => {
  test('loses the scorer’s actions when another phone takes the lock', async () => {
    const services = await renderMatch(buildMatchReply());
    await pressButton('Match options');

    await receiveMatch(services, { scorerId: 'arjun' });

    expect(screen.getByRole('button', { name: 'Share score' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'End match' })).not.toBeOnTheScreen();
  });

  test('shares the latest score', async () => {
    const services = await renderMatch(buildMatchReply(), { user: MEMBER });
    await pressButton('Match options');
    await receiveMatch(services, { entries: buildRallyEntries(['AA']) });

    await pressButton('Share score');

    expect(services.device.sharedItems[0].message).toContain('Chargers: 2');
  });
});

test('the system share sheet opens only after the native dismissal of the menu', async () => {
  const { device } = await renderMatch(buildMatchReply(), { user: MEMBER });
  await pressButton('Match options');

  fireEvent.press(screen.getByRole('button', { name: 'Share score' }));
  await advanceTime(SHEET_EXIT_MS);
  expect(device.sharedItems).toEqual([]);

  await advanceTime(NATIVE_DISMISSAL_MS);
  expect(device.sharedItems).toHaveLength(1);
});

describe('an open sheet that records events', () => {
  async function openEndMatchSheet() {
    await pressButton('Match options');
    await pressButton('End match');
  }

  test('shows the state after a later event', async () => {
    const services = await renderMatch(buildMatchReply());
    await openEndMatchSheet();

    await receiveMatch(services, { entries: buildRallyEntries(['B']) });

    expect(screen.getByRole('button', { name: 'Leader wins: Strikers' })).toBeOnTheScreen();
  });

  test('closes when another phone takes the lock', async () => {
    const services = await renderMatch(buildMatchReply());
    await openEndMatchSheet();

    await receiveMatch(services, { scorerId: 'arjun' });
    await advanceTime(SHEET_EXIT_MS);

    expect(screen.queryByText('End the match now?')).not.toBeOnTheScreen();
  });

  test('closes when the server refuses an earlier event', async () => {
    const { api } = await renderMatch(buildMatchReply());
    await pressButton('Point to Chargers');
    await openEndMatchSheet();

    api.routes['POST /matches/match-1/events'] = buildErrorReply(422, 'invalid_event');
    await advanceTime(MAX_RETRY_DELAY_MS);
    await advanceTime(SHEET_EXIT_MS);

    expect(screen.queryByText('End the match now?')).not.toBeOnTheScreen();
  });
});
