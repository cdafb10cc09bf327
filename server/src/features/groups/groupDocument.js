import { createNotFoundError } from '../../apiError.js';
import { POLLS_JSON } from '../polls/pollsQueries.js';

const MEMBERSHIPS_JSON = `
  SELECT json_agg(json_build_object(
    'id', memberships.id, 'userId', user_id, 'name', coalesce(display_name, guest_name),
    'guestName', guest_name, 'role', role, 'joinedAt', format_iso(joined_at),
    'isArchived', is_archived
  ) ORDER BY joined_at, memberships.id)
  FROM memberships LEFT JOIN users ON users.id = user_id
  WHERE group_id = groups.id`;

// $1 is the viewer's user id.
const SELECT_GROUPS = `
  SELECT groups.id, version, name, sport, upi_id AS "upiId", upi_qr_payload AS "upiQrPayload",
    CASE WHEN viewer.role = 'captain' THEN invite_code END AS "inviteCode",
    owner_id AS "ownerId", is_example AS "isExample", created_at AS "createdAt",
    (${MEMBERSHIPS_JSON}) AS memberships, (${POLLS_JSON}) AS polls
  FROM groups
  LEFT JOIN memberships viewer
    ON viewer.group_id = groups.id AND viewer.user_id = $1 AND NOT viewer.is_archived`;

/** Returns the group document. Throws status 404 unless the user is a member or it is the example. */
export async function getGroup({ database, user }, groupId) {
  const group = await database.queryRow(
    `${SELECT_GROUPS} WHERE groups.id = $2 AND (viewer.id IS NOT NULL OR is_example)`,
    [user.id, groupId],
  );
  if (!group) throw createNotFoundError('groupId', groupId);
  return group;
}

export function listGroups({ database, user }) {
  return database.queryRows(
    `${SELECT_GROUPS} WHERE viewer.id IS NOT NULL ORDER BY viewer.joined_at`,
    [user.id],
  );
}

/** The `read` argument of handleRequest or handleWrite for a route with a `groupId` parameter. */
export async function readGroup(context, { params }) {
  return { group: await getGroup(context, params.groupId) };
}
