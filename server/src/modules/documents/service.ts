import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { assertBelowListLimit, getFirstRow, updateVersionedRow } from '../../db/queries.ts';
import { type Document, documents } from '../../db/schema/documents.ts';
import { media } from '../../db/schema/media.ts';
import type { EventActor } from '../../http/access.ts';
import { broadcastMessage } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import { contentDeleteMessage } from '../content/messages.ts';
import { resolveMediaId } from '../media/attachments.ts';
import { formatMediaUrl } from '../media/schemas.ts';
import {
  type DocumentChanges,
  type DocumentInput,
  documentUpdateMessage,
  MAX_DOCUMENTS_PER_EVENT,
} from './schemas.ts';

async function selectDocuments({ database }: Context, condition: SQL) {
  const rows = await database
    .select({ ...getTableColumns(documents), mimeType: media.mimeType, sizeBytes: media.sizeBytes })
    .from(documents)
    .innerJoin(media, eq(media.id, documents.fileMediaId))
    .where(condition)
    .orderBy(sql`lower(${documents.title})`, documents.id);
  return rows.map((row) => ({ ...row, fileUrl: formatMediaUrl(row.fileMediaId) }));
}

async function publishDocument(context: Context, id: string) {
  const document = getFirstRow(await selectDocuments(context, eq(documents.id, id)));
  broadcastMessage(context, documentUpdateMessage, rooms.event(document.eventId), document);
  return document;
}

export function listDocuments(context: Context, eventId: string) {
  return selectDocuments(context, eq(documents.eventId, eventId));
}

export async function createDocument(
  context: Context,
  { event, user }: EventActor,
  { title, fileUrl }: DocumentInput,
) {
  await assertBelowListLimit(context.database, documents, event.id, MAX_DOCUMENTS_PER_EVENT);
  const fileMediaId = await resolveMediaId<never>(context, fileUrl, {
    purpose: 'document',
    uploaderId: user.id,
  });
  const rows = await context.database
    .insert(documents)
    .values({ title, fileMediaId, eventId: event.id })
    .returning();
  return publishDocument(context, getFirstRow(rows).id);
}

export async function updateDocument(
  context: Context,
  { user }: EventActor,
  { id, fileMediaId: currentId }: Document,
  { title, fileUrl, version }: DocumentChanges,
) {
  const fileMediaId = await resolveMediaId(context, fileUrl, {
    purpose: 'document',
    uploaderId: user.id,
    currentId,
  });
  await updateVersionedRow(
    context.database,
    documents,
    { id, expectedVersion: version },
    { title, fileMediaId },
  );
  return publishDocument(context, id);
}

export async function deleteDocument(context: Context, { id, eventId }: Document): Promise<void> {
  await context.database.delete(documents).where(eq(documents.id, id));
  broadcastMessage(context, contentDeleteMessage, rooms.event(eventId), {
    collection: 'documents',
    eventId,
    id,
  });
}
