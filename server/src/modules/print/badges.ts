import { and, eq, type SQL, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Context } from '../../context.ts';
import { type Event, registrations } from '../../db/schema/events.ts';
import { users } from '../../db/schema/users.ts';
import {
  createPdfResponse,
  drawFittedText,
  drawQrCode,
  formatTypedCode,
  LETTER_PAGE,
  POINTS_PER_INCH,
  PRINT_COLORS,
} from './pdf.ts';

/** The common name-badge insert: 4 x 3 inches, six to a Letter sheet. */
const BADGE_SIZE = { width: 4 * POINTS_PER_INCH, height: 3 * POINTS_PER_INCH };
const COLUMN_COUNT = 2;
const ROW_COUNT = 3;
const SHEET_MARGIN = {
  x: (LETTER_PAGE.width - COLUMN_COUNT * BADGE_SIZE.width) / 2,
  y: (LETTER_PAGE.height - ROW_COUNT * BADGE_SIZE.height) / 2,
};

function listBadges({ database }: Context, condition: SQL) {
  const { displayName, chapter, position } = users;
  return database
    .select({ displayName, chapter, position, badgeCode: registrations.badgeCode })
    .from(registrations)
    .innerJoin(users, eq(users.id, registrations.userId))
    .where(and(condition, eq(registrations.attendanceMode, 'in_person')))
    .orderBy(sql`lower(${displayName})`, registrations.id);
}

type Badge = Awaited<ReturnType<typeof listBadges>>[number];

function drawBadge(document: PDFKit.PDFDocument, event: Event, badge: Badge): void {
  const { width, height } = BADGE_SIZE;
  const { navy, mint, muted, guide, white } = PRINT_COLORS;
  document.rect(0, 0, width, height).lineWidth(0.5).stroke(guide);
  document.rect(0, 0, width, 36).fill(navy).rect(0, 36, width, 3).fill(mint);
  drawFittedText(
    document,
    event.name,
    { x: 14, y: 4, width: 260, height: 30 },
    { font: 'bold', maxSize: 12, color: white },
  );
  drawFittedText(
    document,
    badge.displayName,
    { x: 14, y: 44, width: 260, height: 64 },
    { font: 'bold', maxSize: 30 },
  );
  drawFittedText(
    document,
    badge.chapter,
    { x: 16, y: 120, width: 160, height: 38 },
    { font: 'bold', maxSize: 15, align: 'left' },
  );
  drawFittedText(
    document,
    badge.position,
    { x: 16, y: 156, width: 160, height: 30 },
    { font: 'regular', maxSize: 11, color: muted, align: 'left' },
  );
  drawFittedText(
    document,
    formatTypedCode(badge.badgeCode),
    { x: 16, y: 188, width: 160, height: 16 },
    { font: 'regular', maxSize: 10, color: muted, align: 'left' },
  );
  drawQrCode(document, badge.badgeCode, 180, 108, 104);
}

/** Every in-person member's badge, in name order. */
export async function createBadgeSheets(context: Context, event: Event) {
  const badges = await listBadges(context, eq(registrations.eventId, event.id));
  return createPdfResponse(
    'badges.pdf',
    chunk(badges, COLUMN_COUNT * ROW_COUNT),
    (document, sheetBadges) => {
      for (const [index, badge] of sheetBadges.entries()) {
        const x = SHEET_MARGIN.x + (index % COLUMN_COUNT) * BADGE_SIZE.width;
        const y = SHEET_MARGIN.y + Math.floor(index / COLUMN_COUNT) * BADGE_SIZE.height;
        drawBadge(document.save().translate(x, y), event, badge);
        document.restore();
      }
    },
  );
}

export async function createSingleBadge(context: Context, event: Event, registrationId: string) {
  const badges = await listBadges(context, eq(registrations.id, registrationId));
  return createPdfResponse(
    'badge.pdf',
    badges,
    (document, badge) => drawBadge(document, event, badge),
    BADGE_SIZE,
  );
}
