// The native half of expo-iap, after its ExpoIapModule.swift and ExpoIapModule.kt. Importing this
// file registers it, so that the library's own JavaScript runs in the adapter's tests.
import { randomUUID } from 'node:crypto';

import { EventEmitter } from 'expo';
import { Platform } from 'react-native';

const DEFAULT_RESULTS = {
  initConnection: true,
  fetchProducts: [],
  getAvailableItems: [],
  requestPurchase: Platform.select({ ios: null, android: [] }),
  finishTransaction: true,
  acknowledgePurchaseAndroid: { responseCode: 0 },
  syncIOS: true,
  presentCodeRedemptionSheetIOS: null,
  openRedeemOfferCodeAndroid: true,
};

const emitter = new EventEmitter();

// jest-expo copies a module's own properties, so none may be inherited or replaced later.
export const nativeStore = {
  ...Object.fromEntries(Object.keys(DEFAULT_RESULTS).map((name) => [name, jest.fn()])),
  addListener: (eventName, listener) => emitter.addListener(eventName, listener),
  emit: (eventName, payload) => emitter.emit(eventName, payload),
};
globalThis.expo.modules.ExpoIap = nativeStore;

export function resetNativeStore() {
  emitter.removeAllListeners('purchase-updated');
  emitter.removeAllListeners('purchase-error');
  for (const [name, result] of Object.entries(DEFAULT_RESULTS)) {
    nativeStore[name].mockReset().mockResolvedValue(result);
  }
}

export function buildNativePurchase(productId, overrides = {}) {
  const id = randomUUID();
  return {
    id,
    transactionId: id,
    productId,
    purchaseState: 'purchased',
    purchaseToken: `token-${productId}`,
    store: Platform.select({ ios: 'apple', android: 'google' }),
    transactionDate: Date.now(),
    quantity: 1,
    isAutoRenewing: false,
    ...overrides,
  };
}

/** A rejected native call carries its details as JSON in the message. */
export function buildNativeError(code) {
  return new Error(`OPENIAP_ERROR_JSON:${JSON.stringify({ code, message: code })}`);
}
