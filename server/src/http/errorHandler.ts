import type { NextFunction, Request, Response } from 'express';

import { ApiError, STATUS_BY_ERROR_CODE, type ErrorResponse } from './errors.js';

export function handleUnknownRoute(): never {
  throw new ApiError('not_found', 'No route matches the method and path');
}

export function handleError(
  error: unknown,
  _request: Request,
  response: Response<ErrorResponse>,
  _next: NextFunction,
): void {
  const apiError = convertToApiError(error);
  const { code, message, retryAfterSec } = apiError;
  const status = STATUS_BY_ERROR_CODE[code];

  if (status >= 500) {
    // pino-http adds response.err to the request's log line.
    response.err = apiError;
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (retryAfterSec !== undefined) {
    response.set('Retry-After', String(retryAfterSec));
  }
  // A failed sendFile has already set the file's Content-Type and Cache-Control.
  response.status(status).type('json').set('Cache-Control', 'no-store');
  response.json({ error: { code, message, retryAfterSec } });
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its middleware set `status`. Their messages can quote the body, so none is kept.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new ApiError('payload_too_large', 'The request body exceeds the size limit');
  }
  if (status === 416) {
    return new ApiError('range_not_satisfiable', 'Range is outside the file');
  }
  if (status === 400 || status === 412 || status === 415) {
    return new ApiError('invalid_request', 'The URL, headers or body cannot be processed');
  }
  return new ApiError('internal_error', 'Unexpected server error', { cause: error });
}
