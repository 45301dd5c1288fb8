import { LRUCache } from 'lru-cache';
import { type Context, defineInstanceState } from '../../context.ts';
import type { Event } from '../../db/schema/events.ts';
import type { RawResponse } from '../../http/defineRoute.ts';
import { MEGABYTE } from '../../http/input.ts';
import {
  createSharedBody,
  createSharedBodyResponse,
  type SharedBody,
} from '../../http/sharedBody.ts';

// `fetch` shares one load between concurrent requests, so a schedule edit causes no stampede.
const getBodyCache = defineInstanceState(
  () =>
    new LRUCache<string, SharedBody, () => Promise<unknown>>({
      maxSize: 128 * MEGABYTE,
      sizeCalculation: ({ plain, compressed }) => plain.length + compressed.length,
      fetchMethod: async (_key, _staleBody, { context: loadBody }) =>
        createSharedBody(await loadBody()),
    }),
);

/** Serves a JSON body that is the same for every member and changes only with `scheduleVersion`. */
export async function createScheduleResponse(
  context: Context,
  event: Event,
  collectionName: 'sessions' | 'speakers',
  loadBody: () => Promise<unknown>,
): Promise<RawResponse> {
  const key = `${collectionName}-${event.id}-${event.scheduleVersion}`;
  return createSharedBodyResponse(
    await getBodyCache(context).forceFetch(key, { context: loadBody }),
  );
}
