import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../apiError.js';
import { rethrowDriverError } from '../database/database.js';
import { hashSecret } from '../secrets.js';

/**
 * Returns middleware that allows `maxCount` requests in `windowMs` for each `getKey(request)`.
 * It runs before the route's transaction, so a refused request still counts.
 */
export function limitRate({ name, maxCount, windowMs, getKey }) {
  return async (request, response, next) => {
    const key = hashSecret(getKey(request));
    const limiter = new RateLimiterPostgres({
      storeClient: request.app.locals.dependencies.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowMs / 1000,
    });
    try {
      await limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) rethrowDriverError(rejection);
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
      response.set('Retry-After', retryAfterSeconds);
      throw new ApiError(
        429,
        'rate_limited',
        `${name} allows ${maxCount} requests in ${windowMs} ms`,
        { retryAfterSeconds },
      );
    }
    next();
  };
}
