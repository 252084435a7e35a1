import { Platform } from 'react-native';

import {
  buildNativeError,
  buildNativePurchase,
  nativeStore,
  resetNativeStore,
} from '@test/fakes/expoIapNativeModule';

import { createExpoIapBilling } from './expoIapBilling';

const PRODUCT_ID = 'pack_artisan_pizza';
const isIos = Platform.OS === 'ios';

let billing;

beforeEach(() => {
  resetNativeStore();
  billing = createExpoIapBilling();
});

function getFinishMock() {
  return isIos ? nativeStore.finishTransaction : nativeStore.acknowledgePurchaseAndroid;
}

function emitPurchase(overrides) {
  nativeStore.emit('purchase-updated', buildNativePurchase(PRODUCT_ID, overrides));
}

function setListedPurchase(overrides) {
  nativeStore.getAvailableItems.mockResolvedValue([buildNativePurchase(PRODUCT_ID, overrides)]);
}

/** Starts a purchase, calls `emitEvents` while the store's sheet is open, and returns the outcome. */
async function buyWithEvents(emitEvents) {
  const outcome = billing.buyProduct(PRODUCT_ID);
  await jest.advanceTimersByTimeAsync(0);
  emitEvents();
  return outcome;
}

describe('the connection', () => {
  it('opens once for concurrent calls', async () => {
    await Promise.all([billing.getOwnedProductIds(), billing.getProducts([PRODUCT_ID])]);
    expect(nativeStore.initConnection).toHaveBeenCalledTimes(1);
  });

  it('opens again after a failure', async () => {
    nativeStore.initConnection.mockResolvedValueOnce(false);
    await expect(billing.getOwnedProductIds()).rejects.toThrow('initConnection returned false');
    expect(await billing.getOwnedProductIds()).toEqual([]);
  });

  it('finishes a purchase that is replayed while connecting', async () => {
    nativeStore.initConnection.mockImplementation(async () => {
      emitPurchase();
      return true;
    });
    await billing.getProducts([PRODUCT_ID]);
    expect(getFinishMock()).toHaveBeenCalledTimes(1);
  });
});

describe('buyProduct', () => {
  it("sends the product id in the platform's format", async () => {
    await buyWithEvents(emitPurchase);
    expect(nativeStore.requestPurchase.mock.lastCall[0]).toMatchObject(
      isIos
        ? { type: 'in-app', request: { apple: { sku: PRODUCT_ID } } }
        : { type: 'in-app', skus: [PRODUCT_ID] },
    );
  });

  it('finishes a completed purchase as a non-consumable', async () => {
    expect(await buyWithEvents(emitPurchase)).toBe('purchased');
    expect(getFinishMock().mock.calls).toEqual([
      isIos ? [expect.objectContaining({ productId: PRODUCT_ID }), false] : [`token-${PRODUCT_ID}`],
    ]);
  });

  it('returns purchased when finishing fails', async () => {
    getFinishMock().mockRejectedValue(buildNativeError('service-error'));
    expect(await buyWithEvents(emitPurchase)).toBe('purchased');
  });

  it('resolves from the result of the request when no event is emitted', async () => {
    const purchase = buildNativePurchase(PRODUCT_ID);
    nativeStore.requestPurchase.mockResolvedValue(isIos ? purchase : [purchase]);
    expect(await billing.buyProduct(PRODUCT_ID)).toBe('purchased');
  });

  it('leaves a pending purchase unfinished', async () => {
    expect(await buyWithEvents(() => emitPurchase({ purchaseState: 'pending' }))).toBe('pending');
    expect(getFinishMock()).not.toHaveBeenCalled();
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'alreadyOwned'],
    ['network-error', 'unreachable'],
    ['billing-unavailable', 'refused'],
    ['purchase-error', 'refused'],
  ])('maps the rejection %s to %s', async (code, expectedOutcome) => {
    nativeStore.requestPurchase.mockRejectedValue(buildNativeError(code));
    expect(await billing.buyProduct(PRODUCT_ID)).toBe(expectedOutcome);
  });

  it('resolves from an error event', async () => {
    const outcome = await buyWithEvents(() =>
      nativeStore.emit('purchase-error', { code: 'user-cancelled', productId: PRODUCT_ID }),
    );
    expect(outcome).toBe('cancelled');
  });

  it('ignores the events of another product', async () => {
    const outcome = await buyWithEvents(() => {
      nativeStore.emit('purchase-error', { code: 'user-cancelled', productId: 'other' });
      emitPurchase({ productId: 'other' });
      emitPurchase({ purchaseState: 'pending' });
    });
    expect(outcome).toBe('pending');
  });

  it('accepts an error event without a product id only on Android', async () => {
    const outcome = await buyWithEvents(() => {
      nativeStore.emit('purchase-error', { code: 'network-error' });
      emitPurchase();
    });
    expect(outcome).toBe(isIos ? 'purchased' : 'unreachable');
  });

  it('returns unreachable when the connection fails', async () => {
    nativeStore.initConnection.mockRejectedValue(buildNativeError('init-connection'));
    expect(await billing.buyProduct(PRODUCT_ID)).toBe('unreachable');
  });
});

