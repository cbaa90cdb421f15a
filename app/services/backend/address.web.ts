import { CONFIGURED_ADDRESS, developmentAddress } from './addressSetting';

/** The backend serves the web build itself, except while Metro does. */
export function backendAddress(): string {
  return CONFIGURED_ADDRESS || (__DEV__ ? developmentAddress(location.hostname) : location.origin);
}
