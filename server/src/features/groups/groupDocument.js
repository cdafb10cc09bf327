import { LRUCache } from 'lru-cache';
import { createNotFoundError } from '../../apiError.js';
import { buildJsonArray } from '../../database/jsonSql.js';
import { joinRawJson, RawJson, serializeObject } from '../../http/rawJson.js';
import { POLL_JSON, SELECT_LISTED_POLLS } from '../polls/pollsQueries.js';
import { listUserGroupIds } from './groupsQueries.js';

const MAX_CACHE_CHARACTER_COUNT = 10_000_000;

const ROSTER_JSON = `(
  SELECT '[' || string_agg(roster_json, ',') || ']' FROM (
    SELECT roster_json FROM memberships WHERE group_id = groups.id ORDER BY joined_at, id
  ) roster
)`;

// The roster and each poll are the parts of a document. A part's text is null if its revision is
// among the cached revisions, $3.
const SELECT_GROUPS = `
  SELECT groups.id, version, name, sport, upi_id AS "upiId", upi_qr_payload AS "upiQrPayload",
    CASE WHEN viewer.role = 'captain' THEN invite_code END AS "inviteCode",
    owner_id AS "ownerId", is_example AS "isExample", created_at AS "createdAt",
    roster_revision AS "rosterRevision",
    CASE WHEN roster_revision <> ALL ($3) THEN ${ROSTER_JSON} END AS "rosterText",
    ${buildJsonArray(`
      SELECT revision, CASE WHEN revision <> ALL ($3) THEN ${POLL_JSON} END AS text
      FROM (${SELECT_LISTED_POLLS}) polls ORDER BY created_at, id`)} AS "pollParts"
  FROM groups
  LEFT JOIN memberships viewer
    ON viewer.group_id = groups.id AND viewer.user_id = $2 AND NOT viewer.is_archived
  WHERE groups.id = ANY ($1) AND (viewer.id IS NOT NULL OR is_example)
  ORDER BY viewer.joined_at`;

// Holds `[{ revision, text }]`.
const partsByGroupId = new LRUCache({
  maxSize: MAX_CACHE_CHARACTER_COUNT,
  sizeCalculation: (parts) => parts.reduce((size, { text }) => size + text.length, 0),
});

/** Completes a row of SELECT_GROUPS from `cachedTexts`, caches its parts and returns its JSON. */
function serializeGroup({ rosterRevision, rosterText, pollParts, ...group }, cachedTexts) {
  const parts = [{ revision: rosterRevision, text: rosterText }, ...pollParts].map(
    ({ revision, text }) => ({ revision, text: text ?? cachedTexts.get(revision) }),
  );
  partsByGroupId.set(group.id, parts);
  const [memberships, ...polls] = parts.map((part) => part.text);
  return serializeObject({
    memberships: new RawJson(memberships),
    polls: joinRawJson(polls),
    ...group,
  });
}

/** Returns the JSON text of each of `groupIds` that the user may read. */
async function loadGroupTexts({ database, user }, groupIds) {
  // Read before the query, because other requests can replace or evict an entry while it runs.
  const cachedParts = groupIds.flatMap((id) => partsByGroupId.get(id) ?? []);
  const cachedTexts = new Map(cachedParts.map(({ revision, text }) => [revision, text]));
  const rows = await database.queryRows(SELECT_GROUPS, [
    groupIds,
    user.id,
    [...cachedTexts.keys()],
  ]);
  return rows.map((row) => serializeGroup(row, cachedTexts));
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
