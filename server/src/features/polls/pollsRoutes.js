import { Router } from 'express';

export const pollsRouter = Router();
