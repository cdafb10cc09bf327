import { Router } from 'express';
import { handleRequest } from '../../http/handlers.js';
import { listHistory } from './historyService.js';

export const historyRouter = Router();

historyRouter.get(
  '/history',
  handleRequest((context, { query }) => listHistory(context, query)),
);
