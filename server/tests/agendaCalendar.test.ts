import { expect, it } from 'vitest';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  createTestStaff,
} from './support/factories.ts';

const event = await createTestEvent();
const staff = await createTestStaff();

async function starSession(fields = {}) {
  const member = await createTestMember(event);
  const session = await createTestSession(event, fields);
  await member.api.put(`/agenda-items/${session.id}`);
  const getLines = async () =>
    (await member.api.get(`/events/${event.id}/agenda.ics`)).text.split('\r\n');
  return { session, getLines };
}

it('exports the starred sessions only, in UTC', async () => {
  await createTestSession(event, { title: 'Not starred' });
  const lines = await (await starSession({ title: 'Keynote' })).getLines();

  expect(lines.filter((line) => /^(SUMMARY|DTSTART)/.test(line))).toEqual([
    'DTSTART:20270715T150000Z',
    'SUMMARY:Keynote',
  ]);
});

it('keeps the UID and raises the sequence when a session is cancelled', async () => {
  const { session, getLines } = await starSession();
  await staff.api.delete(`/sessions/${session.id}`);

  expect(await getLines()).toEqual(
    expect.arrayContaining([`UID:${session.id}@conclave`, 'SEQUENCE:2', 'STATUS:CANCELLED']),
  );
});

it('keeps a title with separators and line breaks as text', async () => {
  const { getLines } = await starSession({ title: 'A; B, C\nEND:VEVENT' });

  expect(await getLines()).toContain('SUMMARY:A\\; B\\, C\\nEND:VEVENT');
});
