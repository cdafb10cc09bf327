import supertest from 'supertest';

/** Returns a client whose methods take `(path, body)` and return a supertest request. */
export function createApiClient(apiUrl, headers = {}) {
  const createMethod = (method) => (path, body) =>
    supertest(apiUrl)[method](path).set(headers).send(body);
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}

/** Returns the response body of a set-up request. Throws with that body unless the status is 2xx. */
export async function readBody(request) {
  const response = await request;
  if (!response.ok) {
    throw new Error(
      `${request.method} ${request.url} returned ${response.status}: ${response.text}`,
    );
  }
  return response.body;
}
