import { Router } from 'express';

export const pageAssetRouter = Router();
