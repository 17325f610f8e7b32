import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from '../App';
import { name as appName } from '../app.json';
import { createFirebaseServices } from '../src/platform/firebaseServices';
import { createPhoneServices } from '../src/platform/phoneServices';
import { authStorage } from '../src/platform/storage';
import { connectEmulators, EMULATOR_OPTIONS } from './emulatorConnection';
import { getPorts } from './environments';

const firebase = createFirebaseServices({ configuration: EMULATOR_OPTIONS, authStorage });
const services = createPhoneServices(connectEmulators(firebase, getPorts('dev')));

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
