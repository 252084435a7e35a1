// Validates the production environment variables.
import { z } from 'zod';

import { BUNDLED_MEDIA_DIRECTORY } from './paths.js';

class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

const nonEmptyStringSchema = z.string().min(1);
const integerSchema = z.string().regex(/^\d+$/, 'must be a non-negative integer').transform(Number);

const databaseSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

const serverSchema = databaseSchema.extend({
  APP_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  TRUSTED_PROXY_COUNT: integerSchema,
  HOST: nonEmptyStringSchema.optional(),
  PORT: integerSchema.pipe(z.number().max(65_535)).default(4000),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
  MEDIA_DIRECTORY: nonEmptyStringSchema.default(BUNDLED_MEDIA_DIRECTORY),
  GOOGLE_SERVICE_ACCOUNT_FILE: nonEmptyStringSchema.optional(),
});

const appStoreSchema = z.object({
  APPLE_APP_ID: integerSchema,
  APPLE_ISSUER_ID: nonEmptyStringSchema,
  APPLE_KEY_ID: nonEmptyStringSchema,
  APPLE_PRIVATE_KEY_FILE: nonEmptyStringSchema,
  APPLE_ROOT_CERTIFICATE_FILES: nonEmptyStringSchema.transform((paths) =>
    paths.split(',').map((path) => path.trim()),
  ),
});

export type AppStoreConfig = z.infer<typeof appStoreSchema>;
export type Config = z.infer<typeof serverSchema> & { appStore: AppStoreConfig | undefined };

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const hasAppStoreVariable = Object.keys(appStoreSchema.shape).some((name) => environment[name]);
  return {
    ...parseVariables(serverSchema, environment),
    appStore: hasAppStoreVariable ? parseVariables(appStoreSchema, environment) : undefined,
  };
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseVariables(databaseSchema, environment).DATABASE_URL;
}

function parseVariables<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const issues = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new ConfigError(`Invalid configuration. ${issues.join('; ')}`);
  }
  return result.data;
}
