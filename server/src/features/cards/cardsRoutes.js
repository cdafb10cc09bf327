import express, { Router } from 'express';
import { HOUR_MS } from '../../clock.js';
import { handleRequest, handleWrite } from '../../http/handlers.js';
import { limitRate } from '../../http/rateLimit.js';
import { readMatchGame } from '../matches/matchDocument.js';
import { postMatch, setPlayerOfMatch } from './cardsService.js';
import { uploadMedia } from './mediaService.js';

const MAX_UPLOAD_BYTE_COUNT = 5_000_000;

export const cardsRouter = Router();

cardsRouter.put(
  '/matches/:matchId/player-of-match',
  handleWrite(
    (context, { params, body }) => setPlayerOfMatch(context, params.matchId, body),
    readMatchGame,
  ),
);

cardsRouter.put(
  '/matches/:matchId/post',
  handleWrite(
    (context, { params, body }) => postMatch(context, params.matchId, body),
    readMatchGame,
  ),
);

cardsRouter.post(
  '/media',
  limitRate({
    name: 'media_upload',
    maxCount: 30,
    windowMs: HOUR_MS,
    getKey: (request) => request.user.id,
  }),
  express.raw({ type: ['image/png', 'image/jpeg'], limit: MAX_UPLOAD_BYTE_COUNT }),
  handleRequest((context, { query, body }) => uploadMedia(context, query.matchId, body)),
);
