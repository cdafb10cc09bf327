import { Router } from 'express';
import { runInTransaction } from '../../context.js';
import { handleRequest, handleWrite } from '../../http/handlers.js';
import { readGame } from '../games/gameDocument.js';
import { appendEvents } from './eventsService.js';
import { createLiveLink, revokeLiveLink } from './liveLinkService.js';
import { getMatchLog, readMatchGame, readMatchLog } from './matchDocument.js';
import { createMatch, deleteMatch, getMatchDefaults } from './matchesService.js';
import { handOverScoring, takeOverScoring } from './scorerService.js';

export const matchesRouter = Router();

matchesRouter.post(
  '/games/:gameId/matches',
  handleWrite((context, { params, body }) => createMatch(context, params.gameId, body), readGame),
);

matchesRouter.delete(
  '/games/:gameId/matches/:matchId',
  handleWrite(
    (context, { params }) => deleteMatch(context, params.gameId, params.matchId),
    readGame,
  ),
);

matchesRouter.get(
  '/groups/:groupId/match-defaults',
  handleRequest((context, { params, query }) =>
    getMatchDefaults(context, params.groupId, query.sport),
  ),
);

matchesRouter.get('/matches/:matchId/events', handleRequest(readMatchLog));

matchesRouter.post(
  '/matches/:matchId/events',
  handleWrite(
    (context, { params, body }) => appendEvents(context, params.matchId, body),
    (context, { params, body }) => getMatchLog(context, params.matchId, body.events[0].seq - 1),
  ),
);

matchesRouter.post(
  '/matches/:matchId/handover',
  handleWrite(
    (context, { params, body }) => handOverScoring(context, params.matchId, body),
    readMatchGame,
  ),
);

matchesRouter.post(
  '/matches/:matchId/takeover',
  handleWrite(
    (context, { params, body }) => takeOverScoring(context, params.matchId, body),
    readMatchLog,
  ),
);

matchesRouter.put(
  '/matches/:matchId/live-link',
  handleRequest((requestContext, { params }) =>
    runInTransaction(requestContext, (context) => createLiveLink(context, params.matchId)),
  ),
);

matchesRouter.delete(
  '/matches/:matchId/live-link',
  handleWrite((context, { params }) => revokeLiveLink(context, params.matchId), readMatchGame),
);
