import { describe, expect, test } from 'vitest';

import { parseConfig } from '../src/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://user:password@database.example/loafwright',
  APP_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example',
  MAIL_FROM: 'sign-in@loafwright.example',
  TRUSTED_PROXY_COUNT: '1',
};

describe('parseConfig', () => {
  test('applies defaults to optional variables', () => {
    expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({
      PORT: 4000,
      LOG_LEVEL: 'info',
      appStore: undefined,
    });
  });

  test.for(Object.keys(REQUIRED_VARIABLES))('requires %s', (name) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
  });

  test.for([
    ['DATABASE_URL', 'mysql://database.example/loafwright'],
    ['APP_SECRET', 'too-short'],
    ['SMTP_URL', 'https://mail.example'],
    ['MAIL_FROM', 'Loafwright'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['TRUSTED_PROXY_COUNT', ''],
    ['PORT', '65536'],
  ] as const)('rejects %s="%s"', ([name, value]) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
  });

  test('rejects a partial App Store configuration', () => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, APPLE_APP_ID: '1234' })).toThrow(
      'APPLE_KEY_ID',
    );
  });

  test('parses a complete App Store configuration', () => {
    const { appStore } = parseConfig({
      ...REQUIRED_VARIABLES,
      APPLE_APP_ID: '1234',
      APPLE_ISSUER_ID: 'issuer-id',
      APPLE_KEY_ID: 'key-id',
      APPLE_PRIVATE_KEY_FILE: 'key.p8',
      APPLE_ROOT_CERTIFICATE_FILES: 'g2.cer, g3.cer',
    });

    expect(appStore).toMatchObject({
      APPLE_APP_ID: 1234,
      APPLE_ROOT_CERTIFICATE_FILES: ['g2.cer', 'g3.cer'],
    });
  });
});
