import { describe, expect, test } from 'vitest';
import {
  createFinishedMatch,
  pickPlayerOfMatch,
  postCard,
  postMatch,
  requestPick,
  requestPost,
  uploadImage,
} from './factories/cards.js';
import { joinGroup } from './factories/groups.js';
import { postEvents } from './factories/matches.js';
import { getInbox } from './factories/notifications.js';
import { createSampleMatch } from './factories/sampleMatch.js';
import { createUser } from './factories/users.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

/** Returns createFinishedMatch's result with `vikram`, the account of the goal's scorer. */
async function createMatchWithMember() {
  const sample = await createFinishedMatch(server);
  const vikram = await createUser(server, { displayName: 'Vikram Rathore' });
  await joinGroup(vikram, sample.group, sample.vikramId);
  return { ...sample, vikram };
}

async function createMatchWithPick() {
  const sample = await createMatchWithMember();
  await pickPlayerOfMatch(sample.captain, sample.match, sample.vikramId);
  return sample;
}

async function listNotifications(account, type) {
  const { notifications } = await getInbox(account);
  return notifications.filter((notification) => notification.type === type);
}

describe('picking the Player of the Match', () => {
  test('stores playerOfMatchId', async () => {
    const { captain, match, vikramId } = await createFinishedMatch(server);

    const { playerOfMatchId } = await pickPlayerOfMatch(captain, match, vikramId);

    expect(playerOfMatchId).toBe(vikramId);
  });

  test('twice notifies the player once', async () => {
    const { captain, match, vikram, vikramId } = await createMatchWithPick();

    await pickPlayerOfMatch(captain, match, vikramId);

    expect(await listNotifications(vikram, 'player_of_match')).toMatchObject([
      { title: 'You’re Player of the Match', body: '1 goal · Baner Sunday Cricket' },
    ]);
  });

  test('as a member gets captain_required', async () => {
    const { match, vikram, vikramId } = await createMatchWithMember();

    const response = await requestPick(vikram, match, vikramId);

    expect(response).toMatchObject({ status: 403, body: { code: 'captain_required' } });
  });

  test('during the match gets match_not_finished', async () => {
    const { captain, match, vikramId } = await createSampleMatch(server);

    const response = await requestPick(captain, match, vikramId);

    expect(response).toMatchObject({ status: 409, body: { code: 'match_not_finished' } });
  });

  test('from outside the teams gets player_not_in_match', async () => {
    const { captain, match, imranId } = await createFinishedMatch(server);

    const response = await requestPick(captain, match, imranId);

    expect(response).toMatchObject({ status: 422, body: { code: 'player_not_in_match' } });
  });

  test('removes the posted card of the previous player', async () => {
    const { captain, match } = await createMatchWithPick();
    const { card } = (await postCard(captain, match)).post;

    const { post } = await pickPlayerOfMatch(captain, match, captain.membershipId);

    expect(post.card).toBeNull();
    expect((await server.anonymous.get(card.url)).status).toBe(404);
  });
});

describe('sharing a scorecard', () => {
  test('stores a post without a card', async () => {
    const { match, vikram, vikramId } = await createMatchWithMember();

    const { post } = await postMatch(vikram, match);

    expect(post).toEqual({ authorId: vikramId, card: null });
  });

  test('twice notifies the group once', async () => {
    const { captain, match, vikram } = await createMatchWithMember();

    await postMatch(vikram, match);
    await postMatch(vikram, match);

    expect(await listNotifications(captain, 'scorecard_shared')).toMatchObject([
      { title: 'Vikram shared a scorecard', body: 'Misal Kings won 1–0 · Baner Sunday Cricket' },
    ]);
  });

  test('keeps a posted card', async () => {
    const { captain, match, vikram } = await createMatchWithPick();
    const { post: expectedPost } = await postCard(captain, match);

    const { post } = await postMatch(vikram, match);

    expect(post).toEqual(expectedPost);
  });

  test('during the match gets match_not_finished', async () => {
    const { captain, match } = await createSampleMatch(server);

    const response = await requestPost(captain, match);

    expect(response).toMatchObject({ status: 409, body: { code: 'match_not_finished' } });
  });
});

describe('posting a card', () => {
  test('stores the url of the upload and the player’s figures', async () => {
    const { captain, match } = await createMatchWithPick();
    const { id, url } = await uploadImage(captain, match);

    const { post } = await postMatch(captain, match, { mediaId: id });

    expect(post.card).toEqual({ mediaId: id, url, summary: '1 goal' });
  });

  test('twice notifies the group once', async () => {
    const { captain, match, vikram } = await createMatchWithPick();

    await postCard(captain, match);
    await postCard(captain, match);

    expect(await listNotifications(vikram, 'card_posted')).toMatchObject([
      { title: 'Rohan posted a match card' },
    ]);
  });

  test('deletes the image that it replaces', async () => {
    const { captain, match, vikram } = await createMatchWithPick();
    const { card } = (await postCard(vikram, match)).post;

    await postCard(captain, match);

    expect((await server.anonymous.get(card.url)).status).toBe(404);
  });

  test('again with the same mediaId keeps the image', async () => {
    const { captain, match } = await createMatchWithPick();
    const { card } = (await postCard(captain, match)).post;

    await postMatch(captain, match, { mediaId: card.mediaId });

    expect((await server.anonymous.get(card.url)).status).toBe(200);
  });

  test('as a member, over a posted card, gets card_already_posted', async () => {
    const { captain, match, vikram } = await createMatchWithPick();
    await postCard(captain, match);
    const media = await uploadImage(vikram, match);

    const response = await requestPost(vikram, match, { mediaId: media.id });

    expect(response).toMatchObject({ status: 409, body: { code: 'card_already_posted' } });
  });

  test('before the pick gets player_of_match_required', async () => {
    const { captain, match } = await createFinishedMatch(server);
    const media = await uploadImage(captain, match);

    const response = await requestPost(captain, match, { mediaId: media.id });

    expect(response).toMatchObject({ status: 409, body: { code: 'player_of_match_required' } });
  });

  test('with another group’s image gets invalid_image', async () => {
    const { captain, match } = await createMatchWithPick();
    const other = await createFinishedMatch(server);
    const media = await uploadImage(other.captain, other.match);

    const response = await requestPost(captain, match, { mediaId: media.id });

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_image' } });
  });
});

describe('correcting a finished match', () => {
  function voidGoal(captain, match) {
    const eventIds = [match.events[0].id];
    return postEvents(captain, match, [{ type: 'void', payload: { eventIds } }]);
  }

  test('removes its posted card and keeps the post', async () => {
    const { captain, match } = await createMatchWithPick();
    await postCard(captain, match);

    const { post } = await voidGoal(captain, match);

    expect(post).toEqual({ authorId: captain.membershipId, card: null });
  });

  test('invalidates an image that is uploaded but not posted', async () => {
    const { captain, match } = await createMatchWithPick();
    const media = await uploadImage(captain, match);
    await voidGoal(captain, match);

    const response = await requestPost(captain, match, { mediaId: media.id });

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_image' } });
  });
});
