import './src/platform/installGlobals';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/platform/createDeviceServices';

const platformServices = createDeviceServices();

function DeviceApp() {
  return <App platformServices={platformServices} />;
}

AppRegistry.registerComponent(appName, () => DeviceApp);
