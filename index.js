import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { readFirebaseConfiguration } from './src/platform/configuration';
import { createFirebaseServices } from './src/platform/firebaseServices';
import { createPhoneServices } from './src/platform/phoneServices';
import { authStorage } from './src/platform/storage';

const services = createPhoneServices(
  createFirebaseServices({ configuration: readFirebaseConfiguration(), authStorage }),
);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
