import { authenticateToken } from './authService.js';

const PUBLIC_PATHS = new Set(['/auth/code', '/auth/verify']);

export function getBearerToken(request) {
  return request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
}

/** Returns middleware that sets `request.user` from the bearer token, or fails with status 401. */
export function createAuthentication(dependencies) {
  return async (request, response, next) => {
    if (!PUBLIC_PATHS.has(request.path)) {
      request.user = await authenticateToken(dependencies, getBearerToken(request));
    }
    next();
  };
}
