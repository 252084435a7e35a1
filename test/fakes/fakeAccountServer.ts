// The account endpoints of server/openapi.json, in memory. Playwright covers the real server.
import { startSession } from '@/commands/account/session';

import { createTestServices } from '../testServices';

export const SIGN_IN_CODE = '123456';

export function replyWithError(status, code, details = {}) {
  return new Response(JSON.stringify({ error: { code, message: code, ...details } }), { status });
}

function replyWithJson(body) {
  return new Response(JSON.stringify(body));
}

export function createFakeAccountServer() {
  const emailsByToken = new Map();
  const backupsByEmail = new Map();

  function createSession(email) {
    const token = `token-${server.requestLog.length}-${emailsByToken.size}`;
    emailsByToken.set(token, email);
    return { token, userId: `id-${email}`, email };
  }

  const publicRoutes = {
    'POST /auth/code': () => replyWithJson({ expiresInSec: 600, resendAfterSec: 30 }),
    'POST /auth/verify': ({ body }) =>
      body.code === SIGN_IN_CODE
        ? replyWithJson(createSession(body.email))
        : replyWithError(400, 'code_incorrect'),
  };

  const sessionRoutes = {
    'GET /backup': ({ email }) =>
      backupsByEmail.has(email)
        ? replyWithJson(backupsByEmail.get(email))
        : replyWithError(404, 'backup_not_found'),
    'POST /backup': ({ email, body }) => {
      if (body.baseRevision !== (backupsByEmail.get(email)?.revision ?? 0)) {
        return replyWithError(409, 'revision_conflict');
      }
      const metadata = { revision: body.baseRevision + 1, savedAt: new Date().toISOString() };
      backupsByEmail.set(email, { ...metadata, snapshot: body.snapshot });
      return replyWithJson(metadata);
    },
    'POST /auth/sign-out': ({ token }) => {
      emailsByToken.delete(token);
      return new Response(null, { status: 204 });
    },
    'DELETE /account': ({ token, email }) => {
      emailsByToken.delete(token);
      backupsByEmail.delete(email);
      return new Response(null, { status: 204 });
    },
  };

  async function handleRequest(route, request) {
    const token = request.headers.get('Authorization')?.replace('Bearer ', '');
    const context = {
      token,
      email: emailsByToken.get(token),
      body: JSON.parse((await request.text()) || '{}'),
    };
    if (route in publicRoutes) return publicRoutes[route](context);
    return context.email ? sessionRoutes[route](context) : replyWithError(401, 'unauthorized');
  }

  const server = {
    emailsByToken,
    backupsByEmail,
    requestLog: [],
    /** Replaces a route's reply. An override receives the request and the normal handler. */
    overrides: {},
    async fetch(request) {
      const route = `${request.method} ${new URL(request.url).pathname}`;
      server.requestLog.push(route);
      const handleNormally = () => handleRequest(route, request);
      return server.overrides[route]?.(request, handleNormally) ?? handleNormally();
    },
    /** Returns the services of a new phone that is signed in and has not backed up yet. */
    async createSignedInPhone(email = 'baker@example.com') {
      const services = createTestServices({ fetch: server.fetch });
      await startSession(services, createSession(email));
      return services;
    },
  };
  return server;
}

/** An override that answers only when the app gives up. */
export function waitForAbort(request) {
  return new Promise((_, reject) =>
    request.signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}
