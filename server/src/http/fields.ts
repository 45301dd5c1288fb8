import { z } from 'zod';
import { countCodePoints } from '../utils/text.ts';
import { isValidTimeZone } from '../utils/time.ts';
import { createValidationError } from './errors.ts';

/** NUL and unpaired surrogates, which PostgreSQL's text and jsonb types reject. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;
const MAX_URL_LENGTH = 2000;

export const idSchema = z.uuid().toLowerCase();

/** Trimmed text whose length limits count code points. */
export function createTextSchema({ minLength = 0, maxLength }: TextLimits) {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) >= minLength, 'must not be empty')
    .refine((text) => countCodePoints(text) <= maxLength, `must be at most ${maxLength} characters`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'must not contain NUL or an unpaired surrogate',
    )
    .meta({ minLength, maxLength });
}

interface TextLimits {
  minLength?: 0 | 1;
  maxLength: number;
}

/** Optional text that is stored as null when empty. */
export function createNullableTextSchema(maxLength: number) {
  return createTextSchema({ maxLength })
    .nullable()
    .transform((text) => text || null);
}

export const httpsUrlSchema = createTextSchema({ minLength: 1, maxLength: MAX_URL_LENGTH }).pipe(
  z.url({ protocol: /^https$/, hostname: z.regexes.domain, error: 'must be an https URL' }),
);

/** An ISO 8601 instant in a request. Responses declare `z.date()`. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine((text) => text >= '2000' && text < '2100', 'must be in the years 2000 to 2099')
  .transform((text) => new Date(text));

export const timeZoneSchema = createTextSchema({ minLength: 1, maxLength: 64 }).refine(
  isValidTimeZone,
  'must be an IANA time zone',
);

/** In a PATCH body: the `version` that the client last read. A mismatch is `stale_version`. */
export const expectedVersionSchema = z.int32().optional();

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema) });
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return createListSchema(itemSchema).extend({ nextCursor: z.string().optional() });
}

export function assertEndAfterStart({ startsAt, endsAt }: { startsAt: Date; endsAt: Date }): void {
  if (endsAt <= startsAt) throw createValidationError('endsAt', 'must be after startsAt');
}
