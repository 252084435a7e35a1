import type { RouteConfig } from '@asteasolutions/zod-to-openapi';

import { describeErrors, describeJsonResponse } from '../http/openapi.js';
import { healthSchema } from './schemas.js';

export const healthOperations: RouteConfig[] = [
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check the server and its database connection',
    responses: {
      200: describeJsonResponse('The server is ready.', healthSchema),
      ...describeErrors(['database_unavailable', 'PostgreSQL is unreachable']),
    },
  },
];
