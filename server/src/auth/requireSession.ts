import type { NextFunction, Request, Response } from 'express';

import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { renewSession, type Session } from './sessions.js';

/** The response type of a handler that runs after requireSession. */
export type SessionResponse = Response<unknown, { session: Session }>;

export function requireSession({
  database,
  clock,
}: Dependencies): (
  request: Request,
  response: SessionResponse,
  next: NextFunction,
) => Promise<void> {
  return async (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    const session = token && (await renewSession(database, token, clock.getCurrentTime()));
    if (!session) {
      response.set('WWW-Authenticate', 'Bearer');
      throw new ApiError('unauthorized', 'The bearer token is missing, expired or revoked');
    }
    response.locals.session = session;
    next();
  };
}
