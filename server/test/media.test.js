import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  buildImage,
  createFinishedMatch,
  pickPlayerOfMatch,
  postCard,
  requestUpload,
  uploadImage,
} from './factories/cards.js';
import { joinGroup } from './factories/groups.js';
import { createUser } from './factories/users.js';
import { readBody } from './support/apiClient.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
const PNG = await buildImage(1080, 1350).png().toBuffer();
const JPEG = await buildImage(1080, 1350).jpeg().toBuffer();
const LARGE_PNG = await buildImage(4000, 3000).png().toBuffer();

async function uploadAndFetch(bytes, contentType) {
  const { captain, match } = await createFinishedMatch(server);
  const { url } = await readBody(requestUpload(captain, match, bytes, contentType));
  return server.anonymous.get(url);
}

async function getStatus(url) {
  return (await server.anonymous.get(url)).status;
}

describe('an upload', () => {
  test('is served as a JPEG of the same size', async () => {
    const { body } = await uploadAndFetch(PNG);

    expect(await sharp(body).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1080,
      height: 1350,
    });
  });

  test('is excluded from shared caches and search engines', async () => {
    const { headers } = await uploadAndFetch(PNG);

    expect(headers).toMatchObject({
      'cache-control': 'private, max-age=31536000, immutable',
      'x-robots-tag': 'noindex',
    });
  });

  test('is scaled down to 1080 × 1920', async () => {
    const { body } = await uploadAndFetch(await buildImage(1620, 2880).png().toBuffer());

    expect(await sharp(body).metadata()).toMatchObject({ width: 1080, height: 1920 });
  });

  test('loses its metadata and trailing bytes', async () => {
    const jpeg = await buildImage()
      .withExif({ IFD0: { Artist: 'private-text' } })
      .jpeg()
      .toBuffer();

    const { body } = await uploadAndFetch(
      Buffer.concat([jpeg, Buffer.from('private-text')]),
      'image/jpeg',
    );

    expect(body.includes('private-text')).toBe(false);
  });

  test.each([
    ['an empty body', Buffer.alloc(0), 'image/png', 400, 'invalid_request'],
    ['text', Buffer.from('not an image'), 'image/png', 422, 'invalid_image'],
    ['an SVG', SVG, 'image/svg+xml', 415, 'unsupported_media_type'],
    ['an SVG declared as a PNG', SVG, 'image/png', 422, 'invalid_image'],
    ['a truncated PNG', PNG.subarray(0, PNG.length / 2), 'image/png', 422, 'invalid_image'],
    ['a truncated JPEG', JPEG.subarray(0, JPEG.length / 2), 'image/jpeg', 422, 'invalid_image'],
    ['12 megapixels', LARGE_PNG, 'image/png', 422, 'invalid_image'],
    ['over 5 MB', Buffer.alloc(5_000_001), 'image/png', 413, 'payload_too_large'],
  ])('of %s is refused', async (description, bytes, contentType, status, code) => {
    const { captain, match } = await createFinishedMatch(server);

    const response = await requestUpload(captain, match, bytes, contentType);

    expect(response).toMatchObject({ status, body: { code } });
  });

  test('by a non-member gets not_found', async () => {
    const { match } = await createFinishedMatch(server);

    const response = await requestUpload(await createUser(server), match, PNG);

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  test('after 30 in an hour gets rate_limited', async () => {
    const { captain, match } = await createFinishedMatch(server);
    await Promise.all(Array.from({ length: 30 }, () => requestUpload(captain, match, SVG)));

    const response = await requestUpload(captain, match, PNG);

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });
});

describe('a stored image', () => {
  test('is evicted when it is the oldest of a user’s 201', async () => {
    const { captain, match } = await createFinishedMatch(server);
    const oldest = await uploadImage(captain, match);
    const second = await uploadImage(captain, match);
    await server.dependencies.pool.query(
      `INSERT INTO media (match_id, user_id, jpeg) SELECT $1, $2, '' FROM generate_series(3, 200)`,
      [match.id, captain.user.id],
    );

    await uploadImage(captain, match);

    expect([await getStatus(oldest.url), await getStatus(second.url)]).toEqual([404, 200]);
  });

  test('is not found by the id of its match or by a random id', async () => {
    const { captain, match } = await createFinishedMatch(server);
    await uploadImage(captain, match);

    expect(await getStatus(`/media/${match.id}.jpg`)).toBe(404);
    expect(await getStatus(`/media/${randomUUID()}.jpg`)).toBe(404);
  });

  test('is deleted with its match', async () => {
    const { captain, game, match } = await createFinishedMatch(server);
    const { url } = await uploadImage(captain, match);

    await readBody(captain.delete(`/games/${game.id}/matches/${match.id}`));

    expect(await getStatus(url)).toBe(404);
  });

  test('is deleted with the account of the player whom it names', async () => {
    const { captain, group, match, vikramId } = await createFinishedMatch(server);
    const vikram = await createUser(server);
    await joinGroup(vikram, group, vikramId);
    await pickPlayerOfMatch(captain, match, vikramId);
    const { post } = await postCard(captain, match);

    await readBody(vikram.delete('/me'));

    expect(await getStatus(post.card.url)).toBe(404);
  });
});
