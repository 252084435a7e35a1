// The client of the Loafwright server. Its types are generated from server/openapi.json.
import createClient, { type ClientOptions } from 'openapi-fetch';

import { runWithTimeout } from '../runWithTimeout';
import type { components, paths } from './schema';

type Schemas = components['schemas'];

export interface ApiFailure {
  isSuccess: false;
  /** `unreachable` covers no connection, a timeout, and a reply that is not in the server's format. */
  code: Schemas['ErrorCode'] | 'unreachable';
  retryAfterSec?: number;
}

type ApiResult<Data> = { isSuccess: true; data: Data } | ApiFailure;

export interface PurchaseProof {
  platform: 'ios' | 'android';
  token: string;
}

/** No method rejects. */
export interface Api {
  requestCode(email: string): Promise<ApiResult<Schemas['CodeResponse']>>;
  verifyCode(email: string, code: string): Promise<ApiResult<Schemas['VerifyResponse']>>;
  signOut(token: string): Promise<ApiResult<null>>;
  deleteAccount(token: string): Promise<ApiResult<null>>;
  uploadBackup(
    token: string,
    upload: Schemas['BackupUpload'],
  ): Promise<ApiResult<Schemas['BackupMetadata']>>;
  downloadBackup(token: string): Promise<ApiResult<Schemas['Backup']>>;
  /** Returns an absolute, expiring URL. */
  getMediaUrl(mediaKey: string, proof?: PurchaseProof): Promise<ApiResult<string>>;
}

interface Reply<Data> {
  data?: Data;
  error?: Partial<Schemas['ErrorResponse']>;
  response: Response;
}

/** The timeout also covers reading the body, which on Android never settles once interrupted. */
async function sendRequest<Data>(
  request: (signal: AbortSignal) => Promise<Reply<Data>>,
): Promise<ApiResult<Data>> {
  try {
    const { data, error } = await runWithTimeout(request);
    if (data !== undefined) return { isSuccess: true, data };
    return {
      isSuccess: false,
      code: error?.error?.code ?? 'unreachable',
      retryAfterSec: error?.error?.retryAfterSec,
    };
  } catch {
    return { isSuccess: false, code: 'unreachable' };
  }
}

/** Only a 204 confirms a call without a body; a captive portal's 200 does not. */
function requireNoContent({ error, response }: Reply<unknown>): Reply<null> {
  return { data: response.status === 204 ? null : undefined, error, response };
}

function getAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createApi(serverUrl: string, fetch?: ClientOptions['fetch']): Api {
  const baseUrl = serverUrl.replace(/\/$/, '');
  const client = createClient<paths>({ baseUrl, fetch });

  return {
    requestCode: (email) =>
      sendRequest((signal) => client.POST('/auth/code', { body: { email }, signal })),
    verifyCode: (email, code) =>
      sendRequest((signal) => client.POST('/auth/verify', { body: { email, code }, signal })),
    signOut: (token) =>
      sendRequest((signal) =>
        client
          .POST('/auth/sign-out', { headers: getAuthHeaders(token), signal })
          .then(requireNoContent),
      ),
    deleteAccount: (token) =>
      sendRequest((signal) =>
        client
          .DELETE('/account', { headers: getAuthHeaders(token), signal })
          .then(requireNoContent),
      ),
    uploadBackup: (token, body) =>
      sendRequest((signal) =>
        client.POST('/backup', { headers: getAuthHeaders(token), body, signal }),
      ),
    downloadBackup: (token) =>
      sendRequest((signal) => client.GET('/backup', { headers: getAuthHeaders(token), signal })),
    async getMediaUrl(mediaKey, proof) {
      const header = { 'X-Purchase-Platform': proof?.platform, 'X-Purchase-Token': proof?.token };
      const result = await sendRequest((signal) =>
        client.GET('/media/{mediaKey}', { params: { path: { mediaKey }, header }, signal }),
      );
      return result.isSuccess ? { isSuccess: true, data: `${baseUrl}${result.data.url}` } : result;
    },
  };
}
