import type { RouteConfig } from '@asteasolutions/zod-to-openapi';

import {
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  SESSION_SECURITY,
} from '../http/openapi.js';
import {
  codeRequestSchema,
  codeResponseSchema,
  verifyRequestSchema,
  verifyResponseSchema,
} from './schemas.js';

export const authOperations: RouteConfig[] = [
  {
    method: 'post',
    path: '/auth/code',
    operationId: 'requestCode',
    summary: 'Email a sign-in code',
    description: 'Replaces any earlier code. The response is the same with or without an account.',
    request: { body: describeJsonBody(codeRequestSchema) },
    responses: {
      200: describeJsonResponse('The mail server accepted the message.', codeResponseSchema),
      ...describeErrors(
        ['invalid_request', 'the email is malformed'],
        ['rate_limited', 'an early resend, or too many requests for the email or IP address'],
        ['mail_unavailable', 'the mail server is unreachable or refused the message'],
      ),
    },
  },
  {
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifyCode',
    summary: 'Exchange a code for a session token',
    description: 'Creates the account on the first sign-in.',
    request: { body: describeJsonBody(verifyRequestSchema) },
    responses: {
      200: describeJsonResponse('The new session.', verifyResponseSchema),
      ...describeErrors(
        ['invalid_request', 'the email or code is malformed'],
        ['code_incorrect', 'the code is wrong and attempts remain'],
        ['code_expired', 'the code is expired, used or out of attempts, or none was requested'],
        ['rate_limited', 'too many attempts from the IP address'],
      ),
    },
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revoke the current session token',
    security: SESSION_SECURITY,
    responses: {
      204: { description: 'The token is revoked.' },
      ...describeErrors(['unauthorized', 'no valid session']),
    },
  },
];
