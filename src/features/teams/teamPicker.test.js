import { fireEvent, screen } from '@testing-library/react-native';
import { buildGame } from '../../../test/factories/games';
import { buildGroup } from '../../../test/factories/groups';
import { buildMatchReply } from '../../../test/factories/matches';
import { pressButton, pressControl } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

async function renderPicker(sport, goingIds = ['rohan', 'arjun', 'imran', 'omkar']) {
  const rsvps = goingIds.map((membershipId) => ({
    membershipId,
    response: 'going',
    attended: null,
  }));
  const services = await renderApp({
    path: 'games/game-1/new-match',
    routes: {
      'GET /games/game-1': { game: buildGame({ sport, rsvps }) },
      'GET /groups/group-1': { group: buildGroup() },
    },
  });
  await screen.findByRole('button', { name: 'Use these teams' });
  return services;
}

test('Singles sits two of four players out', async () => {
  await renderPicker('tennis');

  await pressControl('radio', 'Singles');

  expect(screen.getByText('4 here · 2 playing · 2 sitting out')).toBeOnTheScreen();
});

test('Doubles with two players says how many it takes', async () => {
  await renderPicker('tennis', ['rohan', 'arjun']);

  await pressControl('radio', 'Doubles');

  expect(await screen.findByText('That takes 4 players. Add more first.')).toBeOnTheScreen();
});

test('three on a badminton side disables Use these teams, with the reason', async () => {
  await renderPicker('badminton');

  await pressButton('Arjun Nair, Arjun and Omkar');

  expect(screen.getByRole('alert')).toHaveTextContent(/Two a side at most/);
  expect(screen.getByRole('button', { name: 'Use these teams' })).toBeDisabled();
});

test('a screen reader opens the player menu without a long press', async () => {
  await renderPicker('football');

  fireEvent(screen.getByRole('button', { name: 'Arjun Nair, Falcons' }), 'accessibilityAction');

  expect(await screen.findByRole('button', { name: /Play for both sides/ })).toBeOnTheScreen();
});

test('the last teams are marked present in a game without attendees', async () => {
  const [lastMatch] = buildMatchReply({ sport: 'football' }).game.matches;
  await renderApp({
    path: 'games/game-1',
    routes: {
      'GET /games/game-1': { game: buildGame({ sport: 'football' }) },
      'GET /groups/group-1': { group: buildGroup() },
      'GET /groups/group-1/match-defaults': { lastMatch, recordsById: {} },
    },
  });
  await pressButton('Start scoring');
  await pressButton('Same teams as last time');
  await pressButton('Use these teams');

  await pressButton('Start the clock');
  await pressButton('Back');

  expect(screen.getByText('2 present')).toBeOnTheScreen();
});

describe('changing teams from the setup form', () => {
  test('keeps the overs, and sizes the sides for the new teams', async () => {
    const { api } = await renderPicker('cricket');
    await pressButton('Use these teams');
    await pressButton('Increase overs');

    await pressButton('Change teams');
    await pressButton('Arjun Nair, Falcons');
    await pressButton('Use these teams');
    await pressButton('Pick openers and start');

    expect(api.listRequests('POST /games/game-1/matches')[0].body.rulesJson).toMatchObject({
      overCount: 9,
      playersPerSide: 3,
    });
  });

  test('replaces a picked server who no longer plays', async () => {
    await renderPicker('badminton');
    await pressButton('Use these teams');
    await pressControl('radio', 'Imran');

    await pressButton('Change teams');
    await pressControl('radio', 'Singles');
    await pressButton('Use these teams');
    await pressButton('Start singles match');

    expect(await screen.findByRole('button', { name: 'Point to Rohan' })).toHaveTextContent(
      /Serving/,
    );
  });
});
