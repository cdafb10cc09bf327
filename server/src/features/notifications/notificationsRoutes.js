import { Router } from 'express';

export const notificationsRouter = Router();
