import { z } from 'zod';
import { createTextSchema, expectedVersionSchema } from '../../http/fields.ts';
import { defineSocketMessage } from '../../realtime/messages.ts';

export const MAX_DOCUMENTS_PER_EVENT = 300;

export const documentSchema = z
  .object({
    id: z.uuid(),
    eventId: z.uuid(),
    title: z.string(),
    fileUrl: z.string(),
    mimeType: z.string(),
    sizeBytes: z.int(),
    version: z.int(),
  })
  .meta({ id: 'Document' });

const documentFieldsSchema = z.object({
  title: createTextSchema({ minLength: 1, maxLength: 160 }),
  fileUrl: z.string().max(100).describe('A URL from `POST /media` with purpose `document`.'),
});

export const documentInputSchema = documentFieldsSchema.meta({ id: 'DocumentInput' });
export const documentChangesSchema = documentFieldsSchema
  .partial()
  .extend({ version: expectedVersionSchema });

export type DocumentInput = z.output<typeof documentInputSchema>;
export type DocumentChanges = z.output<typeof documentChangesSchema>;

export const documentUpdateMessage = defineSocketMessage('document.update', documentSchema);
