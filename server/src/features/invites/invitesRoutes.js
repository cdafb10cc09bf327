import { Router } from 'express';
import { HOUR_MS } from '../../clock.js';
import { runInTransaction } from '../../context.js';
import { handleRequest } from '../../http/handlers.js';
import { limitRate } from '../../http/rateLimit.js';
import { joinGroup } from './invitesService.js';

export const invitesRouter = Router();

invitesRouter.post(
  '/invites/join',
  limitRate({
    name: 'invite_code',
    maxCount: 60,
    windowMs: HOUR_MS,
    getKey: ({ user }) => user.id,
  }),
  handleRequest(async (requestContext, { body }) => ({
    group: await runInTransaction(requestContext, (context) => joinGroup(context, body)),
  })),
);
