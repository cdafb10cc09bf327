import { Router } from 'express';

export const livePageRouter = Router();
