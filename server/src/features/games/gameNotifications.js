import { formatIndiaDay, formatIndiaTime, isRsvpOpen, SPORT_NAMES } from '@toli/domain';
import { notifyGroup, notifyUsers } from '../notifications/notify.js';

function formatStart({ startsAt }) {
  return `${formatIndiaDay(startsAt)}, ${formatIndiaTime(startsAt)}`;
}

function buildNotification(game, type, title) {
  return {
    type,
    title,
    body: `${game.groupName} · ${game.venue}`,
    groupId: game.groupId,
    subject: { gameId: game.id },
    isPushed: true,
  };
}

/** Returns the title for the most significant change, or null if none affects the players' plans. */
function describeChange(previousGame, game) {
  const previousDay = formatIndiaDay(previousGame.startsAt);
  if (formatStart(game) !== formatStart(previousGame)) {
    return `The ${previousDay} game moved to ${formatStart(game)}`;
  }
  if (game.venue !== previousGame.venue) return `New venue for ${formatStart(game)}`;
  if (game.sport !== previousGame.sport) {
    return `The ${previousDay} game is now ${SPORT_NAMES[game.sport].toLowerCase()}`;
  }
  return null;
}

/** A game that is recorded after it was played notifies nobody. */
export async function notifyGameScheduled(context, game) {
  if (!isRsvpOpen(game, context.now)) return;
  const title = `New game on ${formatStart(game)}`;
  await notifyGroup(context, buildNotification(game, 'game_scheduled', title));
}

export async function notifyGameChanged(context, previousGame, game) {
  const title = describeChange(previousGame, game);
  if (title && (isRsvpOpen(previousGame, context.now) || isRsvpOpen(game, context.now))) {
    await notifyGroup(context, buildNotification(game, 'game_changed', title));
  }
}

export function notifyGameCancelled(context, game) {
  const title = `${formatStart(game)} is cancelled`;
  return notifyGroup(context, buildNotification(game, 'game_cancelled', title));
}

export function notifyPromotion(context, userIds, game) {
  const title = `A spot opened. You’re in on ${formatIndiaDay(game.startsAt)}`;
  return notifyUsers(context, userIds, buildNotification(game, 'waitlist_promoted', title));
}

export function notifyRsvpReminder(context, userIds, game) {
  const title = `${SPORT_NAMES[game.sport]} on ${formatStart(game)}. You in?`;
  return notifyUsers(context, userIds, buildNotification(game, 'rsvp_reminder', title));
}

export function notifySeriesBlocked(context, series, { startsAt }) {
  return notifyUsers(context, [series.ownerId], {
    type: 'series_blocked',
    title: `The ${formatIndiaDay(startsAt)} game isn’t scheduled yet`,
    body: `${series.groupName} is at your plan’s limit. The weekly game resumes once there’s room.`,
    groupId: series.groupId,
    isPushed: true,
  });
}
