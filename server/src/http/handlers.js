import { createContext, runInTransaction } from '../context.js';
import { serializeObject } from './rawJson.js';

const IDEMPOTENCY_CONSTRAINT = 'idempotency_keys_pkey';

/** Violates IDEMPOTENCY_CONSTRAINT if this user has already completed a request with `key`. */
function insertIdempotencyKey({ database, user, now }, key) {
  return database.executeStatement(
    'INSERT INTO idempotency_keys (user_id, key, created_at) VALUES ($1, $2, $3)',
    [user.id, key, now],
  );
}

function sendJson({ isResponseValidationEnabled }, response, text) {
  // The validator checks only an object that is passed to `response.json`.
  if (isResponseValidationEnabled) response.json(JSON.parse(text));
  else response.setHeader('Content-Type', 'application/json; charset=utf-8').end(text);
}

export function createRequestContext(request) {
  return createContext(request.app.locals.dependencies, request.user);
}

/**
 * Returns an Express handler that responds with the result of `respond(context, request)` as JSON,
 * or with status 204 if the result is undefined.
 */
export function handleRequest(respond) {
  return async (request, response) => {
    const context = createRequestContext(request);
    const body = await respond(context, request);
    if (body === undefined) response.sendStatus(204);
    else sendJson(context, response, serializeObject(body));
  };
}

/**
 * Returns an Express handler that runs `write` and then `read` in one transaction and responds with
 * the result of `read`. A repeated Idempotency-Key aborts the transaction before `write` changes
 * anything, so a retry returns current state.
 */
export function handleWrite(write, read = () => undefined) {
  return handleRequest(async (requestContext, request) => {
    const key = request.get('Idempotency-Key');
    try {
      return await runInTransaction(requestContext, async (context) => {
        if (key) await insertIdempotencyKey(context, key);
        await write(context, request);
        return read(context, request);
      });
    } catch (error) {
      if (error.constraint !== IDEMPOTENCY_CONSTRAINT) throw error;
      return read(requestContext, request);
    }
  });
}
