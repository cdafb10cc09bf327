import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { deviceServices } from '../src/services/deviceServices';
import { createDevApp, DEV_API_URL } from './createDevApp';

AppRegistry.registerComponent(appName, () => createDevApp(DEV_API_URL, deviceServices));
