import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Context } from '../../context.ts';
import { INSERT_BATCH_SIZE } from '../../db/queries.ts';
import type { Event } from '../../db/schema/events.ts';
import { sessions, speakers } from '../../db/schema/schedule.ts';
import { notifySessionRevisions } from '../schedule/changeNotifications.ts';
import { replaceSessionSpeakers } from '../schedule/sessionService.ts';
import { runScheduleTransaction } from '../schedule/transaction.ts';
import { type ImportPlan, planImport } from './plan.ts';
import { type ParsedSchedule, parseSchedule } from './rows.ts';
import type { ImportReport } from './schemas.ts';
import { readSpreadsheet } from './spreadsheet.ts';

const UPSERTED_COLUMNS = {
  externalId: sql`excluded.external_id`,
  title: sql`excluded.title`,
  description: sql`excluded.description`,
  startsAt: sql`excluded.starts_at`,
  endsAt: sql`excluded.ends_at`,
  room: sql`excluded.room`,
  track: sql`excluded.track`,
  isCancelled: sql`excluded.is_cancelled`,
  version: sql`excluded.version`,
};

async function applyPlan(context: Context, event: Event, plan: ImportPlan, cancelMissing: boolean) {
  const cancellations = (cancelMissing ? plan.missingSessions : []).map((before) => ({
    before,
    after: { ...before, isCancelled: true, version: before.version + 1 },
  }));
  const revisions = [...plan.changes, ...cancellations];
  const changedSessions = revisions.map(({ after }) => after);

  for (const batch of chunk(plan.newSpeakers, INSERT_BATCH_SIZE)) {
    await context.database.insert(speakers).values(batch);
  }
  for (const batch of chunk(changedSessions, INSERT_BATCH_SIZE)) {
    await context.database
      .insert(sessions)
      .values(batch)
      .onConflictDoUpdate({ target: sessions.id, set: UPSERTED_COLUMNS });
  }
  await replaceSessionSpeakers(context, changedSessions);
  await notifySessionRevisions(
    context,
    event,
    revisions.flatMap(({ before, after }) => (before ? { before, after } : [])),
  );
  return {
    sessionIds: changedSessions.map(({ id }) => id),
    speakerIds: plan.newSpeakers.map(({ id }) => id),
  };
}

function createReport(
  schedule: ParsedSchedule,
  plan: ImportPlan,
  cancelMissing: boolean,
): ImportReport {
  return {
    createdCount: plan.createdCount,
    updatedCount: plan.changes.length - plan.createdCount,
    unchangedCount: schedule.sessionRows.length - plan.changes.length,
    cancelledCount: cancelMissing ? plan.missingSessions.length : 0,
    createdSpeakerCount: plan.newSpeakers.length,
    rowErrors: schedule.rowErrors,
    ignoredColumns: schedule.ignoredColumns,
    ignoredSheets: schedule.ignoredSheets,
    changes: plan.changes.map(({ row, before, after, changedFields }) => ({
      ...row,
      room: after.room,
      action: before ? 'update' : 'create',
      changedFields,
    })),
    missingSessions: plan.missingSessions,
  };
}

export async function importSchedule(
  context: Context,
  event: Event,
  content: Buffer,
  { dryRun, cancelMissing }: { dryRun: boolean; cancelMissing: boolean },
): Promise<ImportReport> {
  const schedule = parseSchedule(await readSpreadsheet(content), event);
  return runScheduleTransaction(context, event.id, async (context) => {
    const plan = await planImport(context, event.id, schedule);
    const changedIds = dryRun ? {} : await applyPlan(context, event, plan, cancelMissing);
    return { ...changedIds, result: createReport(schedule, plan, cancelMissing) };
  });
}
