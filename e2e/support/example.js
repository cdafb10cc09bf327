import { getExampleGroup } from '../../server/test/factories/example.js';
import { createUser } from '../../server/test/factories/users.js';
import { getButton, pressButton } from './actions.js';

/** Returns the page of a new account that has opened the example group from the empty Home. */
export async function openExampleGroup(openPhone, server) {
  const page = await openPhone(await createUser(server));
  await pressButton(page, /^View example group/);
  await getButton(page, 'Start your own group').waitFor();
  return page;
}

/** Returns the page of a new account at the example's latest completed game of `sport`. */
export async function openExampleGame(openPhone, server, sport) {
  const visitor = await createUser(server);
  const { games } = await getExampleGroup(visitor);
  const { id } = games.find((game) => game.sport === sport && game.status === 'completed');
  return openPhone(visitor, { path: `/games/${id}` });
}
