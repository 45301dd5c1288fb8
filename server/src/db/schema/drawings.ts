import { isNull } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, versionColumn } from '../columns.ts';
import { eventIdColumn } from './events.ts';
import { authorIdColumn } from './users.ts';

export const drawings = pgTable(
  'drawings',
  {
    id: idColumn(),
    eventId: eventIdColumn(),
    prize: text().notNull(),
    createdAt: instantColumn().notNull(),
    version: versionColumn(),
  },
  (table) => [index().on(table.eventId)],
);

/** Every pick of a drawing. The one that is not voided is its winner. */
export const drawingWins = pgTable(
  'drawing_wins',
  {
    id: idColumn(),
    eventId: eventIdColumn(),
    drawingId: uuid()
      .notNull()
      .references(() => drawings.id, { onDelete: 'cascade' }),
    userId: authorIdColumn(),
    drawnAt: instantColumn().notNull(),
    voidedAt: instantColumn(),
  },
  (table) => [
    uniqueIndex('drawing_wins_one_per_drawing').on(table.drawingId).where(isNull(table.voidedAt)),
    uniqueIndex('drawing_wins_one_per_member')
      .on(table.eventId, table.userId)
      .where(isNull(table.voidedAt)),
    index().on(table.drawingId),
    index().on(table.userId),
  ],
);

export type Drawing = typeof drawings.$inferSelect;
export type DrawingWin = typeof drawingWins.$inferSelect;
