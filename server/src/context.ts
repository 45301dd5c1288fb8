import type pg from 'pg';
import type { Logger } from 'pino';
import type { Server as SocketServer } from 'socket.io';
import type { IdentityProvider } from './adapters/identityProvider.ts';
import type { MediaStore } from './adapters/mediaStore.ts';
import type { PushGateway } from './adapters/pushGateway.ts';
import type { Database } from './db/client.ts';
import { DEADLOCK_DETECTED, getErrorCode } from './db/errors.ts';
import type { Clock } from './utils/time.ts';

export interface Settings {
  tokenSecret: string;
  isRedirectUriAllowed(redirectUri: string): boolean;
  /** Hosts, besides YouTube and Vimeo, whose pages may play inside the virtual room. */
  embedHosts: string[];
  termsUrl: string;
  privacyUrl: string;
  supportEmail: string;
}

/** What an entry point passes to `createServer`. */
export interface Dependencies {
  databaseUrl: string;
  settings: Settings;
  logger: Logger;
  clock: Clock;
  identityProvider: IdentityProvider;
  mediaStore: MediaStore;
  pushGateway: PushGateway;
}

/** The first parameter of every service function. */
export interface Context extends Dependencies {
  pool: pg.Pool;
  database: Database;
  socketServer: SocketServer;
  /** Runs `callback` when the enclosing transaction commits, or at once outside a transaction. */
  runAfterCommit(callback: () => void): void;
  /** Inside a transaction, the context that opened it. */
  parent?: Context;
}

const MAX_DEADLOCK_RETRY_COUNT = 2;

async function commitTransaction<Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const result = await context.database.transaction((database) =>
    work({
      ...context,
      database,
      parent: context,
      runAfterCommit: (callback) => callbacks.push(callback),
    }),
  );
  for (const callback of callbacks) callback();
  return result;
}

/**
 * Runs `work` in a transaction, or in the enclosing one when `context` already has one. It is run
 * again if PostgreSQL aborts it to break a deadlock, so side effects belong in `runAfterCommit`.
 */
export async function runTransaction<Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  if (context.parent) return work(context);
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await commitTransaction(context, work);
    } catch (error) {
      if (getErrorCode(error) !== DEADLOCK_DETECTED || retryCount === MAX_DEADLOCK_RETRY_COUNT)
        throw error;
    }
  }
}

/**
 * Declares a value that is created once per server instance, on first use: a cache, a batch loader
 * or a prepared statement. `create` receives the context outside any transaction.
 */
export function defineInstanceState<State>(
  create: (context: Context) => State,
): (context: Context) => State {
  const stateByContext = new WeakMap<Context, State>();
  return (context) => {
    const rootContext = context.parent ?? context;
    const state = stateByContext.get(rootContext) ?? create(rootContext);
    stateByContext.set(rootContext, state);
    return state;
  };
}
