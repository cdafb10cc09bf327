import { fireEvent, screen } from '@testing-library/react-native';
import { buildGroup, buildMembership } from '../../../test/factories/groups';
import { buildUser } from '../../../test/factories/users';
import { pressButton } from '../../../test/pressButton';
import { renderGroup } from '../../../test/renderGroup';

const EDITING_CONTROL_PATTERN = /Manage|Add guest|Invite by email|New code/;

test('Share sends the code with the invite link', async () => {
  const { device } = await renderGroup();

  await pressButton('Share');

  expect(device.sharedItems).toEqual([
    {
      message:
        'Join Baner Sunday Cricket on Toli with the code K7M4QX.\nhttps://api.example.com/invite/K7M4QX',
    },
  ]);
});

test('the old code is hidden while a new one is pending', async () => {
  await renderGroup();
  await pressButton('New code');

  await pressButton('Get a new code');

  expect(await screen.findByText('Your code shows here once it syncs')).toBeOnTheScreen();
});

test('a row shows the games played', async () => {
  await renderGroup({
    routes: { 'GET /groups/group-1/game-counts': { gameCount: 42, gameCountsById: { rohan: 40 } } },
  });

  expect(await screen.findByText('You · 40 games')).toBeOnTheScreen();
});

test('a renamed guest shows before the server answers', async () => {
  await renderGroup();
  await pressButton('Manage Omkar Jadhav');
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Guest’s name'), ' Omkar  J ');

  await pressButton('Save name');

  expect(await screen.findByText('Omkar J')).toBeOnTheScreen();
});

test('removing a guest warns about their dues first', async () => {
  await renderGroup({
    routes: { 'GET /groups/group-1/dues/omkar': { owedPaise: 15000, gameCount: 1 } },
  });
  await pressButton('Manage Omkar Jadhav');

  await pressButton('Remove from group');

  expect(await screen.findByText('Omkar still owes ₹150 for 1 game.')).toBeOnTheScreen();
});

test('a search lists only the matching players', async () => {
  await renderGroup({ path: 'groups/group-1/players' });

  fireEvent.changeText(await screen.findByLabelText('Search players'), 'NAIR');

  expect(screen.getByRole('button', { name: /Manage/ })).toHaveAccessibleName('Manage Arjun Nair');
});

test.each([
  ['a member', 'user-arjun', {}],
  ['a visitor to the example group', 'user-visitor', { isExample: true }],
])('%s sees the roster without editing controls', async (description, userId, groupFields) => {
  await renderGroup({
    user: buildUser({ id: userId }),
    group: buildGroup({ inviteCode: null, ...groupFields }),
  });

  expect(await screen.findByText('Omkar Jadhav')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: EDITING_CONTROL_PATTERN })).toEqual([]);
});

test.each([
  ['member', 'Room for one more?'],
  ['guest', 'Their email'],
])('Invite by email in a full group of %ss shows %j', async (role, expectedText) => {
  const players = Array.from({ length: 19 }, (_, index) => buildMembership(`Player${index}`, role));
  const memberships = [buildMembership('Rohan Kulkarni', 'captain'), ...players];
  await renderGroup({ group: buildGroup({ memberships }) });

  await pressButton('Invite by email');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
