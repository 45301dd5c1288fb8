import { and, eq, isNull } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import { getFirstRow } from '../../db/queries.ts';
import {
  type AttendanceMode,
  type Event,
  events,
  memberRemovals,
  type Registration,
  registrations,
} from '../../db/schema/events.ts';
import { type EventActor, isStaff } from '../../http/access.ts';
import { ApiError } from '../../http/errors.ts';
import { defineRateLimit } from '../../http/rateLimit.ts';
import { broadcastMessage, disconnectSockets } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import { generateScanCode, normalizeTypedCode } from '../../utils/codes.ts';
import type { Account } from '../auth/accounts.ts';
import { hashAuthSubject } from '../auth/tokens.ts';
import { updateChallengeProgress } from '../challenges/progress.ts';
import { getUser } from '../users/service.ts';
import { registrationUpdateMessage } from './schemas.ts';

const failedCodeLimit = defineRateLimit({
  name: 'event_code_failure',
  maxCount: 10,
  windowSeconds: 600,
});

/** Returns the only attendance mode that the event allows, or undefined for a hybrid event. */
export function getForcedAttendanceMode({ mode }: Pick<Event, 'mode'>): AttendanceMode | undefined {
  if (mode === 'hybrid') return undefined;
  return mode === 'virtual' ? 'remote' : 'in_person';
}

export function broadcastRegistration(context: Context, registration: Registration): void {
  broadcastMessage(
    context,
    registrationUpdateMessage,
    rooms.user(registration.userId),
    registration,
  );
}

async function findEventByCode(context: Context, userId: string, code: string): Promise<Event> {
  const event = await failedCodeLimit.countFailedLookup(context, userId, async () => {
    const isMatch = eq(events.code, normalizeTypedCode(code));
    return (await context.database.select().from(events).where(isMatch))[0];
  });
  if (!event) throw new ApiError('event_code_not_found', 'No event has the submitted code');
  return event;
}

export async function getSubjectHash(context: Context, userId: string): Promise<string> {
  const { authSubject } = await getUser(context, userId);
  return hashAuthSubject(context, authSubject ?? userId);
}

async function assertNotRemoved(context: Context, eventId: string, userId: string): Promise<void> {
  const subjectHash = await getSubjectHash(context, userId);
  const isRemoval = and(
    eq(memberRemovals.eventId, eventId),
    eq(memberRemovals.subjectHash, subjectHash),
  );
  if ((await context.database.$count(memberRemovals, isRemoval)) > 0) {
    throw new ApiError('member_removed', `Staff removed user ${userId} from event ${eventId}`);
  }
}

/** Idempotent: joining again returns the existing registration unchanged. */
export async function joinEvent(
  context: Context,
  account: Account,
  input: { code: string; attendanceMode?: AttendanceMode },
): Promise<Registration> {
  const userId = account.user.id;
  const event = await findEventByCode(context, userId, input.code);
  const existingRegistration = account.registrations.find(({ eventId }) => eventId === event.id);
  if (existingRegistration) return existingRegistration;
  await assertNotRemoved(context, event.id, userId);

  const attendanceMode = getForcedAttendanceMode(event) ?? input.attendanceMode;
  if (!attendanceMode) {
    throw new ApiError(
      'attendance_mode_required',
      'attendanceMode is required for a hybrid event',
      {
        eventName: event.name,
      },
    );
  }
  const rows = await context.database
    .insert(registrations)
    .values({
      eventId: event.id,
      userId,
      attendanceMode,
      badgeCode: generateScanCode(),
      createdAt: context.clock.now(),
    })
    // A no-op update, so that the loser of two simultaneous joins gets the winner's row back.
    .onConflictDoUpdate({ target: [registrations.eventId, registrations.userId], set: { userId } })
    .returning();
  return getFirstRow(rows);
}

/** The columns that change with the mode. A remote attendee cannot be checked in. */
export function getAttendanceModeChanges(attendanceMode: AttendanceMode) {
  return { attendanceMode, checkedInAt: attendanceMode === 'remote' ? null : undefined };
}

export async function changeAttendanceMode(
  context: Context,
  actor: EventActor,
  registration: Registration,
  attendanceMode: AttendanceMode,
): Promise<Registration> {
  if (registration.userId !== actor.user.id && !isStaff(actor)) {
    throw new ApiError('staff_required', `registration ${registration.id} is another member's`);
  }
  if (registration.attendanceMode === attendanceMode) return registration;
  if (actor.event.mode !== 'hybrid') {
    throw new ApiError('attendance_mode_locked', `event mode ${actor.event.mode} fixes the mode`);
  }
  return runTransaction(context, async (context) => {
    const isChangeable = isStaff(actor) ? undefined : isNull(registrations.checkedInAt);
    const [updatedRegistration] = await context.database
      .update(registrations)
      .set(getAttendanceModeChanges(attendanceMode))
      .where(and(eq(registrations.id, registration.id), isChangeable))
      .returning();
    if (!updatedRegistration) {
      throw new ApiError('attendance_mode_locked', `registration ${registration.id} is checked in`);
    }
    const { eventId, userId } = registration;
    // Earlier activity may complete a challenge that only the new mode is offered.
    await updateChallengeProgress(context, { eventId, userIds: [userId] });
    disconnectSockets(context, rooms.user(userId));
    return updatedRegistration;
  });
}
