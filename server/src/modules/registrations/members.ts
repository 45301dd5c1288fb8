import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/queries.ts';
import { registrations } from '../../db/schema/events.ts';
import { type User, users } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';
import { disconnectSockets } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import {
  createMemberPage,
  createSearchPatterns,
  matchUsers,
  MEMBER_PAGE_SIZE,
  nameSortKey,
} from '../attendees/search.ts';
import { memberSummaryColumns, serializeUser } from '../users/service.ts';
import type { memberQuerySchema } from './schemas.ts';

const MAX_LISTED_STAFF_COUNT = 500;

export const MEMBER_CONDITIONS = {
  checked_in: isNotNull(registrations.checkedInAt),
  not_checked_in: and(
    eq(registrations.attendanceMode, 'in_person'),
    isNull(registrations.checkedInAt),
  ),
  remote: eq(registrations.attendanceMode, 'remote'),
};

export function selectEventMembers({ database }: Context) {
  return database
    .select({
      ...memberSummaryColumns,
      role: users.role,
      sortKey: nameSortKey,
      registration: registrations,
    })
    .from(registrations)
    .innerJoin(users, and(eq(users.id, registrations.userId), isNull(users.deletedAt)));
}

export async function getEventMember(context: Context, registrationId: string) {
  const rows = await selectEventMembers(context).where(eq(registrations.id, registrationId));
  return serializeUser(getFirstRow(rows));
}

export async function listEventMembers(
  context: Context,
  eventId: string,
  { search, cursor, filter }: z.output<typeof memberQuerySchema>,
) {
  const rows = await selectEventMembers(context)
    .where(
      and(
        eq(registrations.eventId, eventId),
        filter && MEMBER_CONDITIONS[filter],
        matchUsers(createSearchPatterns(search), cursor),
      ),
    )
    .orderBy(nameSortKey, users.id)
    .limit(MEMBER_PAGE_SIZE + 1);
  return createMemberPage(rows.map(serializeUser));
}

export async function listStaff({ database }: Context) {
  const rows = await database
    .select(memberSummaryColumns)
    .from(users)
    .where(and(eq(users.role, 'staff'), isNull(users.deletedAt)))
    .orderBy(nameSortKey, users.id)
    .limit(MAX_LISTED_STAFF_COUNT);
  return rows.map(serializeUser);
}

/** Staff cannot change their own role, so that nobody locks himself out of the console. */
export async function changeRole(
  context: Context,
  actorId: string,
  userId: string,
  role: User['role'],
): Promise<void> {
  if (userId === actorId) throw new ApiError('own_role_locked', 'userId must not be the caller');
  const rows = await context.database
    .update(users)
    .set({ role })
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .returning({ id: users.id });
  disconnectSockets(context, rooms.user(getFirstRow(rows).id));
}
