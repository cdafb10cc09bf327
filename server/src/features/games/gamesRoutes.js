import { Router } from 'express';
import { handleRequest, handleWrite } from '../../http/handlers.js';
import { getGame, listGroupGames, readGame } from './gameDocument.js';
import { cancelGame, createGame, finishGame, updateGame } from './gamesService.js';
import { saveAttendance, setRsvp } from './rsvpService.js';
import { repeatGame, stopRepeating } from './seriesService.js';

export const gamesRouter = Router();

gamesRouter.get(
  '/groups/:groupId/games',
  handleRequest((context, { params, query }) =>
    listGroupGames(context, params.groupId, query.cursor),
  ),
);

gamesRouter.post(
  '/groups/:groupId/games',
  handleWrite(
    (context, { params, body }) => createGame(context, params.groupId, body),
    async (context, { body }) => ({ game: await getGame(context, body.id) }),
  ),
);

gamesRouter.get('/games/:gameId', handleRequest(readGame));

gamesRouter.patch(
  '/games/:gameId',
  handleWrite((context, { params, body }) => updateGame(context, params.gameId, body), readGame),
);

gamesRouter.post(
  '/games/:gameId/cancel',
  handleWrite((context, { params }) => cancelGame(context, params.gameId), readGame),
);

gamesRouter.post(
  '/games/:gameId/finish',
  handleWrite((context, { params }) => finishGame(context, params.gameId), readGame),
);

gamesRouter.put(
  '/games/:gameId/series',
  handleWrite((context, { params }) => repeatGame(context, params.gameId), readGame),
);

gamesRouter.delete(
  '/games/:gameId/series',
  handleWrite((context, { params }) => stopRepeating(context, params.gameId), readGame),
);

gamesRouter.put(
  '/games/:gameId/rsvps/:membershipId',
  handleWrite(
    (context, { params: { gameId, membershipId }, body: { response } }) =>
      setRsvp(context, gameId, { membershipId, response }),
    readGame,
  ),
);

gamesRouter.put(
  '/games/:gameId/attendance',
  handleWrite(
    (context, { params, body }) => saveAttendance(context, params.gameId, body.attendeeIds),
    readGame,
  ),
);
