import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import {
  createTestEvent,
  createTestMember,
  createTestStaff,
  createTestUser,
  uploadTestImage,
} from './support/factories.ts';

const event = await createTestEvent({ mode: 'virtual' });
const guessCode = (user) => user.api.post('/registrations').send({ code: 'XXXXXX' });

it('does not count members behind one IP address together', async () => {
  const users = await Promise.all(range(60).map(() => createTestUser()));

  const responses = await Promise.all(users.map(guessCode));

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([404]));
});

it('holds the code-guessing limit against parallel requests', async () => {
  const user = await createTestUser();

  const responses = await Promise.all(range(30).map(() => guessCode(user)));

  expect(responses.filter(({ status }) => status === 404)).toHaveLength(10);
});

it('says when to retry after a 429', async () => {
  const member = await createTestMember(event);
  for (const _index of range(20)) await uploadTestImage(member, 'profile_photo');

  const response = await member.api
    .post('/media')
    .field('purpose', 'profile_photo')
    .attach('file', Buffer.from('x'), 'x.png');

  expect([response.status, Number(response.headers['retry-after']) > 0]).toEqual([429, true]);
});

it('refuses an oversized upload from its Content-Length, before the body is sent', async () => {
  const staff = await createTestStaff();

  const response = await staff.api
    .post(`/events/${event.id}/schedule-imports`)
    .set({ 'Content-Type': 'multipart/form-data; boundary=x', 'Content-Length': 10 ** 9 });

  expect(response.status).toBe(413);
});
