import { z } from 'zod';
import { CONNECTION_METHODS, CONNECTION_STATUSES } from '../../db/schema/connections.ts';
import { idSchema } from '../../http/fields.ts';
import { defineSocketMessage } from '../../realtime/messages.ts';
import { attendeeSchema } from '../attendees/schemas.ts';

export const connectionSchema = z
  .object({
    id: z.uuid(),
    eventId: z.uuid(),
    requesterId: z.uuid(),
    addresseeId: z.uuid(),
    status: z.enum(CONNECTION_STATUSES).describe('A requester sees `pending` for `declined`.'),
    method: z.enum(CONNECTION_METHODS),
    createdAt: z.date(),
    attendee: attendeeSchema.describe('The other member.'),
  })
  .meta({ id: 'Connection' });

export const connectionRequestSchema = z.object({ addresseeId: idSchema });
export const connectionAnswerSchema = z.object({ status: z.enum(['accepted', 'declined']) });

export const connectionUpdateMessage = defineSocketMessage('connection.update', connectionSchema);

export const connectionDeleteMessage = defineSocketMessage(
  'connection.delete',
  z.object({ eventId: z.uuid(), attendeeId: z.uuid() }),
);
