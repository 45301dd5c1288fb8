import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { PAGE_KINDS } from '../../db/schema/pages.ts';
import {
  createNullableTextSchema,
  createTextSchema,
  expectedVersionSchema,
  idSchema,
} from '../../http/fields.ts';
import { defineSocketMessage } from '../../realtime/messages.ts';
import { mediaUrlInputSchema } from '../media/schemas.ts';

export const MAX_PAGES_PER_EVENT = 200;

const pageKindSchema = z.enum(PAGE_KINDS).meta({ id: 'PageKind' });

export const pageSchema = z
  .object({
    id: z.uuid(),
    eventId: z.uuid(),
    kind: pageKindSchema,
    title: z.string(),
    body: z.string().describe('Markdown.'),
    imageUrl: z.string().nullable(),
    sortOrder: z.int(),
    inPersonOnly: z.boolean(),
    category: z.string().nullable(),
    distanceText: z.string().nullable(),
    day: z.string().nullable().describe("yyyy-MM-dd in the event's time zone."),
    commentCount: z.int().describe('Excludes hidden comments.'),
    version: z.int(),
  })
  .meta({ id: 'ContentPage' });

const pageFieldsSchema = z.object({
  kind: pageKindSchema,
  title: createTextSchema({ minLength: 1, maxLength: 120 }),
  body: createTextSchema({ maxLength: 20_000 }).optional(),
  imageUrl: mediaUrlInputSchema,
  sortOrder: z.int().min(0).max(1_000_000).optional(),
  inPersonOnly: z.boolean().optional().describe('Always true unless `kind` is `page`.'),
  category: createNullableTextSchema(60).optional(),
  distanceText: createNullableTextSchema(60).optional(),
  day: z.iso.date().startsWith('20', 'must be in the years 2000 to 2099').nullable().optional(),
});

export const pageInputSchema = pageFieldsSchema.meta({ id: 'PageInput' });
export const pageChangesSchema = pageFieldsSchema
  .partial()
  .extend({ version: expectedVersionSchema });

export const pageOrderSchema = z.object({
  pageIds: z.array(idSchema).max(MAX_PAGES_PER_EVENT).transform(uniq),
});

export type PageInput = z.output<typeof pageInputSchema>;
export type PageChanges = z.output<typeof pageChangesSchema>;

export const pageUpdateMessage = defineSocketMessage('page.update', pageSchema);
