import { once } from 'node:events';
import { createServer, type RequestListener, type ServerOptions } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getErrorMessage, OperatorError } from './errors.ts';
import { waitAtMost } from './timeout.ts';

const SHUTDOWN_TIMEOUT_MS = 8000;
const IDLE_CHECK_INTERVAL_MS = 50;
const CONNECTION_BACKLOG = 2048;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and resolves once the requests in flight are answered. */
  close: () => Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  address: { port: number; host?: string },
  options: ServerOptions = {},
): Promise<HttpServer> {
  const server = createServer(options, listener).listen({
    ...address,
    backlog: CONNECTION_BACKLOG,
  });
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new OperatorError(`Cannot listen on PORT=${address.port}: ${getErrorMessage(error)}`);
  }

  async function close(): Promise<void> {
    // A keep-alive connection that finishes its request after `close` would otherwise stay open.
    const idleCheck = setInterval(() => {
      server.closeIdleConnections();
    }, IDLE_CHECK_INTERVAL_MS);
    await waitAtMost(once(server.close(), 'close'), SHUTDOWN_TIMEOUT_MS);
    clearInterval(idleCheck);
    server.closeAllConnections();
  }

  return { port: (server.address() as AddressInfo).port, close };
}
