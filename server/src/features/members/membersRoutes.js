import { Router } from 'express';
import { handleWrite } from '../../http/handlers.js';
import { readGroup } from '../groups/groupDocument.js';
import { addGuest } from './membersService.js';

export const membersRouter = Router();

membersRouter.post(
  '/groups/:groupId/guests',
  handleWrite((context, { params, body }) => addGuest(context, params.groupId, body), readGroup),
);
