// The API's one error format and its codes.
import { z } from 'zod';

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'code_incorrect',
    'code_expired',
    'unauthorized',
    'pack_not_owned',
    'media_url_invalid',
    'not_found',
    'backup_not_found',
    'revision_conflict',
    'format_version_outdated',
    'payload_too_large',
    'range_not_satisfiable',
    'rate_limited',
    'internal_error',
    'mail_unavailable',
    'store_unavailable',
    'database_unavailable',
  ])
  .meta({ id: 'ErrorCode' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  unauthorized: 401,
  pack_not_owned: 403,
  media_url_invalid: 403,
  not_found: 404,
  backup_not_found: 404,
  revision_conflict: 409,
  format_version_outdated: 409,
  payload_too_large: 413,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  store_unavailable: 503,
  database_unavailable: 503,
};

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string().meta({ description: 'Technical detail, not for display to users.' }),
      retryAfterSec: z.int().positive().optional().meta({
        description: 'Seconds until the request is allowed again. Present with `rate_limited`.',
      }),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** Its message is sent to the client; its cause is only logged. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly retryAfterSec: number | undefined;

  constructor(
    code: ErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSec?: number } = {},
  ) {
    super(message, options);
    this.code = code;
    this.retryAfterSec = options.retryAfterSec;
  }
}

export function createRateLimitError(retryAfterMs: number): ApiError {
  const retryAfterSec = Math.max(1, Math.ceil(retryAfterMs / 1000));
  return new ApiError('rate_limited', `Rate limit exceeded; retry in ${retryAfterSec} s`, {
    retryAfterSec,
  });
}
