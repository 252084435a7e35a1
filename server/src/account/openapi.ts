import type { RouteConfig } from '@asteasolutions/zod-to-openapi';

import { describeErrors, SESSION_SECURITY } from '../http/openapi.js';

export const accountOperations: RouteConfig[] = [
  {
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the account with its backup, sessions and sign-in code',
    security: SESSION_SECURITY,
    responses: {
      204: { description: 'The account is deleted.' },
      ...describeErrors(['unauthorized', 'no valid session; nothing was deleted']),
    },
  },
];
