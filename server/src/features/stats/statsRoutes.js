import { Router } from 'express';

export const statsRouter = Router();
