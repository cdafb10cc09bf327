import { Router } from 'express';
import { handleRequest } from '../../http/handlers.js';
import { loadHome } from './homeService.js';

export const homeRouter = Router();

homeRouter.get('/home', handleRequest(loadHome));
