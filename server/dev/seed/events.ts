import { addMinutes } from 'date-fns';
import { fromZonedTime } from 'date-fns-tz';
import type { Context } from '../../src/context.ts';
import { getFirstRow } from '../../src/db/queries.ts';
import { type Event, events, registrations } from '../../src/db/schema/events.ts';
import { agendaItems, speakers } from '../../src/db/schema/schedule.ts';
import type { User } from '../../src/db/schema/users.ts';
import { createSession } from '../../src/modules/schedule/sessionService.ts';
import { generateScanCode } from '../../src/utils/codes.ts';
import { DEMO_EVENT_CODES } from '../logins.ts';
import { createBannerSvg, storeArtwork } from './artwork.ts';
import { getCyclicItem, seedMembers } from './members.ts';
import {
  academySessions,
  CONVENTION_TIME_ZONE,
  conventionSessions,
  DEMO_STREAM_URL,
  type SessionTemplate,
  SPEAKERS,
} from './scheduleData.ts';
import { getLocalDate } from './timeShift.ts';

const ACADEMY_TIME_ZONE = 'America/Los_Angeles';
const ACADEMY_DAY_OFFSET = 57;
const ACADEMY_MEMBER_COUNT = 40;
const REMOTE_LOGIN_INDEX = 2;
const STARRED_TITLES = [
  'Opening Business Session',
  'Recruitment That Lasts',
  'Service Project: 5,000 Book Bags',
  'Mock Interviews With Alumni',
  "Founders' Banquet",
  'Elections and Final Votes',
  'Keynote: The Friends You Keep',
];

function getLocalInstant(reference: Date, timeZone: string, dayOffset: number, time: string): Date {
  return fromZonedTime(`${getLocalDate(reference, timeZone, dayOffset)}T${time}`, timeZone);
}

async function insertEvent(
  context: Context,
  accentColor: string,
  values: Omit<typeof events.$inferInsert, 'checkInCode'>,
): Promise<Event> {
  const bannerMediaId = await storeArtwork(context, 'event_banner', createBannerSvg(accentColor));
  const rows = await context.database
    .insert(events)
    .values({ ...values, bannerMediaId, checkInCode: generateScanCode() })
    .returning();
  return getFirstRow(rows);
}

async function seedSchedule(context: Context, event: Event, templates: SessionTemplate[]) {
  const speakerNames = new Set(templates.flatMap((template) => template.speakerNames));
  const speakerValues = SPEAKERS.filter(({ name }) => speakerNames.has(name));
  const speakerRows = await context.database
    .insert(speakers)
    .values(speakerValues.map((speaker) => ({ ...speaker, eventId: event.id })))
    .returning();

  const sessions = [];
  for (const { dayIndex, startTime, durationMinutes, speakerNames, ...fields } of templates) {
    const startsAt = getLocalInstant(event.startsAt, event.timeZone, dayIndex, startTime);
    sessions.push(
      await createSession(context, event.id, {
        ...fields,
        startsAt,
        endsAt: addMinutes(startsAt, durationMinutes),
        virtualRoomUrl: fields.isVirtual ? DEMO_STREAM_URL : null,
        speakerIds: speakerRows
          .filter(({ name }) => speakerNames.includes(name))
          .map(({ id }) => id),
      }),
    );
  }
  return sessions;
}

/** In a hybrid event, every seventh member is remote and five in six of the rest are checked in. */
function seedRegistrations({ database, clock }: Context, event: Event, members: User[]) {
  const values = members.map((member, index) => {
    const isRemote = event.mode === 'virtual' || index % 7 === REMOTE_LOGIN_INDEX;
    return {
      eventId: event.id,
      userId: member.id,
      attendanceMode: isRemote ? ('remote' as const) : ('in_person' as const),
      badgeCode: generateScanCode(),
      checkedInAt: isRemote || index % 6 === 5 ? null : addMinutes(event.startsAt, index),
      createdAt: clock.now(),
    };
  });
  return database.insert(registrations).values(values).returning();
}

export async function seedEvents(context: Context) {
  const now = context.clock.now();
  const convention = await insertEvent(context, '#1A3A9E', {
    name: 'Sigma Theta Kappa Grand Conclave',
    code: DEMO_EVENT_CODES.convention,
    mode: 'hybrid',
    location: 'Chicago',
    timeZone: CONVENTION_TIME_ZONE,
    startsAt: getLocalInstant(now, CONVENTION_TIME_ZONE, -1, '08:00'),
    endsAt: getLocalInstant(now, CONVENTION_TIME_ZONE, 1, '22:00'),
    drawingThreshold: 150,
    drawingRules:
      'Reach 150 points to be entered. Winners are drawn at the closing session, and each brother can win once.',
  });
  const academy = await insertEvent(context, '#5A2590', {
    name: 'New Officer Academy',
    code: DEMO_EVENT_CODES.academy,
    mode: 'virtual',
    timeZone: ACADEMY_TIME_ZONE,
    startsAt: getLocalInstant(now, ACADEMY_TIME_ZONE, ACADEMY_DAY_OFFSET, '09:00'),
    endsAt: getLocalInstant(now, ACADEMY_TIME_ZONE, ACADEMY_DAY_OFFSET + 1, '12:00'),
  });

  const members = await seedMembers(context);
  const conventionRegistrations = await seedRegistrations(context, convention, members);
  await seedRegistrations(context, academy, members.slice(0, ACADEMY_MEMBER_COUNT));
  const sessions = await seedSchedule(context, convention, conventionSessions);
  await seedSchedule(context, academy, academySessions);

  const starredSessions = sessions.filter(({ title }) => STARRED_TITLES.includes(title));
  await context.database
    .insert(agendaItems)
    .values(
      members
        .slice(0, ACADEMY_MEMBER_COUNT)
        .flatMap(({ id: userId }) => starredSessions.map(({ id }) => ({ userId, sessionId: id }))),
    );

  return {
    convention,
    academy,
    members,
    /** The convention's registrations, in the order of `members`. */
    registrations: conventionRegistrations,
    /** The convention's sessions. */
    sessions,
    logins: {
      onSite: getCyclicItem(members, 0),
      secondOnSite: getCyclicItem(members, 1),
      remote: getCyclicItem(members, REMOTE_LOGIN_INDEX),
      staff: getCyclicItem(members, 3),
    },
  };
}

export type Demo = Awaited<ReturnType<typeof seedEvents>>;
