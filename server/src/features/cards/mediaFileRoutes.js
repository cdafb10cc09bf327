import { Router } from 'express';
import { createRequestContext } from '../../http/handlers.js';
import { getJpeg } from './mediaService.js';

export const mediaFileRouter = Router();

mediaFileRouter.get('/media/:mediaId.jpg', async (request, response) => {
  const jpeg = await getJpeg(createRequestContext(request), request.params.mediaId);
  response.set({
    'Cache-Control': 'private, max-age=31536000, immutable',
    'Cross-Origin-Resource-Policy': 'cross-origin',
    'X-Robots-Tag': 'noindex',
  });
  response.type('jpeg').send(jpeg);
});
