import { LRUCache } from 'lru-cache';
import { createNotFoundError } from '../../apiError.js';
import { buildJsonArray } from '../../database/jsonSql.js';
import { joinRawJson, RawJson, serializeObject } from '../../http/rawJson.js';
import { PLAYER_NAME } from '../members/membersQueries.js';
import { POLLS_JSON } from '../polls/pollsQueries.js';
import { listUserGroupIds } from './groupsQueries.js';

const MAX_CACHE_CHARACTER_COUNT = 10_000_000;

const MEMBERSHIPS_JSON = buildJsonArray(`
  SELECT id, user_id AS "userId", ${PLAYER_NAME} AS name, guest_name AS "guestName", role,
    format_iso(joined_at) AS "joinedAt", is_archived AS "isArchived"
  FROM memberships WHERE group_id = groups.id ORDER BY joined_at, id`);

// `memberships` and `polls` are null if their revision is among the cached revisions, $3.
const SELECT_GROUPS = `
  SELECT groups.id, version, name, sport, upi_id AS "upiId", upi_qr_payload AS "upiQrPayload",
    CASE WHEN viewer.role = 'captain' THEN invite_code END AS "inviteCode",
    owner_id AS "ownerId", is_example AS "isExample", created_at AS "createdAt",
    ARRAY[roster_revision, polls_revision] AS revisions,
    CASE WHEN roster_revision <> ALL ($3) THEN ${MEMBERSHIPS_JSON}::text END AS memberships,
    CASE WHEN polls_revision <> ALL ($3) THEN ${POLLS_JSON}::text END AS polls
  FROM groups
  LEFT JOIN memberships viewer
    ON viewer.group_id = groups.id AND viewer.user_id = $2 AND NOT viewer.is_archived
  WHERE groups.id = ANY ($1) AND (viewer.id IS NOT NULL OR is_example)
  ORDER BY viewer.joined_at`;

// Holds `{ revisions, memberships, polls }`. The two JSON texts are most of a document's cost.
const partsByGroupId = new LRUCache({
  maxSize: MAX_CACHE_CHARACTER_COUNT,
  sizeCalculation: ({ memberships, polls }) => memberships.length + polls.length,
});

/** Completes a row of SELECT_GROUPS from `cachedParts`, caches its parts and returns its JSON. */
function serializeGroup({ revisions, ...group }, cachedParts) {
  const memberships = group.memberships ?? cachedParts.memberships;
  const polls = group.polls ?? cachedParts.polls;
  partsByGroupId.set(group.id, { revisions, memberships, polls });
  return serializeObject({
    ...group,
    memberships: new RawJson(memberships),
    polls: new RawJson(polls),
  });
}

/** Returns the JSON text of each of `groupIds` that the user may read. */
async function loadGroupTexts({ database, user }, groupIds) {
  // Read before the query, because other requests can replace or evict an entry while it runs.
  const cachedPartsById = new Map(groupIds.map((id) => [id, partsByGroupId.get(id)]));
  const revisions = [...cachedPartsById.values()].flatMap((parts) => parts?.revisions ?? []);
  const rows = await database.queryRows(SELECT_GROUPS, [groupIds, user.id, revisions]);
  return rows.map((row) => serializeGroup(row, cachedPartsById.get(row.id)));
}

/** Returns the group document. Throws status 404 unless the user is a member or it is the example. */
export async function getGroup(context, groupId) {
  const [text] = await loadGroupTexts(context, [groupId]);
  if (!text) throw createNotFoundError('groupId', groupId);
  return new RawJson(text);
}

export async function listGroups(context) {
  const groupIds = await listUserGroupIds(context.database, context.user.id);
  return joinRawJson(await loadGroupTexts(context, groupIds));
}

/** The `read` argument of handleRequest or handleWrite for a route with a `groupId` parameter. */
export async function readGroup(context, { params }) {
  return { group: await getGroup(context, params.groupId) };
}
