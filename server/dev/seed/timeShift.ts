import { differenceInCalendarDays } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../src/context.ts';
import { events } from '../../src/db/schema/events.ts';
import { sessions } from '../../src/db/schema/schedule.ts';
import { addDaysToDate } from '../../src/modules/scheduleImport/dates.ts';
import { MINUTE_MS } from '../../src/utils/time.ts';
import { CONVENTION_TIME_ZONE, LIVE_SESSION_TITLE } from './scheduleData.ts';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const LIVE_SESSION_DURATION_MS = 90 * MINUTE_MS;

/** Returns the calendar date, as yyyy-MM-dd, that is `dayOffset` days from `instant` in the zone. */
export function getLocalDate(instant: Date, timeZone: string, dayOffset = 0): string {
  return addDaysToDate(formatInTimeZone(instant, timeZone, 'yyyy-MM-dd'), dayOffset);
}

/** Adds `dayCount` days to every date and instant in the rows of the given events. */
async function shiftEvents({ database }: Context, eventIds: string[], dayCount: number) {
  // Interval arithmetic in the event's zone keeps wall-clock times across a DST change.
  await database.execute(sql`select set_config('timezone', ${CONVENTION_TIME_ZONE}, true)`);
  const { rows } = await database.execute<{ tableName: string; columnNames: string[] }>(sql`
    select table_name as "tableName", array_agg(column_name::text) as "columnNames"
    from information_schema.columns
    where table_schema = 'public' and data_type in ('date', 'timestamp with time zone')
      and (table_name = 'events' or table_name in (
        select table_name from information_schema.columns where column_name = 'event_id'))
    group by table_name`);
  for (const { tableName, columnNames } of rows) {
    const assignments = columnNames
      .map((name) => sql.identifier(name))
      .map((column) => sql`${column} = ${column} + make_interval(days => ${dayCount})`);
    await database.execute(sql`
      update ${sql.identifier(tableName)} set ${sql.join(assignments, sql`, `)}
      where ${sql.identifier(tableName === 'events' ? 'id' : 'event_id')} in ${eventIds}`);
  }
}

/** Makes today the convention's second day, with one streamed session in progress at any hour. */
export async function moveDemoToPresent(context: Context): Promise<void> {
  const { database, clock } = context;
  const { rows } = await database.execute<{ ids: [string, string] }>(
    sql`select array[convention_id, academy_id] as ids from demo_seed`,
  );
  const eventIds = rows.flatMap((row) => row.ids);
  const [convention] = await database
    .select()
    .from(events)
    .where(inArray(events.id, eventIds.slice(0, 1)));
  if (!convention) return;

  const dayCount = differenceInCalendarDays(
    getLocalDate(clock.now(), convention.timeZone, -1),
    getLocalDate(convention.startsAt, convention.timeZone),
  );
  await shiftEvents(context, eventIds, dayCount);

  const startMs = Math.floor(clock.now().getTime() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  await database
    .update(sessions)
    .set({ startsAt: new Date(startMs), endsAt: new Date(startMs + LIVE_SESSION_DURATION_MS) })
    .where(and(eq(sessions.eventId, convention.id), eq(sessions.title, LIVE_SESSION_TITLE)));
  await database
    .update(events)
    .set({ scheduleVersion: sql`${events.scheduleVersion} + 1` })
    .where(inArray(events.id, eventIds));
}
