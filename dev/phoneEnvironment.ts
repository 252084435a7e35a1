import Constants from 'expo-constants';
import { Storage } from 'expo-sqlite/kv-store';

import { createDeviceServices } from '@/deviceServices';

import { createBillingControls } from './billing/billingControls';
import { createStandInBilling } from './billing/standInBilling';
import type { DevEnvironment } from './controls';
import { getDevServerUrl } from './serverUrl';

/** The production adapters, except for billing. */
export function createPhoneEnvironment(): DevEnvironment {
  const serverUrl = getDevServerUrl(Constants.expoConfig?.hostUri ?? 'localhost');
  const billing = createStandInBilling({
    getItem: (key) => Storage.getItemSync(key),
    setItem: (key, value) => Storage.setItemSync(key, value),
  });
  return {
    services: { ...createDeviceServices(serverUrl), billing },
    controls: createBillingControls(billing),
  };
}
