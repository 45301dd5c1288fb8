import { createTestEvent, createTestStaff } from './factories.ts';

export const staff = await createTestStaff();

export function postImport(event, content, query = {}) {
  return staff.api
    .post(`/events/${event.id}/schedule-imports`)
    .query(query)
    .attach('file', Buffer.from(content), 'schedule');
}

/** The stored schedule, with speaker names in place of ids. */
export async function readSchedule(event) {
  const { body: sessions } = await staff.api.get(`/events/${event.id}/sessions`);
  const { body: speakers } = await staff.api.get(`/events/${event.id}/speakers`);
  return sessions.items.map(({ speakerIds, ...session }) => ({
    ...session,
    speakers: speakerIds.map((speakerId) => speakers.items.find(({ id }) => id === speakerId).name),
  }));
}

/** Imports into a new event, in Chicago from 15 to 18 July 2027 unless stated. */
export async function importIntoNewEvent(content, eventFields = {}) {
  const event = await createTestEvent(eventFields);
  const { body: report } = await postImport(event, content);
  return { event, report, sessions: await readSchedule(event) };
}
