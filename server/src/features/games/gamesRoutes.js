import { Router } from 'express';
import { handleRequest, handleWrite } from '../../http/handlers.js';
import { getGame, readGame } from './gameDocument.js';
import { createGame } from './gamesService.js';

export const gamesRouter = Router();

gamesRouter.post(
  '/groups/:groupId/games',
  handleWrite(
    (context, { params, body }) => createGame(context, params.groupId, body),
    async (context, { body }) => ({ game: await getGame(context, body.id) }),
  ),
);

gamesRouter.get('/games/:gameId', handleRequest(readGame));
