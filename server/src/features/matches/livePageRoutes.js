import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { createRequestContext } from '../../http/handlers.js';
import { renderMissingPage, renderPage } from '../../pages/renderPage.js';
import { loadLivePage } from './livePage/livePageService.js';

const TEMPLATE_URL = new URL('./livePage/livePage.eta', import.meta.url);
const ASSET_DIRECTORY = fileURLToPath(new URL('./livePage/assets', import.meta.url));

export const livePageRouter = Router();

livePageRouter.use('/assets/live', express.static(ASSET_DIRECTORY, { maxAge: '1h' }));

livePageRouter.get('/live/:token', async (request, response) => {
  const page = await loadLivePage(createRequestContext(request), request.params.token);
  if (page) renderPage(response, TEMPLATE_URL, page);
  else renderMissingPage(response);
});
