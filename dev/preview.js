import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createDevApp, DEV_API_URL } from './createDevApp';
import { browserServices } from './standIns/browserServices';

// The end-to-end tests set TOLI_API_URL to the server that they start.
const apiUrl = window.TOLI_API_URL ?? DEV_API_URL;

AppRegistry.registerComponent(appName, () =>
  createDevApp(apiUrl, browserServices, window.simulatedDevice),
);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
