import type { RouteConfig } from '@asteasolutions/zod-to-openapi';

import {
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  SESSION_SECURITY,
} from '../http/openapi.js';
import {
  backupMetadataSchema,
  backupSchema,
  backupUploadSchema,
  MAX_UPLOAD_BYTES,
} from './schemas.js';

export const backupOperations: RouteConfig[] = [
  {
    method: 'post',
    path: '/backup',
    operationId: 'uploadBackup',
    summary: "Replace the account's backup",
    security: SESSION_SECURITY,
    request: { body: describeJsonBody(backupUploadSchema) },
    responses: {
      200: describeJsonResponse('The snapshot is stored.', backupMetadataSchema),
      ...describeErrors(
        ['invalid_request', 'the envelope is malformed'],
        ['unauthorized', 'no valid session'],
        ['revision_conflict', 'baseRevision is not the stored revision; download, merge and retry'],
        ['format_version_outdated', 'the stored snapshot has a higher formatVersion'],
        ['payload_too_large', `the body exceeds ${MAX_UPLOAD_BYTES} bytes`],
        ['rate_limited', 'too many backup requests for the account'],
      ),
    },
  },
  {
    method: 'get',
    path: '/backup',
    operationId: 'downloadBackup',
    summary: "Download the account's backup",
    security: SESSION_SECURITY,
    responses: {
      200: describeJsonResponse('The stored backup.', backupSchema),
      ...describeErrors(
        ['unauthorized', 'no valid session'],
        ['backup_not_found', 'the account has no backup; upload with baseRevision 0'],
        ['rate_limited', 'too many backup requests for the account'],
      ),
    },
  },
];
