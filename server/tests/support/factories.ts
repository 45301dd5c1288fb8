import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { events, registrations } from '../../src/db/schema/events.ts';
import { users } from '../../src/db/schema/users.ts';
import { issueAccessToken } from '../../src/modules/auth/service.ts';
import { createSession } from '../../src/modules/schedule/sessionService.ts';
import { createUserSearchText } from '../../src/modules/users/service.ts';
import { generateEventCode, generateScanCode } from '../../src/utils/codes.ts';
import { MINUTE_MS } from '../../src/utils/time.ts';
import { clock, context, createApiClient, database } from './testServer.ts';

export function getTimeFromNow(minuteCount: number) {
  return new Date(clock.now().getTime() + minuteCount * MINUTE_MS);
}

/** Returns the user row with its `accessToken` and an authenticated `api` client. */
export async function createTestUser(overrides = {}) {
  const fields = { displayName: 'Test Member', chapter: 'Alpha', interests: [], ...overrides };
  const [user] = await database
    .insert(users)
    .values({
      authSubject: randomUUID(),
      isProfileComplete: true,
      searchText: createUserSearchText(fields),
      ...fields,
    })
    .returning();
  const accessToken = await issueAccessToken(context, user.id);
  return { ...user, accessToken, api: createApiClient(accessToken) };
}

export function createTestStaff(overrides = {}) {
  return createTestUser({ role: 'staff', ...overrides });
}

/** A hybrid event in Chicago, from 15 to 18 July 2027. */
export async function createTestEvent(overrides = {}) {
  const [event] = await database
    .insert(events)
    .values({
      name: 'Test Conclave',
      mode: 'hybrid',
      timeZone: 'America/Chicago',
      startsAt: new Date('2027-07-15T13:00:00Z'),
      endsAt: new Date('2027-07-18T22:00:00Z'),
      code: generateEventCode(),
      checkInCode: generateScanCode(),
      ...overrides,
    })
    .returning();
  return event;
}

/** A user with a `registration` in `event`: in person and not checked in unless stated. */
export async function createTestMember(event, options = {}) {
  const { attendanceMode = 'in_person', checkedInAt = null, ...userOverrides } = options;
  const user = await createTestUser(userOverrides);
  const [registration] = await database
    .insert(registrations)
    .values({
      eventId: event.id,
      userId: user.id,
      attendanceMode,
      checkedInAt,
      badgeCode: generateScanCode(),
      createdAt: clock.now(),
    })
    .returning();
  return { ...user, registration };
}

/** A one-hour session that starts in an hour unless stated. */
export function createTestSession(event, overrides = {}) {
  const startsAt = overrides.startsAt ?? getTimeFromNow(60);
  const endsAt = new Date(startsAt.getTime() + 60 * MINUTE_MS);
  return createSession(context, event.id, {
    title: 'Test Session',
    startsAt,
    endsAt,
    ...overrides,
  });
}

export function createTestImage({ width = 40, height = 30 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Uploads a small image as `user` and returns its URL. */
export async function uploadTestImage(user, purpose) {
  const response = await user.api
    .post('/media')
    .field('purpose', purpose)
    .attach('file', await createTestImage().png().toBuffer(), 'image.png')
    .expect(201);
  return response.body.url;
}
