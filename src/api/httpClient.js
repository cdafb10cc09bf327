import axios from 'axios';

// Android's HTTP client has no default timeout.
const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(axiosConfig) {
  return axios.create({ timeout: REQUEST_TIMEOUT_MS, validateStatus: null, ...axiosConfig });
}

export function createNetworkError(message) {
  return { status: 0, code: 'network_error', message, details: {} };
}

function convertResponse({ status, data }) {
  if (status === 204) return { data: {} };
  const isJson = typeof data === 'object' && data !== null;
  if (isJson && status < 300) return { data };
  if (isJson && data.code) return { error: { ...data, status } };
  // A captive portal or a proxy answered instead of the API.
  return { error: createNetworkError(`status ${status} has a body that is not the API's JSON`) };
}

/** Resolves to `{ data }` or `{ error: { status, code, message, details } }`, and never rejects. */
export function performRequest(httpClient, request, token) {
  const authorization = token ? { Authorization: `Bearer ${token}` } : {};
  return httpClient
    .request({ ...request, headers: { ...request.headers, ...authorization } })
    .then(convertResponse, (error) => ({ error: createNetworkError(error.message) }));
}
