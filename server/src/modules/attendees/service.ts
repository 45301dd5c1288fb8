import { and, eq, exists, isNull, sql } from 'drizzle-orm';
import { intersectionBy, memoize, range } from 'es-toolkit';
import { type Context, defineInstanceState } from '../../context.ts';
import { connections } from '../../db/schema/connections.ts';
import { registrations } from '../../db/schema/events.ts';
import { type User, userBlocks, users } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';
import { normalizeSearchText } from '../../utils/text.ts';
import {
  type ConnectionState,
  connectionStateColumns,
  getConnectionStatus,
  matchPair,
} from '../connections/visibility.ts';
import { getUser, memberSummaryColumns, serializeUser } from '../users/service.ts';
import {
  createMemberPage,
  createSearchPatterns,
  matchUsers,
  MEMBER_PAGE_SIZE,
  type MemberSearch,
  nameSortKey,
} from './search.ts';

export function serializeAttendee<Member extends Pick<User, 'id' | 'photoMediaId'>>(
  member: Member,
  connection: ConnectionState | null | undefined,
  viewerId: string,
) {
  const status = member.id === viewerId ? 'self' : getConnectionStatus(connection, viewerId);
  const connectionId = connection && status !== 'none' ? connection.id : null;
  return { ...serializeUser(member), connectionStatus: status, connectionId };
}

function prepareDirectoryQuery({ database }: Context, patternCount: number) {
  const eventId = sql.placeholder('eventId');
  const patterns = {
    indexedPatterns: range(patternCount).map((index) => sql.placeholder(`pattern${index}`)),
    shortPatterns: sql.placeholder('shortPatterns'),
  };
  // Sorting the trigram matches first lets PostgreSQL stop looking up registrations once the page
  // is full. Without a pattern it reads `users_name_order` instead, which this sort would prevent.
  const matchOrder = patternCount > 0 ? [nameSortKey, users.id] : [];
  const matches = database
    .select({ ...memberSummaryColumns, sortKey: nameSortKey.as('sort_key') })
    .from(users)
    .where(
      and(
        isNull(users.deletedAt),
        matchUsers(patterns, [sql.placeholder('afterSortKey'), sql.placeholder('afterId')]),
      ),
    )
    .orderBy(...matchOrder)
    .as('matches');
  const isMember = and(eq(registrations.eventId, eventId), eq(registrations.userId, matches.id));
  const page = database
    .select()
    .from(matches)
    .where(exists(database.select({ id: registrations.id }).from(registrations).where(isMember)))
    .orderBy(matches.sortKey, matches.id)
    .limit(MEMBER_PAGE_SIZE + 1)
    .as('page');
  const { id, displayName, photoMediaId, chapter, position, sortKey } = page;
  return database
    .select({
      ...{ id, displayName, photoMediaId, chapter, position, sortKey },
      connection: connectionStateColumns,
    })
    .from(page)
    .leftJoin(connections, matchPair(eventId, sql.placeholder('viewerId'), id))
    .orderBy(sortKey, id)
    .prepare(`list_attendees_${patternCount}`);
}

/** One prepared statement per number of indexed search words. */
const getDirectoryQueries = defineInstanceState((context) =>
  memoize((patternCount: number) => prepareDirectoryQuery(context, patternCount)),
);

const FIRST_PAGE_CURSOR = ['', '00000000-0000-0000-0000-000000000000'];

export async function listAttendees(
  context: Context,
  eventId: string,
  viewerId: string,
  { search, cursor }: MemberSearch,
) {
  const { indexedPatterns, shortPatterns } = createSearchPatterns(search);
  const [afterSortKey, afterId] = cursor ?? FIRST_PAGE_CURSOR;
  const rows = await getDirectoryQueries(context)(indexedPatterns.length).execute({
    shortPatterns,
    eventId,
    viewerId,
    afterSortKey,
    afterId,
    ...Object.fromEntries(indexedPatterns.map((pattern, index) => [`pattern${index}`, pattern])),
  });
  const totalCount =
    cursor || search
      ? undefined
      : await context.database.$count(registrations, eq(registrations.eventId, eventId));
  const attendees = rows.map((row) => serializeAttendee(row, row.connection, viewerId));
  return { ...createMemberPage(attendees), totalCount };
}

export async function getAttendeeProfile(
  context: Context,
  eventId: string,
  viewerId: string,
  userId: string,
) {
  const [row] = await context.database
    .select({
      user: users,
      attendanceMode: registrations.attendanceMode,
      connection: connectionStateColumns,
      blockedId: userBlocks.blockedId,
    })
    .from(users)
    .innerJoin(registrations, eq(registrations.userId, users.id))
    .leftJoin(connections, matchPair(eventId, viewerId, userId))
    .leftJoin(userBlocks, and(eq(userBlocks.blockerId, viewerId), eq(userBlocks.blockedId, userId)))
    .where(and(eq(registrations.eventId, eventId), eq(users.id, userId), isNull(users.deletedAt)));
  if (!row) throw new ApiError('not_found', `user ${userId} is not a member of event ${eventId}`);

  const viewer = await getUser(context, viewerId);
  const attendee = serializeAttendee(row.user, row.connection, viewerId);
  const isSelf = attendee.connectionStatus === 'self';
  const canViewLinks = isSelf || attendee.connectionStatus === 'connected';
  return {
    ...attendee,
    attendanceMode: row.attendanceMode,
    sharedInterests: isSelf
      ? []
      : intersectionBy(attendee.interests, viewer.interests, normalizeSearchText),
    socialLinks: canViewLinks ? attendee.socialLinks : undefined,
    isBlocked: row.blockedId !== null,
  };
}
