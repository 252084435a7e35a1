import type { Database } from '@/db/database';
import type { Api } from '@/services/api/api';
import type { Billing } from '@/services/billing/billing';
import type { Documents } from '@/services/documents';
import type { MediaCache } from '@/services/mediaCache';
import type { Notifier } from '@/services/notifier/notifier';
import type { TokenStore } from '@/services/tokenStore';

/** Everything outside the app's own code. An entry point creates these and passes them in. */
export interface Services {
  database: Database;
  notifier: Notifier;
  api: Api;
  billing: Billing;
  tokenStore: TokenStore;
  mediaCache: MediaCache;
  documents: Documents;
  createId: () => string;
}
