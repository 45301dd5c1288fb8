import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import type { Context, Dependencies } from './context.ts';
import { createDatabase, createPool } from './db/client.ts';
import { createHttpApp } from './http/app.ts';
import { startJobs } from './jobs.ts';
import { jobs, routes } from './modules/index.ts';
import { createSocketServer, registerSocketHandlers } from './realtime/socketServer.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Longer than the 60 s idle timeout of common proxies, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Holds the connection burst of a whole convention reconnecting. The kernel may cap it. */
const LISTEN_BACKLOG = 8192;

export interface ServerOptions {
  /** Returns middleware to mount ahead of the API's routes. */
  createMiddleware?: (context: Context) => RequestHandler[];
  /** Periodic jobs. Tests pass none and call the job functions themselves. */
  jobs?: typeof jobs;
}

export interface ConclaveServer {
  context: Context;
  /** Resolves to the bound port. */
  listen(port: number, host?: string): Promise<number>;
  /** Stops accepting connections, waits for requests in progress, then releases the database. */
  close(): Promise<void>;
}

export function createServer(
  dependencies: Dependencies,
  options: ServerOptions = {},
): ConclaveServer {
  const pool = createPool(dependencies.databaseUrl, dependencies.logger);
  const { socketServer, waitUntilListening, closeSocketServer } = createSocketServer(dependencies);
  const context: Context = {
    ...dependencies,
    pool,
    database: createDatabase(pool),
    socketServer,
    runAfterCommit: (callback) => callback(),
  };

  const httpApp = createHttpApp(context, routes, options.createMiddleware?.(context) ?? []);
  const httpServer = createHttpServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, httpApp);
  socketServer.attach(httpServer);
  registerSocketHandlers(context);
  const stopJobs = startJobs(context, options.jobs ?? jobs);

  return {
    context,
    async listen(port, host) {
      await waitUntilListening();
      httpServer.listen({ port, host, backlog: LISTEN_BACKLOG });
      await once(httpServer, 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    async close() {
      // A keep-alive connection that is busy now becomes idle later and would block the close.
      const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
      const forceTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await stopJobs();
      await closeSocketServer();
      clearInterval(idleTimer);
      clearTimeout(forceTimer);
      await pool.end();
    },
  };
}
