import { Router } from 'express';
import { handleWrite } from '../../http/handlers.js';
import { readGroup } from '../groups/groupDocument.js';
import { castVote, closePoll, createPoll, deletePoll } from './pollsService.js';

export const pollsRouter = Router();

pollsRouter.post(
  '/groups/:groupId/polls',
  handleWrite((context, { params, body }) => createPoll(context, params.groupId, body), readGroup),
);

pollsRouter.delete(
  '/groups/:groupId/polls/:pollId',
  handleWrite((context, { params }) => deletePoll(context, params), readGroup),
);

pollsRouter.put(
  '/groups/:groupId/polls/:pollId/vote',
  handleWrite(
    (context, { params, body }) => castVote(context, params, body.optionIndex),
    readGroup,
  ),
);

pollsRouter.post(
  '/groups/:groupId/polls/:pollId/close',
  handleWrite((context, { params }) => closePoll(context, params), readGroup),
);
