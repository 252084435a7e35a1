// Building blocks for the OpenAPI operations that each resource declares.
import type { ResponseConfig, ZodRequestBody } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

import { errorResponseSchema, STATUS_BY_ERROR_CODE, type ErrorCode } from './errors.js';

export const SESSION_SCHEME_NAME = 'sessionToken';
export const SESSION_SECURITY = [{ [SESSION_SCHEME_NAME]: [] }];

export function describeJsonBody(schema: z.ZodType): ZodRequestBody {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

/** Groups an operation's errors by status and adds `internal_error`. */
export function describeErrors(
  ...errors: [code: ErrorCode, description: string][]
): Record<number, ResponseConfig> {
  const responses: Record<number, ResponseConfig> = {
    500: describeJsonResponse('`internal_error`: unexpected failure.', errorResponseSchema),
  };
  for (const [code, description] of errors) {
    const status = STATUS_BY_ERROR_CODE[code];
    const sentences = [responses[status]?.description, `\`${code}\`: ${description}.`];
    responses[status] = describeJsonResponse(
      sentences.filter(Boolean).join(' '),
      errorResponseSchema,
    );
  }
  return responses;
}
