import type { FirebaseOptions } from 'firebase/app';
import Config from 'react-native-config';

function getRequiredSetting(name: string): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`${name} is not set. Add it to .env (see .env.example) and rebuild the app.`);
  }
  return value;
}

/** Reads the values that the native build embedded from `.env`. */
export function readFirebaseConfiguration(): FirebaseOptions {
  return {
    apiKey: getRequiredSetting('FIREBASE_API_KEY'),
    projectId: getRequiredSetting('FIREBASE_PROJECT_ID'),
    appId: getRequiredSetting('FIREBASE_APP_ID'),
  };
}
