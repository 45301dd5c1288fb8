import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { challenges } from '../../db/schema/challenges.ts';
import type { Event } from '../../db/schema/events.ts';
import { sessions } from '../../db/schema/schedule.ts';
import { describeTimeAndRoom } from '../schedule/changeNotifications.ts';
import {
  createPdfResponse,
  drawFittedText,
  drawQrCode,
  formatTypedCode,
  LETTER_PAGE,
  PRINT_COLORS,
} from './pdf.ts';

const MARGIN = 48;
const QR_SIZE = 340;

interface Sign {
  title: string;
  subtitle: string;
  instruction: string;
  code: string;
}

function createSignsResponse(fileName: string, event: Event, signs: Sign[]) {
  const { navy, mint, muted, white } = PRINT_COLORS;
  const { width } = LETTER_PAGE;
  const createRow = (y: number, height: number) => ({
    x: MARGIN,
    y,
    width: width - 2 * MARGIN,
    height,
  });
  return createPdfResponse(fileName, signs, (document, { title, subtitle, instruction, code }) => {
    document.rect(0, 0, width, 92).fill(navy).rect(0, 92, width, 6).fill(mint);
    drawFittedText(document, event.name, createRow(24, 56), {
      font: 'bold',
      maxSize: 22,
      color: white,
    });
    drawFittedText(document, title, createRow(120, 120), { font: 'bold', maxSize: 46 });
    drawFittedText(document, subtitle, createRow(240, 60), {
      font: 'regular',
      maxSize: 19,
      color: muted,
    });
    drawQrCode(document, code, (width - QR_SIZE) / 2, 304, QR_SIZE);
    drawFittedText(document, instruction, createRow(650, 40), { font: 'bold', maxSize: 20 });
    drawFittedText(document, `Or enter the code ${formatTypedCode(code)}`, createRow(694, 30), {
      font: 'regular',
      maxSize: 16,
      color: muted,
    });
  });
}

export function createCheckInSign(event: Event) {
  return createSignsResponse('check-in-sign.pdf', event, [
    {
      title: 'Welcome! Check in here',
      subtitle: event.location,
      instruction: 'Open Conclave and tap Scan',
      code: event.checkInCode,
    },
  ]);
}

/** One sign for the door of each session that takes place in a room, or only for `sessionId`. */
export async function createSessionSigns({ database }: Context, event: Event, sessionId?: string) {
  const rows = await database
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.eventId, event.id),
        sessionId ? eq(sessions.id, sessionId) : eq(sessions.isCancelled, false),
      ),
    )
    .orderBy(sessions.room, sessions.startsAt);
  const signs = rows
    .filter(({ room, isVirtual }) => sessionId || room || !isVirtual)
    .map((session) => ({
      title: session.title,
      subtitle: describeTimeAndRoom(session, event.timeZone),
      instruction: 'Scan with Conclave to check in to this session',
      code: session.checkInCode,
    }));
  return createSignsResponse('session-signs.pdf', event, signs);
}

export async function createChallengePosters({ database }: Context, event: Event) {
  const rows = await database
    .select()
    .from(challenges)
    .where(eq(challenges.eventId, event.id))
    .orderBy(challenges.createdAt);
  const signs = rows.flatMap(({ title, description, points, qrSecret }) =>
    qrSecret
      ? {
          title,
          subtitle: description,
          instruction: `Scan with Conclave to earn ${points} ${points === 1 ? 'point' : 'points'}`,
          code: qrSecret,
        }
      : [],
  );
  return createSignsResponse('challenge-posters.pdf', event, signs);
}
