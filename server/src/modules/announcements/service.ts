import { randomUUID } from 'node:crypto';
import { and, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { type Context, defineInstanceState, runTransaction } from '../../context.ts';
import {
  assertBelowListLimit,
  assertRowsInEvent,
  getFirstRow,
  updateVersionedRow,
} from '../../db/queries.ts';
import { type Announcement, announcements } from '../../db/schema/announcements.ts';
import { contentPages } from '../../db/schema/pages.ts';
import { sessions } from '../../db/schema/schedule.ts';
import { sponsors } from '../../db/schema/sponsors.ts';
import { type EventActor, isStaff } from '../../http/access.ts';
import { ApiError, createValidationError } from '../../http/errors.ts';
import { broadcastMessage } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import { contentDeleteMessage } from '../content/messages.ts';
import { resolveMediaId } from '../media/attachments.ts';
import { formatMediaUrl } from '../media/schemas.ts';
import { type Audience, listRecipientIds, matchReceivedAnnouncements } from './audience.ts';
import {
  type AnnouncementChanges,
  type AnnouncementInput,
  announcementMessage,
  announcementUpdateMessage,
  type AudienceInput,
  MAX_ANNOUNCEMENTS_PER_EVENT,
} from './schemas.ts';

const TABLE_BY_LINK_TYPE = { session: sessions, page: contentPages, sponsor: sponsors };

function serializeAnnouncement(announcement: Announcement) {
  return { ...announcement, imageUrl: formatMediaUrl(announcement.imageMediaId) };
}

const getListQueries = defineInstanceState(({ database }) => {
  const selectAnnouncements = (isVisible: SQL) =>
    database
      .select()
      .from(announcements)
      .where(and(eq(announcements.eventId, sql.placeholder('eventId')), isVisible))
      .orderBy(desc(announcements.sentAt), desc(announcements.id));
  return {
    sent: selectAnnouncements(isNull(announcements.retractedAt)).prepare('list_sent_announcements'),
    received: selectAnnouncements(matchReceivedAnnouncements(sql.placeholder('userId'))).prepare(
      'list_received_announcements',
    ),
  };
});

/** Newest first. Staff see every audience's announcements, with their recipient counts. */
export async function listAnnouncements(context: Context, actor: EventActor) {
  const query = getListQueries(context)[isStaff(actor) ? 'sent' : 'received'];
  const rows = await query.execute({ eventId: actor.event.id, userId: actor.user.id });
  return rows.map((row) => ({
    ...serializeAnnouncement(row),
    recipientCount: isStaff(actor) ? row.recipientCount : undefined,
  }));
}

export async function resolveAudience(
  { database }: Context,
  eventId: string,
  { targetType, targetId }: AudienceInput,
): Promise<Audience> {
  if (targetType !== 'session') return { eventId, targetType, targetId: null };
  if (!targetId) throw createValidationError('targetId', 'is required when targetType is session');
  await assertRowsInEvent(database, sessions, eventId, [targetId]);
  return { eventId, targetType, targetId };
}

async function assertLinkInEvent(
  { database }: Context,
  eventId: string,
  link: AnnouncementInput['link'],
) {
  if (link && 'id' in link) {
    await assertRowsInEvent(database, TABLE_BY_LINK_TYPE[link.type], eventId, [link.id]);
  }
}

/** User rooms, not the event's, so that a member is reached whichever screen he has open. */
async function listRecipientRooms(context: Context, audience: Audience): Promise<string[]> {
  return (await listRecipientIds(context, audience)).map(rooms.user);
}

export function sendAnnouncement(
  context: Context,
  { event, user }: EventActor,
  { imageUrl, ...fields }: AnnouncementInput,
) {
  return runTransaction(context, async (context) => {
    const { database, clock } = context;
    await assertBelowListLimit(database, announcements, event.id, MAX_ANNOUNCEMENTS_PER_EVENT);
    await assertLinkInEvent(context, event.id, fields.link);
    const audience = await resolveAudience(context, event.id, fields);
    const imageMediaId = await resolveMediaId(context, imageUrl, {
      purpose: 'announcement_image',
      uploaderId: user.id,
    });
    const roomNames = await listRecipientRooms(context, audience);
    const id = randomUUID();
    const rows = await database
      .insert(announcements)
      .values({
        ...fields,
        ...audience,
        id,
        imageMediaId,
        recipientCount: roomNames.length,
        sentAt: clock.now(),
      })
      // A no-op update, so that a retry gets the first request's row back.
      .onConflictDoUpdate({
        target: [announcements.eventId, announcements.idempotencyKey],
        set: { eventId: event.id },
      })
      .returning();
    const announcement = serializeAnnouncement(getFirstRow(rows));
    if (announcement.id === id)
      broadcastMessage(context, announcementMessage, roomNames, announcement);
    return announcement;
  });
}

/** Corrects the text, image or link. Recipients' copies change without a second alert. */
export function updateAnnouncement(
  context: Context,
  { event, user }: EventActor,
  { id, imageMediaId: currentId }: Announcement,
  { imageUrl, version, ...fields }: AnnouncementChanges,
) {
  return runTransaction(context, async (context) => {
    await assertLinkInEvent(context, event.id, fields.link);
    const imageMediaId = await resolveMediaId(context, imageUrl, {
      purpose: 'announcement_image',
      uploaderId: user.id,
      currentId,
    });
    const row = await updateVersionedRow(
      context.database,
      announcements,
      { id, expectedVersion: version },
      { ...fields, imageMediaId },
    );
    if (row.retractedAt) throw new ApiError('not_found', `announcement ${id} was retracted`);
    const announcement = serializeAnnouncement(row);
    broadcastMessage(
      context,
      announcementUpdateMessage,
      await listRecipientRooms(context, row),
      announcement,
    );
    return announcement;
  });
}

export async function retractAnnouncement(context: Context, announcement: Announcement) {
  const { id, eventId } = announcement;
  await context.database
    .update(announcements)
    .set({ retractedAt: context.clock.now(), imageMediaId: null })
    .where(eq(announcements.id, id));
  const roomNames = await listRecipientRooms(context, announcement);
  broadcastMessage(context, contentDeleteMessage, roomNames, {
    collection: 'announcements',
    eventId,
    id,
  });
}
