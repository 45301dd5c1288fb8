import { expect, it } from 'vitest';
import {
  createTestEvent,
  createTestMember,
  createTestStaff,
  createTestUser,
} from './support/factories.ts';

const EVENT_INPUT = {
  name: 'Grand Conclave',
  mode: 'hybrid',
  startsAt: '2027-07-15T13:00:00Z',
  endsAt: '2027-07-18T22:00:00Z',
  timeZone: 'America/Chicago',
};

const staff = await createTestStaff();

it('generates a six-character code without look-alike characters', async () => {
  const { body } = await staff.api.post('/events').send(EVENT_INPUT).expect(201);

  expect(body.code).toMatch(/^[^01ILO]{6}$/);
});

it('refuses to let an attendee create an event', async () => {
  const user = await createTestUser();

  expect((await user.api.post('/events').send(EVENT_INPUT)).body.code).toBe('staff_required');
});

it('keeps the stored end when an edit would put it before the start', async () => {
  const event = await createTestEvent();
  await staff.api.patch(`/events/${event.id}`).send({ endsAt: '2027-01-01T00:00:00Z' }).expect(400);

  const { body } = await staff.api.get(`/events/${event.id}`);
  expect(body.endsAt).toBe(event.endsAt.toISOString());
});

it('lists only the events that an attendee has joined', async () => {
  const [joinedEvent] = [await createTestEvent(), await createTestEvent()];
  const member = await createTestMember(joinedEvent);

  const { body } = await member.api.get('/events');

  expect(body.items.map(({ id }) => id)).toEqual([joinedEvent.id]);
});

it('withholds the event code from attendees', async () => {
  const event = await createTestEvent();
  const member = await createTestMember(event);

  expect((await member.api.get(`/events/${event.id}`)).body).not.toHaveProperty('code');
});

it('refuses a member of another event', async () => {
  const event = await createTestEvent();
  const member = await createTestMember(await createTestEvent());

  expect((await member.api.get(`/events/${event.id}`)).body.code).toBe('membership_required');
});

it('refuses an edit that is based on an outdated version', async () => {
  const event = await createTestEvent();
  await staff.api.patch(`/events/${event.id}`).send({ name: 'First', version: 1 }).expect(200);

  const response = await staff.api
    .patch(`/events/${event.id}`)
    .send({ name: 'Second', version: 1 });

  expect(response.body).toMatchObject({ status: 409, code: 'stale_version' });
});

it('makes every member remote when the event becomes virtual', async () => {
  const event = await createTestEvent();
  const member = await createTestMember(event);
  await staff.api.patch(`/events/${event.id}`).send({ mode: 'virtual' });

  const { body } = await member.api.get(`/events/${event.id}`);
  expect(body.registration.attendanceMode).toBe('remote');
});

it('stops accepting the old code after a rotation', async () => {
  const event = await createTestEvent({ mode: 'virtual' });
  const user = await createTestUser();
  await staff.api.post(`/events/${event.id}/code-rotations`).expect(200);

  expect((await user.api.post('/registrations').send({ code: event.code })).status).toBe(404);
});

it("removes a deleted event from its members' lists", async () => {
  const event = await createTestEvent();
  const member = await createTestMember(event);
  await staff.api.delete(`/events/${event.id}`).expect(204);

  expect((await member.api.get('/events')).body.items).toEqual([]);
});
