import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { type Context, defineInstanceState } from '../../context.ts';
import type { Event } from '../../db/schema/events.ts';
import { RawResponse } from '../../http/defineRoute.ts';
import { MEGABYTE } from '../../http/input.ts';

interface CachedBody {
  plain: Buffer;
  compressed: Buffer;
}

const compressBuffer = promisify(gzip);

// `fetch` shares one load between concurrent requests, so a schedule edit causes no stampede.
const getBodyCache = defineInstanceState(
  () =>
    new LRUCache<string, CachedBody, () => Promise<unknown>>({
      maxSize: 128 * MEGABYTE,
      sizeCalculation: ({ plain, compressed }) => plain.length + compressed.length,
      async fetchMethod(_key, _staleBody, { context: loadBody }) {
        const plain = Buffer.from(JSON.stringify(await loadBody()));
        return { plain, compressed: await compressBuffer(plain) };
      },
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
  const body = await getBodyCache(context).forceFetch(key, { context: loadBody });
  return new RawResponse((response, request) => {
    response.set({
      'Content-Type': 'application/json; charset=utf-8',
      'Cache-Control': 'private, no-cache',
      ETag: `W/"${key}"`,
      Vary: 'Accept-Encoding',
    });
    // `send` answers 304 when the request's If-None-Match equals the ETag.
    if (!request.acceptsEncodings('gzip')) return response.send(body.plain);
    return response.set('Content-Encoding', 'gzip').send(body.compressed);
  });
}
