import { z } from 'zod';
import { POLL_STATUSES } from '../../db/schema/polls.ts';
import { createTextSchema, expectedVersionSchema } from '../../http/fields.ts';
import { defineSocketMessage } from '../../realtime/messages.ts';

export const MAX_POLLS_PER_EVENT = 1000;
const MAX_OPTION_COUNT = 10;

const pollStatusSchema = z.enum(POLL_STATUSES).meta({ id: 'PollStatus' });

const sharedPollSchema = z.object({
  id: z.uuid(),
  eventId: z.uuid(),
  sessionId: z.uuid(),
  question: z.string(),
  options: z.array(z.string()),
  status: pollStatusSchema,
  voteCounts: z
    .array(z.int())
    .nullable()
    .describe('By option. Null for an attendee who has not voted, until the poll closes.'),
  createdAt: z.date(),
  revision: z.int(),
  version: z.int(),
});

export const pollSchema = sharedPollSchema
  .extend({ votedOptionIndex: z.int().nullable() })
  .meta({ id: 'Poll' });

/** The answers of a poll or of a single-choice survey question. */
export const optionsSchema = z
  .array(createTextSchema({ minLength: 1, maxLength: 100 }))
  .max(MAX_OPTION_COUNT)
  .refine((options) => new Set(options).size === options.length, 'must not repeat an option');

const pollFieldsSchema = z.object({
  question: createTextSchema({ minLength: 1, maxLength: 200 }),
  options: optionsSchema.min(2),
  status: pollStatusSchema.optional(),
});

export const pollInputSchema = pollFieldsSchema.meta({ id: 'PollInput' });
export const pollChangesSchema = pollFieldsSchema
  .partial()
  .extend({ version: expectedVersionSchema });

export type PollInput = z.output<typeof pollInputSchema>;
export type PollChanges = z.output<typeof pollChangesSchema>;

export const pollUpdateMessage = defineSocketMessage('poll.update', sharedPollSchema);
export const pollDeleteMessage = defineSocketMessage(
  'poll.delete',
  z.object({ id: z.uuid(), sessionId: z.uuid() }),
);
