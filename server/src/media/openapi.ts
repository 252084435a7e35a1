import type { RouteConfig, ZodContentObject } from '@asteasolutions/zod-to-openapi';

import { describeErrors, describeJsonResponse } from '../http/openapi.js';
import {
  fileParamsSchema,
  mediaParamsSchema,
  mediaUrlSchema,
  purchaseHeadersSchema,
  signatureQuerySchema,
} from './schemas.js';

const binaryContent: ZodContentObject = { '*/*': { schema: { type: 'string', format: 'binary' } } };

export const mediaOperations: RouteConfig[] = [
  {
    method: 'get',
    path: '/media/{mediaKey}',
    operationId: 'getMediaUrl',
    summary: 'Get an expiring URL for a video or infographic',
    description: 'Needs no session. Pack media needs the proof of purchase in the headers.',
    request: { params: mediaParamsSchema, headers: purchaseHeadersSchema },
    responses: {
      200: describeJsonResponse('The signed URL.', mediaUrlSchema),
      ...describeErrors(
        ['invalid_request', 'X-Purchase-Platform is unknown'],
        ['pack_not_owned', 'the proof of purchase is missing, invalid or revoked'],
        ['not_found', 'mediaKey is unknown'],
        ['rate_limited', 'too many purchase checks from the IP address'],
        ['store_unavailable', 'the store could not be queried; ownership is unknown'],
      ),
    },
  },
  {
    method: 'get',
    path: '/media/files/{fileName}',
    operationId: 'downloadMediaFile',
    summary: 'Download the file of a signed URL',
    description: 'Supports the Range header.',
    request: { params: fileParamsSchema, query: signatureQuerySchema },
    responses: {
      200: { description: 'The whole file.', content: binaryContent },
      206: { description: 'The requested range.', content: binaryContent },
      ...describeErrors(
        ['media_url_invalid', 'the URL is expired or altered'],
        ['not_found', 'the file is no longer in the manifest'],
        ['range_not_satisfiable', 'the range is outside the file'],
      ),
    },
  },
];
