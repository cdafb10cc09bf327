import { buildInviteUrl, getFirstName } from '@toli/domain';
import { lockGroup, requireCaptain } from '../groups/groupAccess.js';
import { notifyUsers } from '../notifications/notify.js';
import { insertInviteMail } from './inviteMailQueries.js';
import * as queries from './invitesQueries.js';

function buildInviteMail({ user, publicUrl }, { name, inviteCode }) {
  return {
    subject: `${user.displayName} invited you to ${name} on Toli`,
    body: [
      `${user.displayName} invited you to ${name}. Toli is where the group replies to games, keeps score and splits the cost.`,
      `Open this link on your phone to sign up and join:\n${buildInviteUrl(publicUrl, inviteCode)}`,
      `Already have Toli? Tap Join and enter ${inviteCode}.`,
      'If you weren’t expecting this, you can ignore this email.',
    ].join('\n\n'),
  };
}

/** If `email` has an account outside the group, lifts any removal and adds an inbox row. */
async function inviteExistingUser(context, group, email) {
  const { database, user } = context;
  const invitee = await queries.findInvitee(database, group.id, email);
  if (!invitee || invitee.isMember) return;

  if (invitee.isRemoved) await queries.allowRejoining(database, group.id, invitee.id);
  await notifyUsers(context, [invitee.id], {
    type: 'group_invite',
    groupId: group.id,
    authorId: user.id,
    title: `${getFirstName(user.displayName)} invited you to ${group.name}`,
    body: 'See the group and join',
    subject: { inviteCode: group.inviteCode },
  });
}

/** Queues the mail for sendDueInvites. Nothing that the sender observes depends on `email`. */
export async function sendInvite(context, groupId, email) {
  const { database, user, now } = context;
  const group = await lockGroup(context, groupId);
  requireCaptain(group.actor);
  const mail = buildInviteMail(context, group);
  await insertInviteMail(database, { ...mail, groupId, senderId: user.id, email, dueAt: now });
  await inviteExistingUser(context, group, email);
}
