import { fileURLToPath } from 'node:url';
import { dereference } from '@apidevtools/json-schema-ref-parser';
import { ACCOUNT_ROWS } from './rows/accountRows.js';
import { GAME_ROWS } from './rows/gameRows.js';
import { GROUP_ROWS } from './rows/groupRows.js';
import { MATCH_ROWS } from './rows/matchRows.js';

const OPENAPI_PATH = fileURLToPath(new URL('../../openapi/openapi.yaml', import.meta.url));
const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/**
 * By operationId: `expected`, the outcome for each actor, and `buildInput(ids, server)`, which returns
 * the `{ params, query, body, contentType }` of a valid request. Path parameters default to `ids`.
 */
export const ROWS = { ...ACCOUNT_ROWS, ...GROUP_ROWS, ...GAME_ROWS, ...MATCH_ROWS };

function listPathOperations([path, pathItem]) {
  return METHODS.filter((method) => pathItem[method]).map((method) => ({
    operationId: pathItem[method].operationId,
    method,
    path,
    parameters: [pathItem, pathItem[method]].flatMap((item) => item.parameters ?? []),
    bodySchema: pathItem[method].requestBody?.content['application/json']?.schema,
  }));
}

const { paths } = await dereference(OPENAPI_PATH);

export const OPERATIONS = Object.entries(paths).flatMap(listPathOperations);

export async function buildRequest(server, operationId, ids) {
  const { method, path } = OPERATIONS.find((operation) => operation.operationId === operationId);
  const input = await ROWS[operationId].buildInput?.(ids, server);
  return { method, path, ...input, params: { ...ids, ...input?.params } };
}

/** Returns the outcome: "ok" for status 2xx, and otherwise "<status> <code>". */
export async function sendRequest(account, request) {
  const { method, path, params, query = {}, headers = {}, contentType = 'json', body } = request;
  const url = path.replace(/{(\w+)}/g, (placeholder, name) => params[name]);
  const pendingRequest = account[method](url).query(query).set(headers);
  const response = await (body ? pendingRequest.type(contentType).send(body) : pendingRequest);
  return response.ok ? 'ok' : `${response.status} ${response.body.code ?? ''}`;
}
