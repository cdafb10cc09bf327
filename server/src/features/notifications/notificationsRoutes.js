import { Router } from 'express';
import { handleRequest, handleWrite } from '../../http/handlers.js';
import { listNotifications, markNotificationsRead } from './inboxService.js';

export const notificationsRouter = Router();

notificationsRouter.get(
  '/notifications',
  handleRequest((context, { query }) => listNotifications(context, query.cursor)),
);

notificationsRouter.post(
  '/notifications/read',
  handleWrite((context, { body }) => markNotificationsRead(context, body)),
);

notificationsRouter.put(
  '/me/push-token',
  handleRequest(async ({ pushSender, user }, { body }) => {
    await pushSender.registerToken(body.token, user.id);
  }),
);
