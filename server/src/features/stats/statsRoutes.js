import { Router } from 'express';
import { handleRequest } from '../../http/handlers.js';
import { getGroupAnalytics, getGroupStats, getPersonalStats } from './statsService.js';

export const statsRouter = Router();

statsRouter.get(
  '/stats',
  handleRequest((context, { query }) => getPersonalStats(context, query.period)),
);

statsRouter.get(
  '/groups/:groupId/stats',
  handleRequest((context, { params, query }) => getGroupStats(context, params.groupId, query)),
);

statsRouter.get(
  '/groups/:groupId/analytics',
  handleRequest((context, { params, query }) =>
    getGroupAnalytics(context, params.groupId, query.gameCount),
  ),
);
