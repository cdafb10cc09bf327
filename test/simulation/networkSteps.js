import { selectToken } from '../../src/features/auth/authSlice';
import { launchApp } from './simulatedPhone';

function buildErrorResponse(status, code) {
  return { status, data: { code, message: code, details: {} } };
}

/** Returns a step that calls `settleExchange` for the request in flight, if there is one. */
function createExchangeStep(settleExchange) {
  return async (simulation) => {
    const exchange = simulation.app.exchanges.shift();
    if (exchange) await settleExchange(exchange, simulation);
  };
}

const deliverRequest = createExchangeStep(async ({ request, resolve }, { server }) =>
  resolve(await server.sendRequest(request)),
);

/** Only storage survives. A request in flight can still reach the server later. */
async function restartApp(simulation) {
  const { exchanges, services, syncController } = simulation.app;
  syncController.abort();
  simulation.delayedRequests.push(...exchanges.map(({ request }) => request));
  simulation.app = await launchApp(services.storage.entries);
}

export const NETWORK_STEPS = {
  deliverRequest,
  restartApp,
  dropRequest: createExchangeStep(({ reject }) => reject(new Error('Network Error'))),
  dropResponse: createExchangeStep(async ({ request, reject }, { server }) => {
    await server.sendRequest(request);
    reject(new Error('Network Error'));
  }),
  delayRequest: createExchangeStep(({ request, reject }, { delayedRequests }) => {
    delayedRequests.push(request);
    reject(new Error('timeout exceeded'));
  }),
  async deliverDelayedRequests({ delayedRequests, server }) {
    await Promise.all(delayedRequests.splice(0).map(server.sendRequest));
  },
  respondWith500: createExchangeStep(({ resolve }) =>
    resolve(buildErrorResponse(500, 'internal_error')),
  ),
  respondWith503: createExchangeStep(({ resolve }) =>
    resolve(buildErrorResponse(503, 'service_unavailable')),
  ),
  respondWith504AfterCommit: createExchangeStep(async ({ request, resolve }, { server }) => {
    await server.sendRequest(request);
    resolve({ status: 504, data: '<h1>Gateway Timeout</h1>' });
  }),
  respondAsCaptivePortal: createExchangeStep(({ resolve }) =>
    resolve({ status: 200, data: '<h1>Sign in to Wi-Fi</h1>' }),
  ),
  // The next request that reaches the server gets status 401.
  revokeSession: ({ app, server }) => server.revokeSession(selectToken(app.store.getState())),
  // The response is saved, but the acknowledged write is still in storage.
  async restartAppDuringSave(simulation) {
    simulation.app.services.storage.removeMany = () => new Promise(() => {});
    await deliverRequest(simulation);
    await jest.advanceTimersByTimeAsync(0);
    await restartApp(simulation);
  },
};
