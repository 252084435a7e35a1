import { Router } from 'express';

import { requireSession, type SessionResponse } from '../auth/requireSession.js';
import type { Dependencies } from '../dependencies.js';
import { deleteAccount } from './accounts.js';

export function createAccountRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.delete(
    '/account',
    requireSession(dependencies),
    async (_request, response: SessionResponse) => {
      await deleteAccount(dependencies, response.locals.session.accountId);
      response.status(204).end();
    },
  );

  return router;
}
