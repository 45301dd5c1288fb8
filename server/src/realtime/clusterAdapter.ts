import { setTimeout as delay } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { PoolClient } from 'pg';
import type { Dependencies } from '../context.ts';
import { createPool } from '../db/client.ts';

/** NOTIFY payloads must be shorter than 8,000 bytes; the adapter's default admits exactly 8,000. */
const MAX_NOTIFY_PAYLOAD_BYTES = 7999;
/** One connection listens, and one publishes, which keeps an instance's messages in order. */
const CONNECTION_COUNT = 2;
const LISTEN_POLL_INTERVAL_MS = 20;

/** The socket.io adapter that connects instances through PostgreSQL's LISTEN and NOTIFY. */
export function createClusterAdapter(
  { databaseUrl, logger }: Dependencies,
  onListenerLost: () => void,
) {
  const pool = createPool(databaseUrl, logger, CONNECTION_COUNT);
  const checkedOutClients = new Set<PoolClient>();
  const isListener = (client: PoolClient) => client.listenerCount('notification') > 0;
  const isListening = () => [...checkedOutClients].some(isListener);

  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) =>
    client.on('end', () => {
      if (!checkedOutClients.has(client) || !isListener(client)) return;
      // The adapter replaces a lost listener without releasing it, which would exhaust the pool.
      client.release(true);
      onListenerLost();
    }),
  );

  return {
    adapter: createAdapter(pool, {
      payloadThreshold: MAX_NOTIFY_PAYLOAD_BYTES,
      errorHandler: (error) => logger.warn({ err: error }, 'Socket adapter query failed'),
    }),
    isListening,
    async waitUntilListening(): Promise<void> {
      while (!isListening()) await delay(LISTEN_POLL_INTERVAL_MS);
    },
    close: () => pool.end(),
  };
}
