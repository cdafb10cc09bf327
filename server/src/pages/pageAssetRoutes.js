import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { HOUR_MS } from '../clock.js';

// The logo and the fonts are the app's own files.
const APP_ASSET_DIRECTORY = fileURLToPath(new URL('../../../assets', import.meta.url));
const PAGE_ASSET_DIRECTORY = fileURLToPath(new URL('./assets', import.meta.url));

export const pageAssetRouter = Router();

pageAssetRouter.use(
  '/assets',
  express.static(PAGE_ASSET_DIRECTORY, { maxAge: HOUR_MS }),
  express.static(APP_ASSET_DIRECTORY, { maxAge: HOUR_MS }),
);
