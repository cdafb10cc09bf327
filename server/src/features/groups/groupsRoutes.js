import { Router } from 'express';
import { handleRequest, handleWrite } from '../../http/handlers.js';
import { getGroup, listGroups, readGroup } from './groupDocument.js';
import {
  createGroup,
  deleteGroup,
  regenerateInviteCode,
  transferGroup,
  updateGroup,
} from './groupsService.js';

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

groupsRouter.patch(
  '/groups/:groupId',
  handleWrite((context, { params, body }) => updateGroup(context, params.groupId, body), readGroup),
);

groupsRouter.delete(
  '/groups/:groupId',
  handleWrite((context, { params }) => deleteGroup(context, params.groupId)),
);

groupsRouter.post(
  '/groups/:groupId/invite-code',
  handleWrite((context, { params }) => regenerateInviteCode(context, params.groupId), readGroup),
);

groupsRouter.post(
  '/groups/:groupId/transfer',
  handleWrite(
    (context, { params, body }) => transferGroup(context, params.groupId, body),
    readGroup,
  ),
);
