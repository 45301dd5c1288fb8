import { and, eq, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/queries.ts';
import { type Drawing, drawings, drawingWins } from '../../db/schema/drawings.ts';
import { users } from '../../db/schema/users.ts';
import { listQualifiedUserIds } from '../challenges/points.ts';
import { memberSummaryColumns, serializeUser } from '../users/service.ts';

const isExistingWinner = and(eq(users.id, drawingWins.userId), isNull(users.deletedAt));

export async function listDrawings({ database }: Context, condition: SQL) {
  const rows = await database
    .select({ drawing: drawings, win: drawingWins, winner: memberSummaryColumns })
    .from(drawings)
    .leftJoin(
      drawingWins,
      and(eq(drawingWins.drawingId, drawings.id), isNull(drawingWins.voidedAt)),
    )
    .leftJoin(users, isExistingWinner)
    .where(condition)
    .orderBy(drawings.createdAt, drawings.id);
  return rows.map(({ drawing, win, winner }) => ({
    ...drawing,
    winId: win?.id ?? null,
    drawnAt: win?.drawnAt ?? null,
    winnerUserId: winner?.id ?? null,
    winner: winner && serializeUser(winner),
  }));
}

/** Qualified members, less those who have won in this event or were voided in this drawing. */
export async function listEligibleUserIds(context: Context, { id, eventId }: Drawing) {
  const excludedRows = await context.database
    .select({ userId: drawingWins.userId })
    .from(drawingWins)
    .where(
      and(
        eq(drawingWins.eventId, eventId),
        or(isNull(drawingWins.voidedAt), eq(drawingWins.drawingId, id)),
      ),
    );
  const excludedIds = new Set(excludedRows.map(({ userId }) => userId));
  const qualifiedIds = await listQualifiedUserIds(context, eventId);
  return qualifiedIds.filter((userId) => !excludedIds.has(userId));
}

export async function getStaffDrawing(context: Context, drawingId: string) {
  const drawing = getFirstRow(await listDrawings(context, eq(drawings.id, drawingId)));
  const voidedRows = await context.database
    .select({ id: drawingWins.id, voidedAt: drawingWins.voidedAt, winner: memberSummaryColumns })
    .from(drawingWins)
    .leftJoin(users, isExistingWinner)
    .where(and(eq(drawingWins.drawingId, drawingId), isNotNull(drawingWins.voidedAt)))
    .orderBy(drawingWins.voidedAt);
  return {
    ...drawing,
    eligibleCount: (await listEligibleUserIds(context, drawing)).length,
    voidedWins: voidedRows.flatMap(({ id, voidedAt, winner }) =>
      voidedAt ? { id, voidedAt, winner: winner && serializeUser(winner) } : [],
    ),
  };
}
