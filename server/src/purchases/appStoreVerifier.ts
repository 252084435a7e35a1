import {
  APIException,
  Environment,
  SignedDataVerifier,
  VerificationException,
  type AppStoreServerAPIClient,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import pTimeout from 'p-timeout';

import {
  APPLICATION_ID,
  STORE_TIMEOUT_MS,
  type ProductId,
  type PurchaseVerifier,
} from './purchaseVerifier.js';

// App Review buys in Sandbox. Xcode and LocalTesting skip signature checks: never add them.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

// Online checks reject a transaction once its signing certificate has expired. The lookup in
// fetchSignedTransaction confirms every purchase with Apple instead.
const IS_ONLINE_CHECK_ENABLED = false;

interface AppStoreOptions {
  rootCertificates: Buffer[];
  appAppleId: number;
  createApiClient: (environment: Environment) => AppStoreServerAPIClient;
}

export function createAppStoreVerifier({
  rootCertificates,
  appAppleId,
  createApiClient,
}: AppStoreOptions): PurchaseVerifier {
  const environmentClients = ENVIRONMENTS.map((environment) => ({
    apiClient: createApiClient(environment),
    dataVerifier: new SignedDataVerifier(
      rootCertificates,
      IS_ONLINE_CHECK_ENABLED,
      environment,
      APPLICATION_ID,
      appAppleId,
    ),
  }));

  return {
    async verifyPurchase({ token, productId }) {
      for (const { apiClient, dataVerifier } of environmentClients) {
        const transaction = await decodeTransaction(dataVerifier, token);
        if (transaction?.transactionId && isActivePurchase(transaction, productId)) {
          // A transaction signed before a refund stays valid, so the current version decides.
          const currentJws = await fetchSignedTransaction(apiClient, transaction.transactionId);
          return (
            currentJws !== undefined &&
            isActivePurchase(await decodeTransaction(dataVerifier, currentJws), productId)
          );
        }
      }
      return false;
    },
  };
}

function isActivePurchase(
  transaction: JWSTransactionDecodedPayload | undefined,
  productId: ProductId,
): boolean {
  return transaction?.productId === productId && transaction.revocationDate === undefined;
}

/** Returns undefined for an invalid signature, another app or another environment. */
async function decodeTransaction(
  dataVerifier: SignedDataVerifier,
  jws: string,
): Promise<JWSTransactionDecodedPayload | undefined> {
  try {
    return await dataVerifier.verifyAndDecodeTransaction(jws);
  } catch (error) {
    if (error instanceof VerificationException) {
      return undefined;
    }
    throw error;
  }
}

/** Returns undefined if Apple has no such transaction. */
async function fetchSignedTransaction(
  apiClient: AppStoreServerAPIClient,
  transactionId: string,
): Promise<string | undefined> {
  try {
    const response = await pTimeout(apiClient.getTransactionInfo(transactionId), {
      milliseconds: STORE_TIMEOUT_MS,
    });
    return response.signedTransactionInfo;
  } catch (error) {
    const status = error instanceof APIException ? error.httpStatusCode : undefined;
    if (status === 404) {
      return undefined;
    }
    // A network error quotes the URL with transactionId, so it is not kept as the cause.
    throw new Error(`App Store Server API request failed: ${status ?? 'no response'}`);
  }
}
