import { Router } from 'express';

export const invitePageRouter = Router();
