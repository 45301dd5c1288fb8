import { eq } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import {
  assertBelowListLimit,
  assertRowsInEvent,
  getFirstRow,
  updateVersionedRow,
} from '../../db/queries.ts';
import { type Challenge, challenges } from '../../db/schema/challenges.ts';
import { sessions } from '../../db/schema/schedule.ts';
import { createValidationError } from '../../http/errors.ts';
import { broadcastMessage } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import { generateScanCode } from '../../utils/codes.ts';
import { updateChallengeProgress } from './progress.ts';
import { selectStaffChallenges } from './queries.ts';
import {
  type ChallengeChanges,
  type ChallengeInput,
  challengesChangeMessage,
  MAX_CHALLENGES_PER_EVENT,
} from './schemas.ts';

function broadcastChallengesChange(context: Context, eventId: string): void {
  broadcastMessage(context, challengesChangeMessage, rooms.event(eventId), { eventId });
}

/** Validates `sessionId`, and returns the columns that the challenge's kind or session fixes. */
async function getFixedColumns(
  { database }: Context,
  challenge: Pick<Challenge, 'eventId' | 'kind' | 'isSessionSpecific'>,
  sessionId: string | null | undefined,
): Promise<Partial<Challenge>> {
  if (sessionId) {
    if (challenge.kind !== 'attend_session') {
      throw createValidationError('sessionId', `must be null for kind ${challenge.kind}`);
    }
    await assertRowsInEvent(database, sessions, challenge.eventId, [sessionId]);
  }
  if (challenge.kind === 'qr_scan') return { inPersonOnly: true, targetCount: 1 };
  const isSessionSpecific = sessionId === undefined ? challenge.isSessionSpecific : !!sessionId;
  return isSessionSpecific ? { isSessionSpecific, targetCount: 1 } : { isSessionSpecific };
}

/** Credits the members whose earlier activity completes the challenge, and tells open apps. */
async function publishChallenge(context: Context, { id, eventId, kind }: Challenge) {
  if (kind !== 'qr_scan') await updateChallengeProgress(context, { eventId });
  broadcastChallengesChange(context, eventId);
  return getFirstRow(await selectStaffChallenges(context, eq(challenges.id, id)));
}

export function createChallenge(context: Context, eventId: string, input: ChallengeInput) {
  return runTransaction(context, async (context) => {
    const { database, clock } = context;
    await assertBelowListLimit(database, challenges, eventId, MAX_CHALLENGES_PER_EVENT);
    const draft = { ...input, eventId, isSessionSpecific: false, createdAt: clock.now() };
    const fixedColumns = await getFixedColumns(context, draft, input.sessionId);
    const qrSecret = input.kind === 'qr_scan' ? generateScanCode() : null;
    const rows = await database
      .insert(challenges)
      .values({ ...draft, ...fixedColumns, qrSecret })
      .returning();
    return publishChallenge(context, getFirstRow(rows));
  });
}

/** Points that were already credited do not change. */
export function updateChallenge(
  context: Context,
  challenge: Challenge,
  { version, ...fields }: ChallengeChanges,
) {
  return runTransaction(context, async (context) => {
    const fixedColumns = await getFixedColumns(context, challenge, fields.sessionId);
    const updatedChallenge = await updateVersionedRow(
      context.database,
      challenges,
      { id: challenge.id, expectedVersion: version },
      { ...fields, ...fixedColumns },
    );
    return publishChallenge(context, updatedChallenge);
  });
}

/** Its ledger rows stay, so no member's total changes. */
export async function deleteChallenge(context: Context, { id, eventId }: Challenge): Promise<void> {
  await context.database.delete(challenges).where(eq(challenges.id, id));
  broadcastChallengesChange(context, eventId);
}
