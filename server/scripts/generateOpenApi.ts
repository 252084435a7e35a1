// Writes openapi.json from the request schemas. With --check, fails if the file is stale instead.
import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { format, resolveConfig } from 'prettier';

import { accountOperations } from '../src/account/openapi.js';
import { authOperations } from '../src/auth/openapi.js';
import { backupOperations } from '../src/backup/openapi.js';
import { healthOperations } from '../src/health/openapi.js';
import { SESSION_SCHEME_NAME } from '../src/http/openapi.js';
import { mediaOperations } from '../src/media/openapi.js';

const OUTPUT_PATH = resolve(import.meta.dirname, '../openapi.json');

const OPERATIONS = [
  ...authOperations,
  ...backupOperations,
  ...accountOperations,
  ...mediaOperations,
  ...healthOperations,
];

async function generateDocument(): Promise<string> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', SESSION_SCHEME_NAME, {
    type: 'http',
    scheme: 'bearer',
  });
  for (const operation of OPERATIONS) {
    registry.registerPath(operation);
  }
  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Loafwright API', version: '1.0.0' },
  });
  const prettierConfig = await resolveConfig(OUTPUT_PATH);
  return format(JSON.stringify(document), { ...prettierConfig, parser: 'json' });
}

const expectedJson = await generateDocument();

if (!process.argv.includes('--check')) {
  await writeFile(OUTPUT_PATH, expectedJson);
} else if ((await readFile(OUTPUT_PATH, 'utf8')) !== expectedJson) {
  console.error('server/openapi.json is stale. Run `npm run openapi --prefix server`.');
  process.exitCode = 1;
}
