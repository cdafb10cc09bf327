import { expect, test } from 'vitest';
import { createGame } from './factories/games.js';
import { createGroup } from './factories/groups.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

test('a new game has the owner as its collector', async () => {
  const { group, captain } = await createGroup(server);

  const game = await createGame(captain, group);

  expect(game).toMatchObject({
    collectorId: captain.membershipId,
    collectorUpiId: 'rohan.k@okbank',
  });
});
