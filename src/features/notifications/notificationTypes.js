const getGameRoute = ({ subject: { gameId } }) => ['GameDetail', { gameId }];
const getPaymentsRoute = ({ subject: { gameId } }) => ['Payments', { gameId }];
const getInviteRoute = ({ subject }) => ['JoinGroup', { code: subject.inviteCode }];
const getScorerRoute = ({ subject }) => ['Scorer', subject];
const getScorecardRoute = ({ subject }) => ['Scorecard', subject];
const getGamesTabRoute = ({ groupId }) => ['GroupDetail', { groupId, tab: 'games' }];
const getMembersTabRoute = ({ groupId }) => ['GroupDetail', { groupId, tab: 'members' }];
const getPollsTabRoute = ({ groupId }) => ['GroupDetail', { groupId, tab: 'polls' }];

/**
 * `getRoute` returns the name and params of the screen that a row opens. `action` names the control
 * in the row. A type without an `icon` shows its sport, and one without `getCaption` its group.
 */
const NOTIFICATION_TYPES = {
  group_invite: {
    getRoute: getInviteRoute,
    getCaption: () => 'See the group and join',
    icon: 'email-open-outline',
    tone: 'primary',
  },
  guest_claimed: { getRoute: getMembersTabRoute, icon: 'account-check-outline' },
  poll_created: { getRoute: getPollsTabRoute, icon: 'poll' },
  game_scheduled: { getRoute: getGameRoute, action: 'reply' },
  game_changed: { getRoute: getGameRoute, action: 'reply', icon: 'calendar-edit', tone: 'info' },
  game_cancelled: { getRoute: getGameRoute, icon: 'calendar-remove', tone: 'danger' },
  waitlist_promoted: { getRoute: getGameRoute, icon: 'account-arrow-up-outline', tone: 'success' },
  rsvp_reminder: { getRoute: getGameRoute, action: 'reply' },
  series_blocked: {
    getRoute: getGamesTabRoute,
    getCaption: ({ groupName }) => `${groupName} is at your plan’s limit`,
    icon: 'calendar-lock',
    tone: 'warning',
  },
  payment_requested: {
    getRoute: getPaymentsRoute,
    action: 'pay',
    icon: 'wallet-outline',
    tone: 'warning',
  },
  payment_reminder: {
    getRoute: getPaymentsRoute,
    action: 'pay',
    icon: 'wallet-outline',
    tone: 'warning',
  },
  payment_claimed: { getRoute: getPaymentsRoute, action: 'confirm' },
  scoring_handed_over: { getRoute: getScorerRoute, icon: 'scoreboard-outline', tone: 'primary' },
  card_posted: { getRoute: getScorecardRoute, icon: 'image-outline' },
  scorecard_shared: { getRoute: getScorecardRoute, icon: 'scoreboard-outline' },
  player_of_match: { getRoute: getScorecardRoute, icon: 'star-outline' },
};

// A newer server can send a type that this version of the app does not know.
const UNKNOWN_TYPE = { getRoute: getGamesTabRoute, icon: 'bell-outline' };

export function getNotificationType({ type }) {
  return NOTIFICATION_TYPES[type] ?? UNKNOWN_TYPE;
}
