import { getFirstName } from '@toli/domain';
import { findPlayer } from '../matches/matchesQueries.js';
import { notifyGroup, notifyUsers } from '../notifications/notify.js';

function buildNotification({ match, game }, { detail, ...fields }) {
  return {
    ...fields,
    groupId: game.groupId,
    body: `${detail} · ${game.groupName}`,
    subject: { gameId: game.id, matchId: match.id },
  };
}

/** In this file, `target` is the result of lockMatch. */
export async function notifyPlayerOfMatch(context, target, { membershipId, summary }) {
  const player = await findPlayer(context.database, target.game.groupId, membershipId);
  if (!player.userId || player.isArchived || player.userId === context.user.id) return;
  const notification = buildNotification(target, {
    type: 'player_of_match',
    title: 'You’re Player of the Match',
    detail: summary || target.match.resultText,
  });
  await notifyUsers(context, [player.userId], notification);
}

export function notifyCardPosted(context, target) {
  const notification = buildNotification(target, {
    type: 'card_posted',
    authorId: context.user.id,
    title: `${getFirstName(context.user.displayName)} posted a match card`,
    detail: target.match.resultText,
  });
  return notifyGroup(context, notification);
}

export function notifyScorecardShared(context, target) {
  const notification = buildNotification(target, {
    type: 'scorecard_shared',
    authorId: context.user.id,
    title: `${getFirstName(context.user.displayName)} shared a scorecard`,
    detail: target.match.resultText,
  });
  return notifyGroup(context, notification);
}
