import Config from 'react-native-config';

import { readFirebaseConfiguration } from '../../../src/platform/configuration';

jest.mock('react-native-config', () => ({}));

const SETTINGS = {
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_PROJECT_ID: 'project-id',
  FIREBASE_APP_ID: 'app-id',
};

beforeEach(() => {
  Object.assign(Config, SETTINGS);
});

test('maps the settings to Firebase options', () => {
  expect(readFirebaseConfiguration()).toEqual({
    apiKey: 'api-key',
    projectId: 'project-id',
    appId: 'app-id',
  });
});

test.each(Object.keys(SETTINGS))('names %s when it is missing', name => {
  delete Config[name];

  expect(readFirebaseConfiguration).toThrow(`${name} is not set`);
});

test('rejects an empty value, as in an unedited copy of .env.example', () => {
  Config.FIREBASE_API_KEY = '';

  expect(readFirebaseConfiguration).toThrow('FIREBASE_API_KEY is not set');
});
