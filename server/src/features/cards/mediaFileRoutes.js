import { Router } from 'express';

export const mediaFileRouter = Router();
