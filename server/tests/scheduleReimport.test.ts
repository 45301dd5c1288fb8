import { expect, it } from 'vitest';
import { createTestEvent, createTestMember } from './support/factories.ts';
import { getEventResource, listNotificationTitles } from './support/networking.ts';
import { importIntoNewEvent, postImport, readSchedule, staff } from './support/scheduleImport.ts';

const SCHEDULE = `Title,Date,Start,End,Room,Speakers,AV Needs
Keynote,2027-07-16,9:00 AM,10:00 AM,Ballroom,José Peña,Projector
Lunch,2027-07-16,12:00 PM,1:00 PM,Terrace,jose pena,
Lunch,2027-07-17,12:00 PM,1:00 PM,Terrace,,`;
const REVISED_SCHEDULE = SCHEDULE.replace('9:00 AM,10:00 AM', '9:30 AM,10:30 AM');
const SCHEDULE_WITHOUT_KEYNOTE = SCHEDULE.replace(/Keynote.*\n/, '');

const getIds = (items) => items.map(({ id }) => id);

async function createMemberWhoStarred(event, session) {
  const member = await createTestMember(event);
  await member.api.put(`/agenda-items/${session.id}`).expect(204);
  return member;
}

it('writes nothing in a dry run', async () => {
  const event = await createTestEvent();

  const { body } = await postImport(event, SCHEDULE, { dryRun: true });

  expect(body).toMatchObject({ createdCount: 3, ignoredColumns: ['AV Needs'] });
  expect(await readSchedule(event)).toEqual([]);
});

it('merges speakers by name', async () => {
  expect((await importIntoNewEvent(SCHEDULE)).report.createdSpeakerCount).toBe(1);
});

it("flags a session outside the event's dates", async () => {
  const { report } = await importIntoNewEvent(SCHEDULE.replace('2027-07-17', '2026-07-17'));

  expect(report.changes.map(({ isOutsideEventDates }) => isOutsideEventDates)).toEqual([
    false,
    false,
    true,
  ]);
});

it('changes nothing for an identical file', async () => {
  const { event, sessions } = await importIntoNewEvent(SCHEDULE);

  const { body } = await postImport(event, SCHEDULE);

  expect(body).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 3 });
  expect(await readSchedule(event)).toEqual(sessions);
});

it('keeps the star on a session that moved', async () => {
  const { event, sessions } = await importIntoNewEvent(SCHEDULE);
  const member = await createMemberWhoStarred(event, sessions[0]);

  await postImport(event, REVISED_SCHEDULE);

  expect((await getEventResource(member, 'agenda')).items).toMatchObject([
    { sessionId: sessions[0].id },
  ]);
  expect((await readSchedule(event))[0]).toMatchObject({
    id: sessions[0].id,
    startsAt: '2027-07-16T14:30:00.000Z',
  });
});

it('notifies only those whose sessions moved', async () => {
  const { event, sessions } = await importIntoNewEvent(SCHEDULE);
  const members = await Promise.all(
    sessions.map((session) => createMemberWhoStarred(event, session)),
  );

  await postImport(event, REVISED_SCHEDULE);

  expect(await Promise.all(members.map(listNotificationTitles))).toEqual([
    ['Moved: Keynote'],
    [],
    [],
  ]);
});

it('tells apart sessions with one title when one of them moves', async () => {
  const { event, sessions } = await importIntoNewEvent(SCHEDULE);

  await postImport(event, SCHEDULE.replace('2027-07-17,12:00 PM', '2027-07-17,12:30 PM'));

  expect(getIds(await readSchedule(event))).toEqual(getIds(sessions));
});

it('matches a renamed session by the id column', async () => {
  const schedule = 'ID,Title,Start,End\n7,Keynote,2027-07-16 14:00,2027-07-16 15:00';
  const { event, sessions } = await importIntoNewEvent(schedule);

  await postImport(event, schedule.replace('Keynote', 'Opening Address'));

  expect(await readSchedule(event)).toMatchObject([
    { id: sessions[0].id, title: 'Opening Address' },
  ]);
});

it('keeps a field that the file has no column for', async () => {
  const { event, sessions } = await importIntoNewEvent(SCHEDULE);
  await staff.api.patch(`/sessions/${sessions[0].id}`).send({ description: 'Written by staff' });

  await postImport(event, REVISED_SCHEDULE);

  expect((await readSchedule(event))[0].description).toBe('Written by staff');
});

it.each([false, true])(
  'lists a missing session, and with cancelMissing %s cancels it accordingly',
  async (cancelMissing) => {
    const { event } = await importIntoNewEvent(SCHEDULE);

    const { body } = await postImport(event, SCHEDULE_WITHOUT_KEYNOTE, { cancelMissing });

    expect(body.missingSessions).toMatchObject([{ title: 'Keynote' }]);
    expect((await readSchedule(event))[0].isCancelled).toBe(cancelMissing);
  },
);

it('does not cancel a session whose row was refused', async () => {
  const { event } = await importIntoNewEvent(SCHEDULE);

  const { body } = await postImport(event, SCHEDULE.replace('9:00 AM', 'TBD'), {
    cancelMissing: true,
  });

  expect(body.cancelledCount).toBe(0);
});

it('imports its own template', async () => {
  const event = await createTestEvent();
  const { text } = await staff.api.get(`/events/${event.id}/schedule-template`);

  expect((await postImport(event, text)).body).toMatchObject({
    createdCount: 2,
    rowErrors: [],
    ignoredColumns: [],
  });
});
