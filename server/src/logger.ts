// JSON logging. Serializers list the fields to keep, so credentials and personal data stay out.
import { DrizzleQueryError } from 'drizzle-orm';
import type { Request, RequestHandler, Response } from 'express';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      err: serializeError,
      // The query string holds media URL signatures.
      req: (request: Request) => ({
        method: request.method,
        path: request.originalUrl.split('?')[0],
      }),
      res: (response: Response) => ({ statusCode: response.statusCode }),
    },
    customLogLevel: (_request, response) => (response.err ? 'error' : 'info'),
  });
}

function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const cause = error.cause === undefined ? undefined : serializeError(error.cause);
  if (error instanceof DrizzleQueryError) {
    // Its message and stack contain the query parameters.
    return { type: 'DrizzleQueryError', query: error.query, cause };
  }
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
    cause,
  };
}
