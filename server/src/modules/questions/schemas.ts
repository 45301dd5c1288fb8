import { z } from 'zod';
import { QUESTION_STATUSES } from '../../db/schema/posts.ts';
import { defineSocketMessage } from '../../realtime/messages.ts';
import { createPostInputSchema, postShape } from '../posts/schemas.ts';

export const MAX_QUESTIONS_PER_SESSION = 1000;

export const questionStatusSchema = z.enum(QUESTION_STATUSES).meta({ id: 'QuestionStatus' });

const questionStateSchema = z
  .object({ id: z.uuid(), status: questionStatusSchema, upvotes: z.int(), revision: z.int() })
  .meta({ id: 'QuestionState' });

const sharedQuestionSchema = z.object({
  ...postShape,
  ...questionStateSchema.shape,
  sessionId: z.uuid(),
});

export const questionSchema = sharedQuestionSchema
  .extend({ isUpvoted: z.boolean() })
  .meta({ id: 'Question' });

export const questionInputSchema = createPostInputSchema(300).meta({ id: 'QuestionInput' });

export const questionNewMessage = defineSocketMessage(
  'question.new',
  sharedQuestionSchema.describe('A question that was asked, or restored by staff.'),
);

export const questionUpdateMessage = defineSocketMessage(
  'question.update',
  z.object({ sessionId: z.uuid(), items: z.array(questionStateSchema) }),
);

export const questionDeleteMessage = defineSocketMessage(
  'question.delete',
  z
    .object({ sessionId: z.uuid(), id: z.uuid() })
    .describe('A question that was deleted, or hidden from the recipient.'),
);
