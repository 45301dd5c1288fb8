import { chunk } from 'es-toolkit';
import type { Context } from '../../context.ts';
import { INSERT_BATCH_SIZE } from '../../db/queries.ts';
import { notifications } from '../../db/schema/notifications.ts';

export type NotificationInput = Pick<
  typeof notifications.$inferInsert,
  'userId' | 'eventId' | 'kind' | 'payload' | 'actorId' | 'deduplicationKey'
>;

/** Stores notifications in their recipients' feeds and pushes them after commit. */
export async function createNotifications(context: Context, inputs: NotificationInput[]) {
  const createdAt = context.clock.now();
  for (const batch of chunk(inputs, INSERT_BATCH_SIZE)) {
    const rows = await context.database
      .insert(notifications)
      .values(batch.map((input) => ({ ...input, createdAt })))
      .onConflictDoNothing()
      .returning();
    context.runAfterCommit(() =>
      context.pushGateway.sendNotifications(context.parent ?? context, rows),
    );
  }
}
