import { App } from '../src/App';
import { createCoreServices } from '../src/services/coreServices';
import { createFakeVendorServices } from '../test/fakeVendorServices';
import { TestLoginPicker } from './TestLoginPicker';

/** `npm run android` forwards this port from the phone to the development machine. */
export const DEV_API_URL = 'http://127.0.0.1:4000';

/** Returns the root component of a development entry: fake ads and billing, and test logins. */
export function createDevApp(apiUrl, deviceServices, vendorSettings) {
  const services = {
    ...createCoreServices(apiUrl),
    ...deviceServices,
    ...createFakeVendorServices(vendorSettings),
  };
  return function DevApp() {
    return (
      <App services={services}>
        <TestLoginPicker />
      </App>
    );
  };
}
