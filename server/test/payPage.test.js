import { expect, test } from 'vitest';
import { updateGame } from './factories/games.js';
import {
  createPayLink,
  createPlayedGame,
  createSplitGame,
  recordPayment,
} from './factories/payments.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

async function createGuestLink() {
  const setup = await createSplitGame(server);
  const url = await createPayLink(setup.captain, setup.game, setup.guestId);
  return { ...setup, url, getPage: () => server.anonymous.get(new URL(url).pathname) };
}

test('the link has a 128-bit token and stays the same when it is shared again', async () => {
  const { captain, game, guestId, url } = await createGuestLink();

  expect(Buffer.from(url.split('/pay/')[1], 'base64url')).toHaveLength(16);
  expect(await createPayLink(captain, game, guestId)).toBe(url);
});

test('the page has the prefilled UPI link', async () => {
  const { getPage } = await createGuestLink();

  expect((await getPage()).text).toContain(
    'upi://pay?pa=rohan.k@okbank&amp;pn=Baner%20Sunday%20Cricket&amp;am=150&amp;cu=INR&amp;tn=Sat%201%20May',
  );
});

test('the avatar has both initials of the collector', async () => {
  const { getPage } = await createGuestLink();

  expect((await getPage()).text).toContain('>RK</span>');
});

test('the page is noindex and names no other player or email address', async () => {
  const { headers, text } = await (await createGuestLink()).getPage();

  expect(headers['x-robots-tag']).toBe('noindex');
  expect(text).not.toMatch(/Arjun|Imran|example\.com/);
});

test('the page adds up the games that have the same collector', async () => {
  const setup = await createGuestLink();
  await createPlayedGame(server, setup);
  await createPlayedGame(server, setup, {
    collectorId: setup.member.membershipId,
    collectorUpiId: 'arjun@okbank',
  });

  expect((await setup.getPage()).text).toContain('Pay ₹300 with a UPI app');
});

test('the page has no UPI link once the share is paid', async () => {
  const { captain, game, getPage, guestId } = await createGuestLink();
  await recordPayment(captain, game, guestId);

  const { text } = await getPage();

  expect(text).toContain('thanks for paying');
  expect(text).not.toContain('upi://');
});

test('the page escapes the text of users', async () => {
  const { captain, game, getPage } = await createGuestLink();

  await updateGame(captain, game, { venue: '<b>Turf</b>' });

  expect((await getPage()).text).toContain('&lt;b&gt;Turf&lt;/b&gt;');
});

test('a revoked link returns status 404', async () => {
  const { captain, game, getPage, guestId } = await createGuestLink();

  await captain.delete(`/games/${game.id}/pay-links/${guestId}`);

  expect((await getPage()).status).toBe(404);
});

test('a malformed token returns status 404', async () => {
  expect((await server.anonymous.get('/pay/%00')).status).toBe(404);
});

test('a member cannot create a link', async () => {
  const { game, guestId, member } = await createSplitGame(server);

  expect((await member.put(`/games/${game.id}/pay-links/${guestId}`)).status).toBe(403);
});
