import type { Response } from 'supertest';
import { expect } from 'vitest';

import { errorResponseSchema, type ErrorCode, type ErrorResponse } from '../../src/http/errors.js';

export function parseError(response: Response): ErrorResponse['error'] {
  return errorResponseSchema.parse(response.body).error;
}

export function expectError(response: Response, status: number, code: ErrorCode): void {
  expect(response.status).toBe(status);
  expect(parseError(response).code).toBe(code);
}

export function sendConcurrently(
  requestCount: number,
  sendRequest: (index: number) => PromiseLike<Response>,
): Promise<Response[]> {
  return Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
}

export function getSortedStatuses(responses: Response[]): number[] {
  return responses.map(({ status }) => status).sort((left, right) => left - right);
}
