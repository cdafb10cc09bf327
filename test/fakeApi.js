import { createHttpClient } from '../src/api/httpClient';

/** Returns a reply for createFakeApi with the API's error body. */
export function buildErrorReply(status, code, details = {}) {
  return { httpStatus: status, body: { code, message: code, details } };
}

/**
 * Returns an HTTP client that answers from `routes`, a mutable map from "METHOD /path" to a reply
 * or to a function from the request to a reply. A reply is a response body or
 * `{ httpStatus, body }`. Any other request fails as if the server were unreachable.
 */
export function createFakeApi(routes = {}) {
  const requests = [];

  async function handleRequest({ method, url, data, headers, params }) {
    const route = `${method.toUpperCase()} ${url}`;
    const request = {
      route,
      headers,
      params,
      body: typeof data === 'string' ? JSON.parse(data) : data,
    };
    requests.push(request);
    if (!routes[route]) throw new Error(`route ${route} has no reply`);
    const reply =
      typeof routes[route] === 'function' ? await routes[route](request) : routes[route];
    return reply.httpStatus
      ? { status: reply.httpStatus, data: reply.body }
      : { status: 200, data: reply };
  }

  return {
    routes,
    requests,
    listRequests: (route) => requests.filter((request) => request.route === route),
    httpClient: createHttpClient({ adapter: handleRequest }),
  };
}
