import { desc, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { sessionAttendances } from '../../db/schema/attendance.ts';
import { type Event, registrations } from '../../db/schema/events.ts';
import { sessions } from '../../db/schema/schedule.ts';
import type { Survey } from '../../db/schema/surveys.ts';
import { users } from '../../db/schema/users.ts';
import type { CsvRow } from '../../http/csv.ts';
import { selectMemberPoints } from '../challenges/points.ts';
import { getSurveyAnswerTable } from '../surveys/results.ts';

const ATTENDANCE_MODE_LABELS = { in_person: 'In person', remote: 'Remote' };

const memberColumns = { name: users.displayName, chapter: users.chapter };

/** Formats instants as "2027-07-15 09:00" in the event's zone, which spreadsheets read as dates. */
function createTimeFormatter({ timeZone }: Event) {
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    dateStyle: 'short',
    timeStyle: 'short',
    timeZone,
  });
  return (instant: Date | null) => instant && formatter.format(instant);
}

export async function createRegistrationRows(
  { database }: Context,
  event: Event,
): Promise<CsvRow[]> {
  const formatTime = createTimeFormatter(event);
  const rows = await database
    .select({
      ...memberColumns,
      position: users.position,
      email: users.email,
      registration: registrations,
    })
    .from(registrations)
    .innerJoin(users, eq(users.id, registrations.userId))
    .where(eq(registrations.eventId, event.id))
    .orderBy(users.displayName);
  return [
    [
      'Name',
      'Chapter',
      'Position',
      'Email',
      'Attendance',
      `Joined (${event.timeZone})`,
      `Checked in (${event.timeZone})`,
    ],
    ...rows.map(({ name, chapter, position, email, registration }) => [
      name,
      chapter,
      position,
      email,
      ATTENDANCE_MODE_LABELS[registration.attendanceMode],
      formatTime(registration.createdAt),
      formatTime(registration.checkedInAt),
    ]),
  ];
}

export async function createAttendanceRows({ database }: Context, event: Event): Promise<CsvRow[]> {
  const formatTime = createTimeFormatter(event);
  const { checkedInAt, virtualSeconds } = sessionAttendances;
  const rows = await database
    .select({
      ...memberColumns,
      title: sessions.title,
      startsAt: sessions.startsAt,
      checkedInAt,
      virtualSeconds,
    })
    .from(sessionAttendances)
    .innerJoin(sessions, eq(sessions.id, sessionAttendances.sessionId))
    .innerJoin(users, eq(users.id, sessionAttendances.userId))
    .where(eq(sessionAttendances.eventId, event.id))
    .orderBy(sessions.startsAt, sessions.title, users.displayName);
  return [
    [
      'Session',
      `Start (${event.timeZone})`,
      'Name',
      'Chapter',
      `Checked in (${event.timeZone})`,
      'Minutes online',
    ],
    ...rows.map((row) => [
      row.title,
      formatTime(row.startsAt),
      row.name,
      row.chapter,
      formatTime(row.checkedInAt),
      Math.floor(row.virtualSeconds / 60),
    ]),
  ];
}

export async function createPointsRows(context: Context, event: Event): Promise<CsvRow[]> {
  const points = selectMemberPoints(context, { eventId: event.id }).as('member_points');
  const rows = await context.database
    .select({ ...memberColumns, totalPoints: points.totalPoints, isQualified: points.isQualified })
    .from(points)
    .innerJoin(users, eq(users.id, points.userId))
    .orderBy(desc(points.totalPoints), users.displayName);
  return [
    ['Name', 'Chapter', 'Points', 'Qualified for drawings'],
    ...rows.map(({ name, chapter, totalPoints, isQualified }) => [
      name,
      chapter,
      totalPoints,
      isQualified ? 'Yes' : 'No',
    ]),
  ];
}

export async function createSurveyAnswerRows(context: Context, survey: Survey): Promise<CsvRow[]> {
  const { questions, rows } = await getSurveyAnswerTable(context, survey);
  return [questions.map(({ prompt }) => prompt), ...rows];
}
