// Starts an HTTP server and stops it gracefully.
import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { Server as TcpServer } from 'node:net';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface HttpServer {
  port: number;
  /** Refuses new connections and waits up to SHUTDOWN_TIMEOUT_MS for requests in progress. */
  close(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  address: { host?: string; port: number },
): Promise<HttpServer> {
  const server = createServer(listener).listen(address);
  await once(server, 'listening');
  return { port: getListeningPort(server), close: () => closeServer(server) };
}

export function getListeningPort(server: TcpServer): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error('server is not listening on a TCP port');
  }
  return address.port;
}

export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

async function closeServer(server: Server): Promise<void> {
  const timeout = setTimeout(() => {
    server.closeAllConnections();
  }, SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearTimeout(timeout);
}
