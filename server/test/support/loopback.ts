// Loopback endpoints that stand in for external services.
import express from 'express';
import { onTestFinished } from 'vitest';

import { startHttpServer } from '../../src/http/server.js';

const EPHEMERAL_ADDRESS = { host: '127.0.0.1', port: 0 };

export interface MockApi {
  url: string;
  requestedPaths: string[];
}

/** Answers every request with `status` and `body` until the test ends. */
export async function startMockApi(status: number, body: object): Promise<MockApi> {
  const requestedPaths: string[] = [];
  const app = express().use((request, response) => {
    requestedPaths.push(request.path);
    response.status(status).json(body);
  });
  const server = await startHttpServer(app, EPHEMERAL_ADDRESS);
  onTestFinished(() => server.close());
  return { url: `http://127.0.0.1:${server.port}`, requestedPaths };
}

export async function getClosedPort(): Promise<number> {
  const server = await startHttpServer(express(), EPHEMERAL_ADDRESS);
  await server.close();
  return server.port;
}
