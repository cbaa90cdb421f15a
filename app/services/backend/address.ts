import Constants from 'expo-constants';
import { CONFIGURED_ADDRESS, developmentAddress } from './addressSetting';

/** The build's setting. Without one, a development build looks on the machine that serves its bundle. */
export function backendAddress(): string {
  if (!__DEV__ && !CONFIGURED_ADDRESS.startsWith('https://')) {
    throw new Error('A release build needs EXPO_PUBLIC_BACKEND_URL, an https:// address.');
  }
  const bundleHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return CONFIGURED_ADDRESS || developmentAddress(bundleHost);
}
