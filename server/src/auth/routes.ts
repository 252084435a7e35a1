import { Router } from 'express';

import type { Dependencies } from '../dependencies.js';
import { parseInput, readJsonBody } from '../http/validation.js';
import { getClientAddress } from '../rateLimit/clientAddress.js';
import { requireSession, type SessionResponse } from './requireSession.js';
import { codeRequestSchema, verifyRequestSchema } from './schemas.js';
import { deleteSession } from './sessions.js';
import { sendCode, verifyCode } from './signIn.js';

const MAX_BODY_BYTES = 4096;

export function createAuthRouter(dependencies: Dependencies): Router {
  const { database, rateLimiter } = dependencies;
  const router = Router();

  router.post('/auth/code', readJsonBody(MAX_BODY_BYTES), async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await rateLimiter.enforceLimit('codeRequestsPerAddress', getClientAddress(request));
    response.json(await sendCode(dependencies, email));
  });

  router.post('/auth/verify', readJsonBody(MAX_BODY_BYTES), async (request, response) => {
    const credentials = parseInput(verifyRequestSchema, request.body);
    await rateLimiter.enforceLimit('verificationsPerAddress', getClientAddress(request));
    response.json(await verifyCode(dependencies, credentials));
  });

  router.post(
    '/auth/sign-out',
    requireSession(dependencies),
    async (_request, response: SessionResponse) => {
      await deleteSession(database, response.locals.session);
      response.status(204).end();
    },
  );

  return router;
}
