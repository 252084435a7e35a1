import Constants from 'expo-constants';

import { createDeviceServices } from '@/deviceServices';

import type { DevEnvironment } from './controls';
import { getDevServerUrl } from './serverUrl';

export function createPhoneEnvironment(): DevEnvironment {
  const serverUrl = getDevServerUrl(Constants.expoConfig?.hostUri ?? 'localhost');
  return { services: createDeviceServices(serverUrl), controls: [] };
}
