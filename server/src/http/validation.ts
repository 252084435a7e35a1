// Reads and validates request input.
import express, { type RequestHandler } from 'express';
import type { z } from 'zod';

import { ApiError } from './errors.js';

export function readJsonBody(limitBytes: number): RequestHandler {
  const parseJson: RequestHandler = express.json({ limit: limitBytes });
  return (request, response, next) => {
    // express.json enforces the limit too, but reports it only after receiving the whole body.
    const contentLength = Number(request.get('Content-Length'));
    if (contentLength > limitBytes) {
      throw new ApiError(
        'payload_too_large',
        `Content-Length must be at most ${limitBytes}, received ${contentLength}`,
      );
    }
    parseJson(request, response, next);
  };
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const issues = result.error.issues.map(
      (issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`,
    );
    throw new ApiError('invalid_request', issues.join('; '));
  }
  return result.data;
}
