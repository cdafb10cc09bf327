import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { createFakeApi } from './fakeApi';
import { createFakeVendorServices } from './fakeVendorServices';
import { createMemoryStorage } from './memoryStorage';
import { createSimulatedServices } from './simulatedDevice';

function createFakeNetworkStatus() {
  const emitter = new EventEmitter();
  return {
    subscribe(listener) {
      emitter.on('change', listener);
      return () => emitter.off('change', listener);
    },
    refreshStatus() {},
    setOnline: (isOnline) => emitter.emit('change', isOnline),
  };
}

/** Returns the `services` of App for a test, with the fakes' controls: `api`, `socket`, `device`. */
export function createFakeServices({ routes, device, ...overrides } = {}) {
  const api = createFakeApi(routes);
  const socket = Object.assign(new EventEmitter(), { active: true, disconnect() {} });
  return {
    api,
    socket,
    apiUrl: 'https://api.example.com',
    httpClient: api.httpClient,
    openSocket: () => socket,
    networkStatus: createFakeNetworkStatus(),
    storage: createMemoryStorage(),
    generateId: () => randomUUID(),
    datePicker: { openDialog: jest.fn() },
    ...createSimulatedServices(device),
    ...createFakeVendorServices(device),
    ...overrides,
  };
}
