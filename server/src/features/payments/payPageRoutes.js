import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { HOUR_MS } from '../../clock.js';
import { createRequestContext } from '../../http/handlers.js';
import { renderMissingPage, renderPage } from '../../pages/renderPage.js';
import { loadPayPage } from './payPage.js';

const TEMPLATE_URL = new URL('./payPage.eta', import.meta.url);
const ASSET_DIRECTORY = fileURLToPath(new URL('./assets', import.meta.url));
const TOKEN_PATTERN = /^[\w-]{22}$/;

export const payPageRouter = Router();

payPageRouter.use('/assets', express.static(ASSET_DIRECTORY, { maxAge: HOUR_MS }));

payPageRouter.get('/pay/:token', async (request, response) => {
  const { token } = request.params;
  const page =
    TOKEN_PATTERN.test(token) && (await loadPayPage(createRequestContext(request), token));
  if (page) renderPage(response, TEMPLATE_URL, page);
  else renderMissingPage(response);
});
