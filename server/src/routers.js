import { accountRouter } from './features/account/accountRoutes.js';
import { authRouter } from './features/auth/authRoutes.js';
import { cardsRouter } from './features/cards/cardsRoutes.js';
import { mediaFileRouter } from './features/cards/mediaFileRoutes.js';
import { exampleRouter } from './features/example/exampleRoutes.js';
import { gamesRouter } from './features/games/gamesRoutes.js';
import { groupsRouter } from './features/groups/groupsRoutes.js';
import { healthRouter } from './features/health/healthRoutes.js';
import { historyRouter } from './features/history/historyRoutes.js';
import { homeRouter } from './features/home/homeRoutes.js';
import { invitePageRouter } from './features/invites/invitePageRoutes.js';
import { invitesRouter } from './features/invites/invitesRoutes.js';
import { livePageRouter } from './features/matches/livePageRoutes.js';
import { matchesRouter } from './features/matches/matchesRoutes.js';
import { membersRouter } from './features/members/membersRoutes.js';
import { notificationsRouter } from './features/notifications/notificationsRoutes.js';
import { paymentsRouter } from './features/payments/paymentsRoutes.js';
import { payPageRouter } from './features/payments/payPageRoutes.js';
import { plansRouter } from './features/plans/plansRoutes.js';
import { pollsRouter } from './features/polls/pollsRoutes.js';
import { statsRouter } from './features/stats/statsRoutes.js';
import { pageAssetRouter } from './pages/pageAssetRoutes.js';

/** The paths of PAGE_ROUTERS. */
export const PAGE_PATHS = [
  '/assets/*path',
  '/health',
  '/invite/:code',
  '/live/:token',
  '/media/:fileName',
  '/pay/:token',
  '/ready',
];

/** Routes outside the OpenAPI contract, which need no session. */
export const PAGE_ROUTERS = [
  healthRouter,
  invitePageRouter,
  livePageRouter,
  mediaFileRouter,
  pageAssetRouter,
  payPageRouter,
];

/** The busiest come first, because Express waits an event loop turn after each that does not match. */
export const API_ROUTERS = [
  matchesRouter,
  gamesRouter,
  paymentsRouter,
  homeRouter,
  membersRouter,
  invitesRouter,
  groupsRouter,
  cardsRouter,
  pollsRouter,
  notificationsRouter,
  accountRouter,
  authRouter,
  historyRouter,
  statsRouter,
  plansRouter,
  exampleRouter,
];