describe('getOwnedProductIds', () => {
  it('finishes a listed purchase', async () => {
    setListedPurchase();
    expect(await billing.getOwnedProductIds()).toEqual([PRODUCT_ID]);
    expect(getFinishMock()).toHaveBeenCalledTimes(1);
  });

  it('does not finish an acknowledged purchase again', async () => {
    setListedPurchase({ isAcknowledgedAndroid: true });
    await billing.getOwnedProductIds();
    expect(getFinishMock()).not.toHaveBeenCalled();
  });

  it.each([{ purchaseState: 'pending' }, { revocationDateIOS: 1 }])(
    'omits a purchase with %j',
    async (overrides) => {
      setListedPurchase(overrides);
      expect(await billing.getOwnedProductIds()).toEqual([]);
    },
  );
});

describe('subscribeToPurchases', () => {
  const listener = jest.fn();

  beforeEach(() => {
    billing.subscribeToPurchases(listener);
  });

  it('reports an approval that arrives after buyProduct', async () => {
    await buyWithEvents(() => emitPurchase({ purchaseState: 'pending' }));
    emitPurchase();
    expect(listener.mock.calls).toEqual([[PRODUCT_ID]]);
  });

  it('does not report the purchase that buyProduct returns', async () => {
    await buyWithEvents(emitPurchase);
    expect(listener).not.toHaveBeenCalled();
  });
});

it("returns the store's title and formatted price", async () => {
  const details = { title: 'Artisan pizza', displayPrice: '5,99 €' };
  nativeStore.fetchProducts.mockResolvedValue([
    { id: PRODUCT_ID, platform: Platform.OS, ...details },
  ]);
  expect(await billing.getProducts([PRODUCT_ID, 'unknown'])).toEqual([
    { productId: PRODUCT_ID, ...details },
  ]);
});

it('returns the purchase token as the proof of an owned product only', async () => {
  setListedPurchase();
  expect(await billing.getPurchaseProof(PRODUCT_ID)).toEqual({
    platform: Platform.OS,
    token: `token-${PRODUCT_ID}`,
  });
  expect(await billing.getPurchaseProof('other')).toBeUndefined();
});

it('synchronizes with the store account on restore', async () => {
  await billing.restorePurchases();
  expect(isIos ? nativeStore.syncIOS : nativeStore.getAvailableItems).toHaveBeenCalled();
});

it("opens the store's redemption flow", async () => {
  await billing.redeemCode();
  expect(
    isIos ? nativeStore.presentCodeRedemptionSheetIOS : nativeStore.openRedeemOfferCodeAndroid,
  ).toHaveBeenCalled();
});
