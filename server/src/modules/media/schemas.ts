import { z } from 'zod';
import { MEDIA_PURPOSES } from '../../db/schema/media.ts';
import { idSchema } from '../../http/fields.ts';

const MEDIA_URL_PREFIX = '/media/';

/** Media URLs are relative to the API's address, so stored data survives a change of host. */
export function formatMediaUrl(mediaId: string): string;
export function formatMediaUrl(mediaId: string | null): string | null;
export function formatMediaUrl(mediaId: string | null): string | null {
  return mediaId && MEDIA_URL_PREFIX + mediaId;
}

export function parseMediaUrl(url: string): string | undefined {
  if (!url.startsWith(MEDIA_URL_PREFIX)) return undefined;
  return idSchema.safeParse(url.slice(MEDIA_URL_PREFIX.length)).data;
}

/** A URL from `POST /media`. Null removes the attachment; omitting the field keeps it. */
export const mediaUrlInputSchema = z.string().max(100).nullable().optional();

export const uploadFieldsSchema = z.object({
  purpose: z.enum(MEDIA_PURPOSES).meta({ id: 'MediaPurpose' }),
  eventId: idSchema.optional(),
});

export const uploadSchema = z
  .object({ url: z.string(), mimeType: z.string(), sizeBytes: z.int() })
  .meta({ id: 'Upload' });

export const mediaQuerySchema = z.object({
  variant: z.enum(['original', 'thumbnail']).default('original'),
});
