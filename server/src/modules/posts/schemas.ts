import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/fields.ts';
import { memberSummarySchema } from '../users/schemas.ts';

/** The response fields that questions and comments share. */
export const postShape = {
  id: z.uuid(),
  body: z.string(),
  author: z
    .union([memberSummarySchema, z.null()])
    .describe("Null once the author's account is deleted."),
  createdAt: z.date(),
};

export function createPostInputSchema(maxLength: number) {
  return z.object({
    body: createTextSchema({ minLength: 1, maxLength }),
    idempotencyKey: idSchema.optional().describe('A repeated key returns the first post.'),
  });
}

export type PostInput = z.output<ReturnType<typeof createPostInputSchema>>;

/** The sort key of a newest-first list of posts: creation time in epoch milliseconds, and id. */
export const postSortKeySchema = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), idSchema]);

export type PostSortKey = z.output<typeof postSortKeySchema>;
