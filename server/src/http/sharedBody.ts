import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { memoize } from 'es-toolkit';
import type { z } from 'zod';
import { type Context, defineInstanceState } from '../context.ts';
import { createBatchLoader } from '../db/queries.ts';
import { RawResponse } from './defineRoute.ts';

const compressBuffer = promisify(gzip);

/** A JSON body that is serialized and compressed once and sent to many members. */
export interface SharedBody {
  plain: Buffer;
  compressed: Buffer;
  etag: string;
}

export async function createSharedBody(value: unknown): Promise<SharedBody> {
  const plain = Buffer.from(JSON.stringify(value));
  const etag = `W/"${createHash('sha256').update(plain).digest('base64url')}"`;
  return { plain, etag, compressed: await compressBuffer(plain) };
}

export function createSharedBodyResponse({ plain, compressed, etag }: SharedBody): RawResponse {
  return new RawResponse((response, request) => {
    response.set({
      'Content-Type': 'application/json; charset=utf-8',
      'Cache-Control': 'private, no-cache',
      ETag: etag,
      Vary: 'Accept-Encoding',
    });
    // `send` answers 304 when the request's If-None-Match equals the ETag.
    if (!request.acceptsEncodings('gzip')) return response.send(plain);
    return response.set('Content-Encoding', 'gzip').send(compressed);
  });
}

/**
 * Declares an event's list that is the same for all its readers. Requests that arrive together
 * share one query and one body; nothing is kept afterwards, so the list is never stale.
 */
export function defineSharedList<Item>(
  listSchema: z.ZodType<unknown, { items: Item[] }>,
  listItems: (context: Context, eventId: string) => Promise<NoInfer<Item>[]>,
): (context: Context, eventId: string) => Promise<RawResponse> {
  const getBodyLoader = defineInstanceState((context) =>
    createBatchLoader((eventIds: readonly string[]) => {
      const loadBodyOnce = memoize(async (eventId: string) =>
        createSharedBody(listSchema.parse({ items: await listItems(context, eventId) })),
      );
      return Promise.all(eventIds.map((eventId) => loadBodyOnce(eventId)));
    }),
  );
  return async (context, eventId) =>
    createSharedBodyResponse(await getBodyLoader(context)(eventId));
}
