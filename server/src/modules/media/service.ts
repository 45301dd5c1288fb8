import { randomUUID } from 'node:crypto';
import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/queries.ts';
import { type Media, media } from '../../db/schema/media.ts';
import { ApiError } from '../../http/errors.ts';
import type { Account } from '../auth/accounts.ts';
import { canReadMedia } from './attachments.ts';
import { processDocument } from './documents.ts';
import { processImage } from './images.ts';

export function getThumbnailKey(mediaId: string): string {
  return `${mediaId}.thumbnail`;
}

export async function storeUpload(
  { database, mediaStore, clock }: Context,
  upload: Buffer,
  fields: Pick<typeof media.$inferInsert, 'purpose' | 'uploaderId' | 'eventId'>,
): Promise<Media> {
  const processFile = fields.purpose === 'document' ? processDocument : processImage;
  const { content, thumbnail, mimeType } = await processFile(upload);
  const id = randomUUID();
  // The row comes first: the cleanup job finds files only through their rows.
  const rows = await database
    .insert(media)
    .values({ ...fields, id, mimeType, sizeBytes: content.length, createdAt: clock.now() })
    .returning();
  await mediaStore.writeFile(id, content);
  if (thumbnail) await mediaStore.writeFile(getThumbnailKey(id), thumbnail);
  return getFirstRow(rows);
}

export async function getReadableMedia(context: Context, account: Account, mediaId: string) {
  const [upload] = await context.database.select().from(media).where(eq(media.id, mediaId));
  if (upload && (await canReadMedia(context, account, upload))) return upload;
  throw new ApiError('not_found', `media ${mediaId} does not exist or is not readable`);
}

/** Deletes the rows that match `condition`, and their files after commit. */
export async function deleteMedia(context: Context, condition: SQL): Promise<void> {
  const rows = await context.database.delete(media).where(condition).returning({ id: media.id });
  context.runAfterCommit(() => {
    for (const key of rows.flatMap(({ id }) => [id, getThumbnailKey(id)])) {
      context.mediaStore
        .deleteFile(key)
        .catch((error: unknown) =>
          context.logger.error({ err: error, key }, 'File deletion failed'),
        );
    }
  });
}
