import { createNotFoundError } from '../../apiError.js';
import { buildJsonArray, buildJsonText } from '../../database/jsonSql.js';
import { joinRawJson, RawJson } from '../../http/rawJson.js';
import { PLAYER_NAME } from '../members/membersQueries.js';
import { POLLS_JSON } from '../polls/pollsQueries.js';

const MEMBERSHIPS_JSON = buildJsonArray(`
  SELECT id, user_id AS "userId", ${PLAYER_NAME} AS name, guest_name AS "guestName", role,
    format_iso(joined_at) AS "joinedAt", is_archived AS "isArchived"
  FROM memberships WHERE group_id = groups.id ORDER BY joined_at, id`);

const GROUP_JSON = buildJsonText(`
  groups.id, version, name, sport, upi_id AS "upiId", upi_qr_payload AS "upiQrPayload",
  CASE WHEN viewer.role = 'captain' THEN invite_code END AS "inviteCode",
  owner_id AS "ownerId", is_example AS "isExample", format_iso(created_at) AS "createdAt",
  ${MEMBERSHIPS_JSON} AS memberships, ${POLLS_JSON} AS polls`);

// $1 is the viewer's user id.
const SELECT_GROUPS = `
  SELECT ${GROUP_JSON} AS json FROM groups
  LEFT JOIN memberships viewer
    ON viewer.group_id = groups.id AND viewer.user_id = $1 AND NOT viewer.is_archived`;

/** Returns the group document. Throws status 404 unless the user is a member or it is the example. */
export async function getGroup({ database, user }, groupId) {
  const row = await database.queryRow(
    `${SELECT_GROUPS} WHERE groups.id = $2 AND (viewer.id IS NOT NULL OR is_example)`,
    [user.id, groupId],
  );
  if (!row) throw createNotFoundError('groupId', groupId);
  return new RawJson(row.json);
}

export async function listGroups({ database, user }) {
  const rows = await database.queryRows(
    `${SELECT_GROUPS} WHERE viewer.id IS NOT NULL ORDER BY viewer.joined_at`,
    [user.id],
  );
  return joinRawJson(rows);
}

/** The `read` argument of handleRequest or handleWrite for a route with a `groupId` parameter. */
export async function readGroup(context, { params }) {
  return { group: await getGroup(context, params.groupId) };
}
