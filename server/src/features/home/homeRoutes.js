import { Router } from 'express';

export const homeRouter = Router();
