import { Router } from 'express';
import { handleRequest } from '../../http/handlers.js';
import { getExampleGroup } from './exampleService.js';

export const exampleRouter = Router();

exampleRouter.get('/example-group', handleRequest(getExampleGroup));
