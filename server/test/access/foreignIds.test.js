import { beforeAll, expect, test } from 'vitest';
import { pickPlayerOfMatch, requestPost, uploadImage } from '../factories/cards.js';
import { getGame } from '../factories/games.js';
import { getGroup } from '../factories/groups.js';
import { getInbox } from '../factories/notifications.js';
import { useTestServer } from '../support/useTestServer.js';
import { createFixture } from './fixture.js';
import { buildRequest, sendRequest } from './operations.js';

const server = useTestServer();
let own;
let foreign;
let initialForeignData;
beforeAll(async () => {
  own = await createFixture(server);
  foreign = await createFixture(server);
  initialForeignData = await fetchForeignData();
});

function fetchForeignData() {
  const { actors, ids } = foreign;
  return Promise.all([
    getGroup(actors.owner, { id: ids.groupId }),
    getGame(actors.owner, { id: ids.gameId }),
    getInbox(actors.payer),
  ]);
}

// The outcome is "ok" where an unknown id is ignored, as in a repeated deletion.
test.each([
  ['transferGroup', 'membershipId', '404 not_found'],
  ['renameGuest', 'guestId', '404 not_found'],
  ['changeRole', 'membershipId', '404 not_found'],
  ['removeMember', 'membershipId', '404 not_found'],
  ['reverseClaim', 'membershipId', '404 not_found'],
  ['castVote', 'pollId', '404 not_found'],
  ['closePoll', 'pollId', '404 not_found'],
  ['deletePoll', 'pollId', 'ok'],
  ['createGame', 'membershipId', '422 invalid_reference'],
  ['createGame', 'guestId', '422 invalid_reference'],
  ['updateGame', 'guestId', '422 invalid_reference'],
  ['setRsvp', 'membershipId', '404 not_found'],
  ['saveAttendance', 'guestId', '422 invalid_reference'],
  ['recordPayments', 'gameId', '404 not_found'],
  ['recordPayments', 'guestId', '422 invalid_reference'],
  ['reviewPayments', 'gameId', '404 not_found'],
  ['reviewPayments', 'paymentId', '404 not_found'],
  ['settleDifference', 'membershipId', 'ok'],
  ['requestPayments', 'membershipId', 'ok'],
  ['createPayLink', 'membershipId', '404 not_found'],
  ['createMatch', 'guestId', '422 invalid_reference'],
  ['deleteMatch', 'matchId', 'ok'],
  ['appendMatchEvents', 'membershipId', '422 invalid_event'],
  ['appendMatchEvents', 'guestId', '422 invalid_reference'],
  ['handOverScoring', 'membershipId', '422 scorer_unavailable'],
  ['setPlayerOfMatch', 'membershipId', '422 player_not_in_match'],
])("%s with another group's %s gets %s", async (operationId, idName, expectedOutcome) => {
  const ids = { ...own.ids, [idName]: foreign.ids[idName] };
  const request = await buildRequest(server, operationId, ids);

  expect(await sendRequest(own.actors.owner, request)).toBe(expectedOutcome);
  expect(await fetchForeignData()).toEqual(initialForeignData);
});

test.each([
  ['createGroup', 'groupId'],
  ['addGuest', 'guestId'],
  ['createPoll', 'pollId'],
  ['createGame', 'gameId'],
  ['createMatch', 'matchId'],
])("%s cannot reuse another group's %s", async (operationId, idName) => {
  const request = await buildRequest(server, operationId, own.ids);
  const body = { ...request.body, id: foreign.ids[idName] };

  expect(await sendRequest(own.actors.owner, { ...request, body })).toBe('409 already_exists');
  expect(await fetchForeignData()).toEqual(initialForeignData);
});

test("an invite code cannot claim another group's guest", async () => {
  const body = { inviteCode: own.ids.inviteCode, guestId: foreign.ids.guestId };

  const response = await own.actors.outsider.post('/invites/join', body);

  expect(response.body.code).toBe('guest_unavailable');
});

test("a card cannot use another group's image", async () => {
  const match = { id: own.ids.finishedMatchId };
  await pickPlayerOfMatch(own.actors.owner, match, own.ids.membershipId);
  const media = await uploadImage(foreign.actors.owner, { id: foreign.ids.finishedMatchId });

  const response = await requestPost(own.actors.owner, match, { mediaId: media.id });

  expect(response.body.code).toBe('invalid_image');
});

test("the dues of another group's player read as zero", async () => {
  const path = `/groups/${own.ids.groupId}/dues/${foreign.ids.guestId}`;

  expect((await own.actors.owner.get(path)).body).toEqual({ owedPaise: 0, gameCount: 0 });
});

test('History filtered by another group lists none of its matches', async () => {
  const response = await own.actors.owner.get('/history').query({ groupId: foreign.ids.groupId });

  expect(response.text).not.toContain(foreign.ids.finishedMatchId);
});

test("a repeated Idempotency-Key does not return another group's game", async () => {
  const headers = { 'Idempotency-Key': own.ids.gameId };
  await own.actors.owner.post(`/games/${own.ids.gameId}/finish`).set(headers);

  const response = await own.actors.owner.post(`/games/${foreign.ids.gameId}/finish`).set(headers);

  expect(response.status).toBe(404);
});
