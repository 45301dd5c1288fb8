import { setTimeout as delay } from 'node:timers/promises';
import { type Context, defineInstanceState } from '../context.ts';

/** Each socket receives at most two snapshots of one kind a second, however many instances run. */
const SNAPSHOT_INTERVAL_MS = 500;
const SIGNAL_INTERVAL_MS = 200;

type Flush = (sessionId: string, ids: string[]) => unknown;

/**
 * Returns a function that collects ids per session. It flushes at once, then at most once per
 * `intervalMs`, and always once more after the last call.
 */
function createThrottledCollector({ logger }: Context, intervalMs: number, flush: Flush) {
  const pendingIdsBySession = new Map<string, Set<string>>();

  async function drainIds(sessionId: string, pendingIds: Set<string>): Promise<void> {
    while (pendingIds.size > 0) {
      const ids = [...pendingIds];
      pendingIds.clear();
      const interval = delay(intervalMs, undefined, { ref: false });
      try {
        await flush(sessionId, ids);
      } catch (error) {
        logger.warn({ err: error, sessionId }, 'Snapshot failed');
      }
      await interval;
    }
    pendingIdsBySession.delete(sessionId);
  }

  return (sessionId: string, ids: string[]): void => {
    const pendingIds = pendingIdsBySession.get(sessionId);
    if (pendingIds) return ids.forEach((id) => pendingIds.add(id));
    const initialIds = new Set(ids);
    pendingIdsBySession.set(sessionId, initialIds);
    void drainIds(sessionId, initialIds);
  };
}

/**
 * Declares counts that change too often to broadcast one by one. Instances exchange only the ids
 * of changed rows; each then calls `sendSnapshot`, which must emit to its own sockets alone.
 */
export function defineSnapshotStream(
  signalName: string,
  sendSnapshot: (context: Context, sessionId: string, ids: string[]) => Promise<void>,
) {
  const getCollectors = defineInstanceState((context) => {
    const queueSnapshot = createThrottledCollector(
      context,
      SNAPSHOT_INTERVAL_MS,
      (sessionId, ids) => sendSnapshot(context, sessionId, ids),
    );
    const queueSignal = createThrottledCollector(context, SIGNAL_INTERVAL_MS, (sessionId, ids) =>
      context.socketServer.serverSideEmit(signalName, sessionId, ids),
    );
    context.socketServer.on(signalName, queueSnapshot);
    return [queueSnapshot, queueSignal];
  });

  return {
    /** Makes this instance follow the other instances' changes. Idempotent. */
    subscribe: (context: Context): void => void getCollectors(context),
    /** Schedules a snapshot of row `id` on every instance, after commit. */
    markChanged(context: Context, { id, sessionId }: { id: string; sessionId: string }): void {
      context.runAfterCommit(() => {
        for (const collectIds of getCollectors(context)) collectIds(sessionId, [id]);
      });
    },
  };
}
