import { sql } from 'drizzle-orm';
import { media } from '../../db/schema/media.ts';
import type { Job } from '../../jobs.ts';
import { DAY_MS, HOUR_MS } from '../../utils/time.ts';
import { ATTACHMENT_RULES } from './attachments.ts';
import { deleteMedia } from './service.ts';

/** Deletes uploads that are more than a day old and that no record references. */
export const mediaCleanupJob: Job = {
  name: 'deleteUnattachedMedia',
  intervalMs: HOUR_MS,
  async run(context) {
    const cutoff = new Date(context.clock.now().getTime() - DAY_MS);
    for (const [purpose, { column }] of Object.entries(ATTACHMENT_RULES)) {
      await deleteMedia(
        context,
        sql`${media.purpose} = ${purpose} and ${media.createdAt} < ${cutoff}
          and not exists (select from ${column.table} where ${column} = ${media.id})`,
      );
    }
  },
};
