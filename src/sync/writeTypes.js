import { CARD_WRITES } from '../features/cards/cardsWrites';
import { GAME_WRITES } from '../features/games/gamesWrites';
import { GROUP_WRITES } from '../features/groups/groupsWrites';
import { MATCH_WRITES } from '../features/matches/matchesWrites';
import { MEMBER_WRITES } from '../features/members/membersWrites';
import { NOTIFICATION_WRITES } from '../features/notifications/notificationsWrites';
import { PAYMENT_WRITES } from '../features/payments/paymentsWrites';
import { POLL_WRITES } from '../features/polls/pollsWrites';
import { PROFILE_WRITES } from '../features/profile/profileWrites';

/**
 * Every function is pure. Type names and payloads are stored on the phone.
 *
 * @typedef {object} WriteType
 * @property {(payload: object, batch: object[]) => object} buildRequest Returns an axios request.
 * @property {(payload: object, batch: object[]) => object} describeWrite Returns the sync sheet's
 *   row: `{ icon, title, caption, detail }`, where the optional `detail` is an element.
 * @property {(payload: object) => string} [getBatchKey] Consecutive writes with the same key share
 *   one request. `batch` holds their payloads, and `payload` is the first.
 * @property {(payload: object, error: object, documents: object) => object | null} [buildResendRequest]
 *   Returns a request with the earlier data whose absence on the server caused `error`.
 * @property {(payload: object, error: object) => object | null} [buildFallbackRequest] Returns an
 *   idempotent request that stores what later writes need. The write is still refused with `error`.
 * @property {(payload: object) => object} [buildGroup] The group `payload.groupId` that it creates.
 * @property {(payload: object) => object} [buildGame] The game `payload.gameId` that it creates.
 * @property {(group: object, payload: object) => object} [applyToGroup] Must be idempotent: after
 *   a lost response, it runs on a document that already has the change.
 * @property {(game: object, payload: object) => object} [applyToGame] Must be idempotent. It runs
 *   on `payload.gameId`, or on each of `payload.gameIds`.
 */

/** @type {Record<string, WriteType>} */
export const WRITE_TYPES = {
  ...CARD_WRITES,
  ...GAME_WRITES,
  ...GROUP_WRITES,
  ...MATCH_WRITES,
  ...MEMBER_WRITES,
  ...NOTIFICATION_WRITES,
  ...PAYMENT_WRITES,
  ...POLL_WRITES,
  ...PROFILE_WRITES,
};
