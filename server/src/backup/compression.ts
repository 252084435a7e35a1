// A backup is stored as its gzipped response body, so a download needs no parsing or compression.
import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';

import { ApiError } from '../http/errors.js';
import type { Backup } from './schemas.js';

const gzipAsync = promisify(gzip);
const gunzipAsync = promisify(gunzip);

export function compressBackup(backup: Backup): Promise<Buffer> {
  return gzipAsync(serializeBackup(backup), { level: constants.Z_BEST_SPEED });
}

export function decompressBackup(documentGzip: Buffer): Promise<Buffer> {
  return gunzipAsync(documentGzip);
}

function serializeBackup(backup: Backup): string {
  try {
    return JSON.stringify(backup);
  } catch {
    // JSON.parse accepts any depth, but JSON.stringify is recursive and can overflow the stack.
    throw new ApiError('invalid_request', 'snapshot exceeds the maximum nesting depth');
  }
}
