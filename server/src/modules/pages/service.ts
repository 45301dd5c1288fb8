import { and, eq, getTableColumns, ne, type SQL, sql } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import {
  assertBelowListLimit,
  assertRowsInEvent,
  getFirstRow,
  matchAnyId,
  updateVersionedRow,
} from '../../db/queries.ts';
import { type ContentPage, contentPages } from '../../db/schema/pages.ts';
import { comments } from '../../db/schema/posts.ts';
import { type EventActor } from '../../http/access.ts';
import { createValidationError } from '../../http/errors.ts';
import { broadcastMessage } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import { contentDeleteMessage } from '../content/messages.ts';
import { resolveMediaId } from '../media/attachments.ts';
import { formatMediaUrl } from '../media/schemas.ts';
import { findUnsafeLink } from './markdown.ts';
import {
  MAX_PAGES_PER_EVENT,
  type PageChanges,
  type PageInput,
  pageUpdateMessage,
} from './schemas.ts';

async function selectPages({ database }: Context, condition: SQL | undefined) {
  const isVisibleComment = and(eq(comments.pageId, contentPages.id), eq(comments.hidden, false));
  const commentCount = database.$count(comments, isVisibleComment);
  const rows = await database
    .select({ ...getTableColumns(contentPages), commentCount })
    .from(contentPages)
    .where(condition)
    .orderBy(contentPages.sortOrder, contentPages.id);
  return rows.map((row) => ({ ...row, imageUrl: formatMediaUrl(row.imageMediaId) }));
}

function listReaderRooms({ eventId, inPersonOnly }: ContentPage): string[] {
  if (!inPersonOnly) return [rooms.event(eventId)];
  return [rooms.eventAttendanceMode(eventId, 'in_person'), rooms.eventStaff(eventId)];
}

async function publishPages(context: Context, ids: string[]) {
  const pages = await selectPages(context, matchAnyId(contentPages.id, ids));
  for (const page of pages)
    broadcastMessage(context, pageUpdateMessage, listReaderRooms(page), page);
  return pages;
}

function broadcastPageRemoval(context: Context, { id, eventId }: ContentPage, roomNames: string[]) {
  broadcastMessage(context, contentDeleteMessage, roomNames, { collection: 'pages', eventId, id });
}

function assertSafeLinks(body = ''): void {
  const address = findUnsafeLink(body);
  if (address === undefined) return;
  throw createValidationError(
    'body',
    `link "${address.slice(0, 80)}" must start with https://, mailto: or tel:`,
  );
}

/** The values that a kind forces, whatever the request says. */
function getForcedFields(kind: ContentPage['kind']) {
  return {
    ...(kind !== 'page' && { inPersonOnly: true }),
    ...(kind !== 'guide' && { category: null, distanceText: null }),
    ...(kind !== 'attire' && { day: null }),
  };
}

export function listPages(context: Context, eventId: string) {
  return selectPages(context, eq(contentPages.eventId, eventId));
}

export function listRemotePages(context: Context, eventId: string) {
  return selectPages(
    context,
    and(eq(contentPages.eventId, eventId), eq(contentPages.inPersonOnly, false)),
  );
}

export async function createPage(
  context: Context,
  { event, user }: EventActor,
  { imageUrl, ...fields }: PageInput,
) {
  assertSafeLinks(fields.body);
  await assertBelowListLimit(context.database, contentPages, event.id, MAX_PAGES_PER_EVENT);
  const imageMediaId = await resolveMediaId(context, imageUrl, {
    purpose: 'page_image',
    uploaderId: user.id,
  });
  const nextSortOrder = sql`(
    select coalesce(max(${contentPages.sortOrder}) + 1, 0) from ${contentPages}
    where ${contentPages.eventId} = ${event.id})`;
  const rows = await context.database
    .insert(contentPages)
    .values({
      sortOrder: nextSortOrder,
      ...fields,
      ...getForcedFields(fields.kind),
      imageMediaId,
      eventId: event.id,
    })
    .returning();
  return getFirstRow(await publishPages(context, [getFirstRow(rows).id]));
}

export function updatePage(
  context: Context,
  { user }: EventActor,
  { id }: ContentPage,
  { imageUrl, version, ...fields }: PageChanges,
) {
  assertSafeLinks(fields.body);
  return runTransaction(context, async (context) => {
    const { database } = context;
    const before = getFirstRow(
      await database
        .select()
        .from(contentPages)
        .where(eq(contentPages.id, id))
        .for('no key update'),
    );
    const imageMediaId = await resolveMediaId(context, imageUrl, {
      purpose: 'page_image',
      uploaderId: user.id,
      currentId: before.imageMediaId,
    });
    const after = await updateVersionedRow(
      database,
      contentPages,
      { id, expectedVersion: version },
      { ...fields, ...getForcedFields(fields.kind ?? before.kind), imageMediaId },
    );
    if (after.inPersonOnly && !before.inPersonOnly) {
      // Sent first: staff who attend remotely get the page back with the update below.
      broadcastPageRemoval(context, after, [rooms.eventAttendanceMode(after.eventId, 'remote')]);
    }
    return getFirstRow(await publishPages(context, [id]));
  });
}

/** Leaves `version` alone, so that reordering does not make a colleague's open form stale. */
export async function reorderPages(context: Context, eventId: string, pageIds: string[]) {
  await assertRowsInEvent(context.database, contentPages, eventId, pageIds);
  const sortOrder = sql`array_position(${sql.param(pageIds)}::uuid[], ${contentPages.id}) - 1`;
  const movedRows = await context.database
    .update(contentPages)
    .set({ sortOrder })
    .where(and(matchAnyId(contentPages.id, pageIds), ne(contentPages.sortOrder, sortOrder)))
    .returning({ id: contentPages.id });
  await publishPages(
    context,
    movedRows.map(({ id }) => id),
  );
}

export async function deletePage(context: Context, page: ContentPage): Promise<void> {
  await context.database.delete(contentPages).where(eq(contentPages.id, page.id));
  broadcastPageRemoval(context, page, listReaderRooms(page));
}
