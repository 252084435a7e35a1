import { Router } from 'express';

import { requireSession, type SessionResponse } from '../auth/requireSession.js';
import type { Dependencies } from '../dependencies.js';
import { parseInput, readJsonBody } from '../http/validation.js';
import { getCompressedBackup, saveBackup } from './backups.js';
import { decompressBackup } from './compression.js';
import { backupUploadSchema, MAX_UPLOAD_BYTES } from './schemas.js';

export function createBackupRouter(dependencies: Dependencies): Router {
  const { database, rateLimiter } = dependencies;
  const router = Router();

  // Both checks run before an upload's body is read.
  router.all(
    '/backup',
    requireSession(dependencies),
    async (_request, response: SessionResponse, next) => {
      await rateLimiter.enforceLimit('backupRequestsPerAccount', response.locals.session.accountId);
      next();
    },
  );

  router.post(
    '/backup',
    readJsonBody(MAX_UPLOAD_BYTES),
    async (request, response: SessionResponse) => {
      const upload = parseInput(backupUploadSchema, request.body);
      response.json(await saveBackup(dependencies, response.locals.session.accountId, upload));
    },
  );

  router.get('/backup', async (request, response: SessionResponse) => {
    const documentGzip = await getCompressedBackup(database, response.locals.session.accountId);
    response.type('json').vary('Accept-Encoding');
    if (request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(documentGzip);
    } else {
      response.send(await decompressBackup(documentGzip));
    }
  });

  return router;
}
