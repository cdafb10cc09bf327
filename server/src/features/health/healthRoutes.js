import { Router } from 'express';
import { handleRequest } from '../../http/handlers.js';

export const healthRouter = Router();

// The app's reachability probe requires status 204.
healthRouter.get('/health', (request, response) => response.sendStatus(204));

healthRouter.get(
  '/ready',
  handleRequest(async ({ database }) => {
    await database.queryRow('SELECT 1');
  }),
);
