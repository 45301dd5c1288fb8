import { sql } from 'drizzle-orm';
import { type PgColumn, unionAll } from 'drizzle-orm/pg-core';
import { type Context, defineInstanceState } from '../../context.ts';
import { createBatchLoader } from '../../db/queries.ts';
import { challenges } from '../../db/schema/challenges.ts';
import { events, registrations } from '../../db/schema/events.ts';
import { sessions } from '../../db/schema/schedule.ts';
import { normalizeScanCode } from './normalize.ts';

/** The row that a code belongs to. */
export interface ScanTarget {
  type: 'badge' | 'challenge' | 'event' | 'session';
  id: string;
  eventId: string;
}

const getTargetLoader = defineInstanceState(({ database }) => {
  function selectTargets(
    type: ScanTarget['type'],
    code: PgColumn,
    id: PgColumn,
    eventId: PgColumn,
  ) {
    return database
      .select({
        type: sql<ScanTarget['type']>`${type}::text`,
        code: sql<string>`${code}`,
        id: sql<string>`${id}`,
        eventId: sql<string>`${eventId}`,
      })
      .from(code.table)
      .where(sql`${code} = any(${sql.placeholder('codes')})`);
  }
  const query = unionAll(
    selectTargets('badge', registrations.badgeCode, registrations.id, registrations.eventId),
    selectTargets('challenge', challenges.qrSecret, challenges.id, challenges.eventId),
    selectTargets('event', events.checkInCode, events.id, events.id),
    selectTargets('session', sessions.checkInCode, sessions.id, sessions.eventId),
  ).prepare('load_scan_targets');

  return createBatchLoader(async (codes: readonly string[]) => {
    const targets = new Map((await query.execute({ codes })).map((row) => [row.code, row]));
    return codes.map((code) => targets.get(code));
  });
});

export function findScanTarget(context: Context, input: string): Promise<ScanTarget | undefined> {
  return getTargetLoader(context)(normalizeScanCode(input));
}
