// Assembles the middleware and the routers.
import express, { type Express } from 'express';
import helmet from 'helmet';

import { createAccountRouter } from './account/routes.js';
import { createAuthRouter } from './auth/routes.js';
import { createBackupRouter } from './backup/routes.js';
import type { Dependencies } from './dependencies.js';
import { createHealthRouter } from './health/routes.js';
import { handleError, handleUnknownRoute } from './http/errorHandler.js';
import { logRequests } from './logger.js';
import { createMediaRouter } from './media/routes.js';
import { PUBLIC_DIRECTORY } from './paths.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  // API responses are not cacheable, so hashing their bodies for an ETag has no use.
  app.set('etag', false);

  app.use(logRequests(dependencies.logger));
  // The deletion page has only relative URLs, which upgrading would break over plain HTTP.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(createHealthRouter(dependencies));
  app.use(createAuthRouter(dependencies));
  app.use(createBackupRouter(dependencies));
  app.use(createAccountRouter(dependencies));
  app.use(createMediaRouter(dependencies));
  app.use(express.static(PUBLIC_DIRECTORY, { extensions: ['html'], redirect: false }));

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
