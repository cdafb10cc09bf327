import { Router } from 'express';
import { handleRequest, handleWrite } from '../../http/handlers.js';
import { readGroup } from '../groups/groupDocument.js';
import {
  addGuest,
  changeRole,
  getGameCounts,
  leaveGroup,
  removeMember,
  renameGuest,
  reverseClaim,
} from './membersService.js';

export const membersRouter = Router();

membersRouter.post(
  '/groups/:groupId/guests',
  handleWrite((context, { params, body }) => addGuest(context, params.groupId, body), readGroup),
);

membersRouter.patch(
  '/groups/:groupId/guests/:membershipId',
  handleWrite((context, { params, body }) => renameGuest(context, params, body), readGroup),
);

membersRouter.patch(
  '/groups/:groupId/members/:membershipId',
  handleWrite((context, { params, body }) => changeRole(context, params, body.role), readGroup),
);

membersRouter.delete(
  '/groups/:groupId/members/:membershipId',
  handleWrite((context, { params }) => removeMember(context, params), readGroup),
);

membersRouter.delete(
  '/groups/:groupId/members/:membershipId/claim',
  handleWrite((context, { params }) => reverseClaim(context, params), readGroup),
);

membersRouter.post(
  '/groups/:groupId/leave',
  handleWrite(
    (context, { params }) => leaveGroup(context, params.groupId),
    (context, { params }) => ({ removedGroupId: params.groupId }),
  ),
);

membersRouter.get(
  '/groups/:groupId/game-counts',
  handleRequest((context, { params }) => getGameCounts(context, params.groupId)),
);
