import { z } from 'zod';
import { defineSocketMessage } from '../../realtime/messages.ts';

/** The row was deleted, or the receiver may no longer read it. */
export const contentDeleteMessage = defineSocketMessage(
  'content.delete',
  z.object({
    collection: z.enum(['announcements', 'documents', 'pages', 'sponsors']),
    eventId: z.uuid(),
    id: z.uuid(),
  }),
);
