import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { HOUR_MS } from '../clock.js';

const ASSET_DIRECTORY = fileURLToPath(new URL('./assets', import.meta.url));

export const pageAssetRouter = Router();

pageAssetRouter.use('/assets', express.static(ASSET_DIRECTORY, { maxAge: HOUR_MS }));
