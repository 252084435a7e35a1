// The tables. After a change, run `npm run migrations:generate`.
import {
  bigint,
  customType,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
});

// Keyed by hash, so the email of someone who never completes sign-in is not stored.
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text('email_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  failedAttemptCount: integer('failed_attempt_count').notNull(),
  resendAllowedAt: timestamp('resend_allowed_at', { withTimezone: true }).notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    index('sessions_account_id_index').on(table.accountId),
    index('sessions_expires_at_index').on(table.expiresAt),
  ],
);

export const backups = pgTable('backups', {
  accountId: uuid('account_id')
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  revision: integer('revision').notNull(),
  formatVersion: integer('format_version').notNull(),
  savedAt: timestamp('saved_at', { withTimezone: true }).notNull(),
  // The response body of GET /backup. jsonb would reject NUL and unpaired surrogates.
  documentGzip: bytea('document_gzip').notNull(),
});

// rate-limiter-flexible requires these column names, in this order.
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
