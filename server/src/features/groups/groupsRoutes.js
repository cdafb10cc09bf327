import { Router } from 'express';
import { handleRequest, handleWrite } from '../../http/handlers.js';
import { getGroup, listGroups, readGroup } from './groupDocument.js';
import { createGroup } from './groupsService.js';

export const groupsRouter = Router();

groupsRouter.get(
  '/groups',
  handleRequest(async (context) => ({ groups: await listGroups(context) })),
);

groupsRouter.post(
  '/groups',
  handleWrite(
    (context, { body }) => createGroup(context, body),
    async (context, { body }) => ({ group: await getGroup(context, body.id) }),
  ),
);

groupsRouter.get('/groups/:groupId', handleRequest(readGroup));
