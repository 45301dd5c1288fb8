import { subMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import type { Context } from '../../src/context.ts';
import { sessionAttendances } from '../../src/db/schema/attendance.ts';
import { connections } from '../../src/db/schema/connections.ts';
import { awardChallengePoints } from '../../src/modules/challenges/awards.ts';
import { createChallenge } from '../../src/modules/challenges/service.ts';
import { requestConnection } from '../../src/modules/connections/service.ts';
import { createDrawing, drawWinner } from '../../src/modules/drawings/service.ts';
import type { Demo } from './events.ts';
import { getCyclicItem } from './members.ts';
import { LIVE_SESSION_TITLE } from './scheduleData.ts';

/** The members before this index are the demo logins, whose activity is stated one by one. */
const FIRST_CROWD_INDEX = 4;

function rewindClock(context: Context, minuteCount: number): Context {
  return { ...context, clock: { now: () => subMinutes(context.clock.now(), minuteCount) } };
}

function listCheckedInCrowd({ registrations }: Demo) {
  return registrations.slice(FIRST_CROWD_INDEX).filter(({ checkedInAt }) => checkedInAt);
}

async function seedConnections(context: Context, { convention, members }: Demo) {
  const crowdPairs = range(FIRST_CROWD_INDEX, members.length - 7).flatMap((index) =>
    range(1, 1 + ((index * 7) % 6)).map((offset) => [index, index + offset]),
  );
  const loginPairs = [
    [0, 14],
    [21, 0],
    [0, 33],
    [1, 14],
    [1, 40],
    [2, 9],
    [27, 2],
    [3, 1],
  ];
  await context.database.insert(connections).values(
    [...crowdPairs, ...loginPairs].map(([requesterIndex = 0, addresseeIndex = 0], index) => ({
      eventId: convention.id,
      requesterId: getCyclicItem(members, requesterIndex).id,
      addresseeId: getCyclicItem(members, addresseeIndex).id,
      status: 'accepted' as const,
      method: 'directory' as const,
      createdAt: subMinutes(context.clock.now(), 200 + (index % 600)),
    })),
  );
}

async function seedPendingRequests(context: Context, { convention, members }: Demo) {
  const requests = [
    { requesterIndex: 29, addresseeIndex: 0, minutesAgo: 95 },
    { requesterIndex: 12, addresseeIndex: 0, minutesAgo: 20 },
    { requesterIndex: 0, addresseeIndex: 58, minutesAgo: 50 },
    { requesterIndex: 18, addresseeIndex: 1, minutesAgo: 35 },
    { requesterIndex: 44, addresseeIndex: 2, minutesAgo: 70 },
  ];
  for (const { requesterIndex, addresseeIndex, minutesAgo } of requests) {
    await requestConnection(rewindClock(context, minutesAgo), {
      eventId: convention.id,
      requesterId: getCyclicItem(members, requesterIndex).id,
      addresseeId: getCyclicItem(members, addresseeIndex).id,
      method: 'directory',
    });
  }
}

/** The first three sessions, each attended by a smaller share of the members on site. */
async function seedAttendance({ database }: Context, demo: Demo) {
  const values = demo.sessions.slice(0, 3).flatMap(({ id, eventId, startsAt }, sessionIndex) => {
    const crowd = listCheckedInCrowd(demo).filter((_, index) => index % 5 > sessionIndex);
    const userIds = crowd.map(({ userId }) => userId);
    if (sessionIndex < 2) userIds.push(demo.logins.onSite.id, demo.logins.secondOnSite.id);
    return userIds.map((userId) => ({ sessionId: id, eventId, userId, checkedInAt: startsAt }));
  });
  await database.insert(sessionAttendances).values(values).onConflictDoNothing();
}

async function seedCountedChallenges(context: Context, { convention, sessions }: Demo) {
  await createChallenge(rewindClock(context, 900), convention.id, {
    title: 'Attend two sessions',
    description: 'Scan the code at the door, or watch a stream for ten minutes.',
    kind: 'attend_session',
    targetCount: 2,
    points: 70,
  });
  await createChallenge(rewindClock(context, 180), convention.id, {
    title: 'Meet five brothers',
    description: 'Scan a badge or connect from the directory.',
    kind: 'meet_brothers',
    targetCount: 5,
    points: 50,
  });
  await createChallenge(rewindClock(context, 170), convention.id, {
    title: "Catch today's featured session",
    kind: 'attend_session',
    sessionId: sessions.find(({ title }) => title === LIVE_SESSION_TITLE)?.id,
    points: 40,
  });
}

async function seedQrChallenges(context: Context, demo: Demo) {
  const eventId = demo.convention.id;
  const templates = [
    { title: 'Visit the sponsor hall', points: 50, description: 'The code is at the far booth.' },
    { title: "Find the founders' exhibit", points: 30, description: 'Look beside the charter.' },
    { title: 'Pack a book bag', points: 25, description: 'Ask at the service project table.' },
    { title: 'Sign the guest book', points: 15, description: 'It is open in the lobby.' },
  ];
  for (const [templateIndex, template] of templates.entries()) {
    const pastContext = rewindClock(context, 160 - templateIndex * 25);
    const challenge = await createChallenge(pastContext, eventId, { ...template, kind: 'qr_scan' });
    // Each code has fewer finders than the one before, which spreads out the leaderboard.
    const userIds = listCheckedInCrowd(demo)
      .filter((_, index) => index % 2 === 0 && index < 200 / 3 ** templateIndex)
      .map(({ userId }) => userId);
    if (templateIndex === 0) userIds.push(demo.logins.onSite.id);
    const awards = userIds.map((userId) => ({ userId, challenge }));
    await awardChallengePoints(pastContext, eventId, awards);
  }
}

async function seedDrawings(context: Context, { convention }: Demo) {
  const pastContext = rewindClock(context, 60);
  await drawWinner(
    pastContext,
    await createDrawing(pastContext, convention.id, 'Chapter banner set'),
  );
  await createDrawing(context, convention.id, "Free registration for next year's Conclave");
}

export async function seedNetworking(context: Context, demo: Demo): Promise<void> {
  await seedConnections(context, demo);
  await seedPendingRequests(context, demo);
  await seedAttendance(context, demo);
  await seedCountedChallenges(context, demo);
  await seedQrChallenges(context, demo);
  await seedDrawings(context, demo);
}
