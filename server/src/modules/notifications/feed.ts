import { and, desc, eq, isNull, notExists, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { orderBy } from 'es-toolkit';
import { type Context, runTransaction } from '../../context.ts';
import { matchAnyId } from '../../db/queries.ts';
import { announcementReads, announcements } from '../../db/schema/announcements.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { createPage } from '../../http/pagination.ts';
import { matchReceivedAnnouncements } from '../announcements/audience.ts';
import { formatMediaUrl } from '../media/schemas.ts';
import type { FeedQuery, ReadReceipt } from './schemas.ts';

const PAGE_SIZE = 30;

/** A feed is the user's own notifications merged with the announcements addressed to him. */
function createFeedConditions(
  { database }: Context,
  userId: string,
  { eventId, ids }: ReadReceipt,
) {
  const matchScope = (table: typeof notifications | typeof announcements) =>
    and(eventId ? eq(table.eventId, eventId) : undefined, ids && matchAnyId(table.id, ids));
  const isOwnNotification = and(eq(notifications.userId, userId), matchScope(notifications));
  const isOwnAnnouncement = and(matchReceivedAnnouncements(userId), matchScope(announcements));
  const isOwnRead = and(
    eq(announcementReads.userId, userId),
    eq(announcementReads.announcementId, announcements.id),
  );
  return {
    isOwnNotification,
    isOwnAnnouncement,
    isOwnRead,
    isUnreadNotification: and(isOwnNotification, isNull(notifications.readAt)),
    isUnreadAnnouncement: and(
      isOwnAnnouncement,
      notExists(database.select().from(announcementReads).where(isOwnRead)),
    ),
  };
}

function matchRowsBefore(
  instant: PgColumn,
  id: PgColumn,
  cursor: FeedQuery['cursor'],
): SQL | undefined {
  return cursor && sql`(${instant}, ${id}) < (${cursor[0]}::timestamptz, ${cursor[1]}::uuid)`;
}

export async function getFeed(context: Context, userId: string, { eventId, cursor }: FeedQuery) {
  const { database } = context;
  const conditions = createFeedConditions(context, userId, { eventId });
  const [notificationRows, announcementRows, unreadCounts] = await Promise.all([
    database
      .select()
      .from(notifications)
      .where(
        and(
          conditions.isOwnNotification,
          matchRowsBefore(notifications.createdAt, notifications.id, cursor),
        ),
      )
      .orderBy(desc(notifications.createdAt), desc(notifications.id))
      .limit(PAGE_SIZE + 1),
    database
      .select({ announcement: announcements, readAt: announcementReads.readAt })
      .from(announcements)
      .leftJoin(announcementReads, conditions.isOwnRead)
      .where(
        and(
          conditions.isOwnAnnouncement,
          matchRowsBefore(announcements.sentAt, announcements.id, cursor),
        ),
      )
      .orderBy(desc(announcements.sentAt), desc(announcements.id))
      .limit(PAGE_SIZE + 1),
    database.execute<{ total: number }>(sql`select (
      ${database.$count(notifications, conditions.isUnreadNotification)} +
      ${database.$count(announcements, conditions.isUnreadAnnouncement)})::int as total`),
  ]);
  const announcementItems = announcementRows.map(({ announcement, readAt }) => ({
    id: announcement.id,
    eventId: announcement.eventId,
    kind: 'announcement' as const,
    payload: { ...announcement, imageUrl: formatMediaUrl(announcement.imageMediaId) },
    createdAt: announcement.sentAt,
    readAt,
  }));
  const items = orderBy(
    [...notificationRows, ...announcementItems],
    ['createdAt', 'id'],
    ['desc', 'desc'],
  );
  return {
    ...createPage(items, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]),
    unreadCount: unreadCounts.rows[0]?.total ?? 0,
  };
}

/** Ids that are not in the user's feed are ignored. */
export function markNotificationsRead(context: Context, userId: string, receipt: ReadReceipt) {
  return runTransaction(context, async (context) => {
    const { database } = context;
    const readAt = context.clock.now();
    const conditions = createFeedConditions(context, userId, receipt);
    await database.update(notifications).set({ readAt }).where(conditions.isUnreadNotification);
    await database
      .insert(announcementReads)
      .select(
        sql`
        select ${userId}::uuid, ${announcements.id}, ${readAt}::timestamptz from ${announcements}
        where ${conditions.isUnreadAnnouncement}`,
      )
      .onConflictDoNothing();
  });
}
