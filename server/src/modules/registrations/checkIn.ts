import { and, eq, inArray, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import { type Context, defineInstanceState } from '../../context.ts';
import { createBatchLoader, getFirstRow } from '../../db/queries.ts';
import { type Registration, registrations } from '../../db/schema/events.ts';
import { ApiError } from '../../http/errors.ts';
import { serializeUser } from '../users/service.ts';
import { MEMBER_CONDITIONS, selectEventMembers } from './members.ts';
import { broadcastRegistration } from './service.ts';

/** Simultaneous check-ins share one UPDATE, and so one commit. */
const getCheckInLoader = defineInstanceState((context) => {
  const { database, clock } = context;
  const isRequested = sql`${registrations.id} = any(${sql.placeholder('ids')})`;
  // Locks in id order, as `lockRegistrations` does, to prevent a deadlock.
  const pendingIds = database
    .select({ id: registrations.id })
    .from(registrations)
    .where(and(isRequested, MEMBER_CONDITIONS.not_checked_in))
    .orderBy(registrations.id)
    .for('no key update');
  const updateQuery = database
    .update(registrations)
    .set({ checkedInAt: sql`${sql.placeholder('now')}` })
    .where(inArray(registrations.id, pendingIds))
    .returning()
    .prepare('check_in_registrations');
  const memberQuery = selectEventMembers(context).where(isRequested).prepare('load_event_members');

  return createBatchLoader(async (ids: readonly string[]) => {
    const updatedRows = await updateQuery.execute({ ids, now: clock.now() });
    for (const registration of updatedRows) broadcastRegistration(context, registration);
    const unreportedIds = new Set(updatedRows.map(({ id }) => id));
    const members = keyBy(await memberQuery.execute({ ids }), (row) => row.registration.id);
    return ids.map((id) => {
      const member = members[id];
      return member && { member: serializeUser(member), isFirstCheckIn: unreportedIds.delete(id) };
    });
  });
});

export function assertAttendsInPerson({ id, attendanceMode }: Registration): void {
  if (attendanceMode === 'remote') {
    throw new ApiError('member_is_remote', `registration ${id} has attendanceMode remote`);
  }
}

/** Idempotent: a repeat keeps the first check-in time. Call it outside a transaction. */
export async function checkInMember(context: Context, registrationId: string) {
  const result = await getCheckInLoader(context)(registrationId);
  if (!result) throw new ApiError('not_found', `registration ${registrationId} no longer exists`);
  assertAttendsInPerson(result.member.registration);
  return result;
}

export async function updateRegistration(
  context: Context,
  id: string,
  changes: Partial<Pick<Registration, 'checkedInAt' | 'badgeCode'>>,
): Promise<Registration> {
  const registration = getFirstRow(
    await context.database
      .update(registrations)
      .set(changes)
      .where(eq(registrations.id, id))
      .returning(),
  );
  broadcastRegistration(context, registration);
  return registration;
}
