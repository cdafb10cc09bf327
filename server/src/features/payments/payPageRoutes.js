import { Router } from 'express';

export const payPageRouter = Router();
