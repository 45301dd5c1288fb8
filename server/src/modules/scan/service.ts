import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { assertRowsInEvent, getFirstRow } from '../../db/queries.ts';
import { challenges } from '../../db/schema/challenges.ts';
import { events, type Registration } from '../../db/schema/events.ts';
import { sessions } from '../../db/schema/schedule.ts';
import { assertStaff, authorizeResource, requireRegistration } from '../../http/access.ts';
import { ApiError } from '../../http/errors.ts';
import { defineRateLimit } from '../../http/rateLimit.ts';
import type { Account } from '../auth/accounts.ts';
import { awardChallengePoints } from '../challenges/awards.ts';
import { getMemberPoints } from '../challenges/points.ts';
import { requestConnection } from '../connections/service.ts';
import { checkInMember } from '../registrations/checkIn.ts';
import { getEventMember } from '../registrations/members.ts';
import { findScanTarget, type ScanTarget } from './lookup.ts';
import type { ScanInput, ScanResult } from './schemas.ts';
import { assertWithinCheckInWindow, checkInToSession, getOpenSession } from './sessionCheckIn.ts';

const failedScanLimit = defineRateLimit({ name: 'scan_failure', maxCount: 30, windowSeconds: 300 });

function requireTargetInEvent(target: ScanTarget | undefined, eventId: string): ScanTarget {
  if (!target) throw new ApiError('scan_code_not_found', 'No record has the submitted code');
  if (target.eventId !== eventId) {
    throw new ApiError('different_event', `The code does not belong to event ${eventId}`);
  }
  return target;
}

function isOnSite({ attendanceMode, checkedInAt }: Registration): boolean {
  return attendanceMode === 'in_person' && checkedInAt !== null;
}

async function scanBadge(context: Context, scanner: Registration, ownerRegistrationId: string) {
  if (!isOnSite(scanner)) {
    throw new ApiError('badge_scan_not_allowed', 'The caller is remote or not checked in');
  }
  const owner = await getEventMember(context, ownerRegistrationId);
  if (!isOnSite(owner.registration)) {
    throw new ApiError('badge_owner_not_on_site', "The badge's owner is remote or not checked in");
  }
  const { connection, isChanged } = await requestConnection(context, {
    eventId: scanner.eventId,
    requesterId: scanner.userId,
    addresseeId: owner.id,
    method: 'badge',
  });
  return { outcome: 'connection' as const, isRepeat: !isChanged, connection };
}

async function scanChallenge(context: Context, { eventId, userId }: Registration, id: string) {
  const rows = await context.database.select().from(challenges).where(eq(challenges.id, id));
  const challenge = getFirstRow(rows);
  const creditedCount = await awardChallengePoints(context, eventId, [{ userId, challenge }]);
  return {
    outcome: 'challenge' as const,
    isRepeat: creditedCount === 0,
    title: challenge.title,
    points: challenge.points,
    ...(await getMemberPoints(context, eventId, userId)),
  };
}

async function checkInToEvent(context: Context, registrationId: string): Promise<ScanResult> {
  const { member, isFirstCheckIn } = await checkInMember(context, registrationId);
  return { outcome: 'event_check_in', isRepeat: !isFirstCheckIn, member };
}

async function scanAsAttendee(context: Context, scanner: Registration, code: string) {
  const target = requireTargetInEvent(
    await failedScanLimit.countFailedLookup(context, scanner.userId, () =>
      findScanTarget(context, code),
    ),
    scanner.eventId,
  );
  if (target.type === 'badge') return scanBadge(context, scanner, target.id);
  if (scanner.attendanceMode !== 'in_person') {
    throw new ApiError('in_person_required', `A ${target.type} code needs in-person attendance`);
  }
  if (target.type === 'challenge') return scanChallenge(context, scanner, target.id);
  if (target.type === 'event') return checkInToEvent(context, scanner.id);
  const session = await getOpenSession(context, target.id);
  assertWithinCheckInWindow(context, session);
  return checkInToSession(context, session, scanner.id);
}

async function scanAsStaff(context: Context, staffId: string, input: ScanInput) {
  const { eventId, code, sessionId } = input;
  const match = await findScanTarget(context, code);
  // Charged only after a miss, so that failed scans never close the desk to valid badges.
  if (!match) await failedScanLimit.countRequest(context, staffId);
  const target = requireTargetInEvent(match, eventId);
  if (target.type !== 'badge') {
    throw new ApiError('badge_code_required', `Expected a badge code, not a ${target.type} code`);
  }
  if (!sessionId) return checkInToEvent(context, target.id);
  await assertRowsInEvent(context.database, sessions, eventId, [sessionId]);
  return checkInToSession(context, await getOpenSession(context, sessionId), target.id);
}

/** Decides what the code is, and does what scanning it means for this caller. */
export async function processScan(
  context: Context,
  account: Account,
  input: ScanInput,
): Promise<ScanResult> {
  const actor = await authorizeResource(context, account, events, input.eventId);
  if (input.intent !== 'check_in') {
    return scanAsAttendee(context, requireRegistration(actor), input.code);
  }
  assertStaff(actor);
  return scanAsStaff(context, actor.user.id, input);
}
