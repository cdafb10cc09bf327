import { TOLI_API_URL } from '@env';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createCoreServices } from './src/services/coreServices';
import { deviceServices } from './src/services/deviceServices';
import { createVendorServices } from './src/services/vendorServices';

const services = {
  ...createCoreServices(TOLI_API_URL),
  ...deviceServices,
  ...createVendorServices(),
};

function ReleaseApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
