import { and, desc, eq, isNull, type Placeholder, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { type Context, defineInstanceState, runTransaction } from '../../context.ts';
import { matchAnyId } from '../../db/queries.ts';
import { announcementReads, announcements } from '../../db/schema/announcements.ts';
import { type Notification, notifications } from '../../db/schema/notifications.ts';
import { createPage } from '../../http/pagination.ts';
import { matchReceivedAnnouncements } from '../announcements/audience.ts';
import { formatMediaUrl } from '../media/schemas.ts';
import type { FeedQuery, NotificationPayload, ReadReceipt } from './schemas.ts';

const PAGE_SIZE = 30;

type FeedTable = typeof notifications | typeof announcements;

/** A null `eventId` matches every event. */
function matchEvent(table: FeedTable, eventId: Placeholder | string | null) {
  return sql`${table.eventId} = coalesce(${eventId}, ${table.eventId})`;
}

/** A feed is the user's own notifications merged with the announcements addressed to him. */
const getFeedQuery = defineInstanceState(({ database }) => {
  const userId = sql.placeholder('userId');
  const eventId = sql.placeholder('eventId');
  const notificationItems = database
    .select({
      id: notifications.id,
      eventId: notifications.eventId,
      kind: sql<Notification['kind']>`${notifications.kind}`.as('kind'),
      payload: sql<NotificationPayload>`${notifications.payload}`.as('payload'),
      imageMediaId: sql<string | null>`null::uuid`.as('image_media_id'),
      createdAt: notifications.createdAt,
      readAt: notifications.readAt,
    })
    .from(notifications)
    .where(and(eq(notifications.userId, userId), matchEvent(notifications, eventId)));
  const announcementItems = database
    .select({
      id: announcements.id,
      eventId: announcements.eventId,
      kind: sql<Notification['kind']>`'announcement'`.as('kind'),
      payload: sql<NotificationPayload>`jsonb_build_object(
        'title', ${announcements.title}, 'body', ${announcements.body}, 'link', ${announcements.link})`.as(
        'payload',
      ),
      imageMediaId: sql<string | null>`${announcements.imageMediaId}`.as('image_media_id'),
      createdAt: announcements.sentAt,
      readAt: announcementReads.readAt,
    })
    .from(announcements)
    .leftJoin(
      announcementReads,
      and(
        eq(announcementReads.userId, userId),
        eq(announcementReads.announcementId, announcements.id),
      ),
    )
    .where(and(matchReceivedAnnouncements(userId), matchEvent(announcements, eventId)));

  const feed = database.$with('feed').as(unionAll(notificationItems, announcementItems));
  const isAfterCursor = sql`(${feed.createdAt}, ${feed.id}) <
    (coalesce(${sql.placeholder('cursorInstant')}, 'infinity'::timestamptz), ${sql.placeholder('cursorId')}::uuid)`;
  const page = database
    .select()
    .from(feed)
    .where(isAfterCursor)
    .orderBy(desc(feed.createdAt), desc(feed.id))
    .limit(PAGE_SIZE + 1)
    .as('page');
  const unread = database
    .select({ total: sql<number>`count(*)::int`.as('total') })
    .from(feed)
    .where(isNull(feed.readAt))
    .as('unread');
  // The left join returns the count also when the page is empty.
  return database
    .with(feed)
    .select()
    .from(unread)
    .leftJoin(page, sql`true`)
    .orderBy(desc(page.createdAt), desc(page.id))
    .prepare('get_feed');
});

export async function getFeed(context: Context, userId: string, { eventId, cursor }: FeedQuery) {
  const rows = await getFeedQuery(context).execute({
    userId,
    eventId: eventId ?? null,
    cursorInstant: cursor?.[0] ?? null,
    cursorId: cursor?.[1] ?? null,
  });
  const items = rows.flatMap(({ page: item }) =>
    item?.id
      ? {
          ...item,
          payload: {
            ...item.payload,
            imageUrl: formatMediaUrl(item.imageMediaId) ?? item.payload.imageUrl,
          },
        }
      : [],
  );
  return {
    ...createPage(items, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]),
    unreadCount: rows[0]?.unread.total ?? 0,
  };
}

/** Ids that are not in the user's feed are ignored. */
export function markNotificationsRead(
  context: Context,
  userId: string,
  { eventId, ids }: ReadReceipt,
) {
  const matchReceipt = (table: FeedTable) =>
    and(matchEvent(table, eventId ?? null), ids && matchAnyId(table.id, ids));
  return runTransaction(context, async ({ database, clock }) => {
    const readAt = clock.now();
    await database
      .update(notifications)
      .set({ readAt })
      .where(
        and(
          eq(notifications.userId, userId),
          isNull(notifications.readAt),
          matchReceipt(notifications),
        ),
      );
    await database
      .insert(announcementReads)
      .select(
        sql`
        select ${userId}::uuid, ${announcements.id}, ${readAt}::timestamptz from ${announcements}
        where ${matchReceivedAnnouncements(userId)} and ${matchReceipt(announcements)}`,
      )
      .onConflictDoNothing();
  });
}
