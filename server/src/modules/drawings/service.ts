import { randomInt } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import { assertBelowListLimit, getFirstRow, updateVersionedRow } from '../../db/queries.ts';
import { type Drawing, drawings, type DrawingWin, drawingWins } from '../../db/schema/drawings.ts';
import { events } from '../../db/schema/events.ts';
import { ApiError } from '../../http/errors.ts';
import { broadcastMessage } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import { createNotifications } from '../notifications/service.ts';
import { getStaffDrawing, listEligibleUserIds } from './queries.ts';
import {
  type DrawingChanges,
  drawingDeleteMessage,
  drawingUpdateMessage,
  MAX_DRAWINGS_PER_EVENT,
} from './schemas.ts';

async function publishDrawing(context: Context, drawingId: string) {
  const drawing = await getStaffDrawing(context, drawingId);
  broadcastMessage(context, drawingUpdateMessage, rooms.event(drawing.eventId), drawing);
  return drawing;
}

function notifyMember(
  context: Context,
  { userId, eventId }: { userId: string; eventId: string },
  text: { title: string; body: string },
) {
  const payload = { ...text, link: { type: 'challenges' as const } };
  return createNotifications(context, [{ userId, eventId, kind: 'drawing', payload }]);
}

export async function createDrawing(context: Context, eventId: string, prize: string) {
  const { database, clock } = context;
  await assertBelowListLimit(database, drawings, eventId, MAX_DRAWINGS_PER_EVENT);
  const rows = await database
    .insert(drawings)
    .values({ eventId, prize, createdAt: clock.now() })
    .returning();
  return publishDrawing(context, getFirstRow(rows).id);
}

export async function updateDrawing(
  context: Context,
  id: string,
  { version, ...fields }: DrawingChanges,
) {
  await updateVersionedRow(context.database, drawings, { id, expectedVersion: version }, fields);
  return publishDrawing(context, id);
}

export async function deleteDrawing(context: Context, { id, eventId }: Drawing): Promise<void> {
  await context.database.delete(drawings).where(eq(drawings.id, id));
  broadcastMessage(context, drawingDeleteMessage, rooms.event(eventId), { id, eventId });
}

/** Idempotent: a drawing that has a winner keeps him. */
export function drawWinner(context: Context, drawing: Drawing) {
  return runTransaction(context, async (context) => {
    const { database, clock } = context;
    const { id: drawingId, eventId, prize } = drawing;
    // Serializes the event's drawings, so that each sees the winners before it.
    await database.select().from(events).where(eq(events.id, eventId)).for('no key update');
    const currentDrawing = await getStaffDrawing(context, drawingId);
    if (currentDrawing.winId) return currentDrawing;

    const eligibleIds = await listEligibleUserIds(context, drawing);
    const userId = eligibleIds.length > 0 && eligibleIds[randomInt(eligibleIds.length)];
    if (!userId) {
      throw new ApiError('no_eligible_members', `No member is eligible for drawing ${drawingId}`);
    }
    await database.insert(drawingWins).values({ drawingId, eventId, userId, drawnAt: clock.now() });
    await notifyMember(
      context,
      { userId, eventId },
      { title: 'You won a prize drawing!', body: `${prize}. See the event staff to claim it.` },
    );
    return publishDrawing(context, drawingId);
  });
}

/** Idempotent. Keeps the record, and reopens the drawing without that member. */
export function voidWin(context: Context, { id, drawingId, eventId, userId }: DrawingWin) {
  return runTransaction(context, async (context) => {
    const voidedRows = await context.database
      .update(drawingWins)
      .set({ voidedAt: context.clock.now() })
      .where(and(eq(drawingWins.id, id), isNull(drawingWins.voidedAt)))
      .returning();
    const drawing = await publishDrawing(context, drawingId);
    if (userId && voidedRows.length > 0) {
      await notifyMember(
        context,
        { userId, eventId },
        {
          title: 'Your prize went unclaimed',
          body: `${drawing.prize} will be drawn again. You can still win another drawing.`,
        },
      );
    }
    return drawing;
  });
}
