import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';
import { users } from '../src/db/schema/users.ts';
import { createTestEvent, createTestMember, createTestStaff } from './support/factories.ts';
import {
  createOnSiteMembers,
  createTestChallenge,
  getEventResource,
  listNotificationTitles,
  submitScan,
} from './support/networking.ts';
import { database, START_TIME } from './support/testServer.ts';

const staff = await createTestStaff();
let event;

beforeEach(async () => {
  event = await createTestEvent({ drawingThreshold: 50 });
});

async function createQualifiedMembers(memberCount) {
  const { qrSecret } = await createTestChallenge(event);
  const members = await createOnSiteMembers(event, memberCount);
  await Promise.all(members.map((member) => submitScan(member, event, qrSecret).expect(200)));
  return members;
}

async function createDrawing() {
  const request = staff.api.post(`/events/${event.id}/drawings`).send({ prize: 'Banner' });
  return (await request.expect(201)).body;
}

const drawWinner = async ({ id }) => (await staff.api.post(`/drawings/${id}/winner`)).body;
const voidWin = async ({ winId }) => (await staff.api.put(`/drawing-wins/${winId}/void`)).body;

it('notifies the winner and lists him for members', async () => {
  const [member] = await createQualifiedMembers(1);

  await drawWinner(await createDrawing());

  expect(await listNotificationTitles(member)).toContain('You won a prize drawing!');
  expect((await getEventResource(member, 'drawings')).items).toMatchObject([
    { prize: 'Banner', winnerUserId: member.id, drawnAt: START_TIME.toISOString() },
  ]);
});

it('excludes members who are unqualified, deleted or removed', async () => {
  const [deletedMember, removedMember] = await createQualifiedMembers(2);
  const unqualifiedMember = await createTestMember(event);
  const { qrSecret } = await createTestChallenge(event, { points: 49 });
  await submitScan(unqualifiedMember, event, qrSecret).expect(200);
  await database.update(users).set({ deletedAt: START_TIME }).where(eq(users.id, deletedMember.id));
  await staff.api.delete(`/registrations/${removedMember.registration.id}`).expect(204);

  expect(await drawWinner(await createDrawing())).toMatchObject({
    status: 409,
    code: 'no_eligible_members',
  });
});

it('returns one winner to repeated requests', async () => {
  await createQualifiedMembers(5);
  const drawing = await createDrawing();

  const results = await Promise.all(range(5).map(() => drawWinner(drawing)));

  expect(new Set(results.map(({ winId }) => winId))).toEqual(new Set([expect.any(String)]));
});

it('never picks the same member in simultaneous drawings', async () => {
  const members = await createQualifiedMembers(4);
  const drawings = await Promise.all(members.map(createDrawing));

  const results = await Promise.all(drawings.map(drawWinner));

  const winnerIds = results.map(({ winnerUserId }) => winnerUserId);
  expect(winnerIds.sort()).toEqual(members.map(({ id }) => id).sort());
});

it('redraws without the voided winner and keeps his record', async () => {
  await createQualifiedMembers(2);
  const firstResult = await drawWinner(await createDrawing());
  expect((await voidWin(firstResult)).eligibleCount).toBe(1);

  const secondResult = await drawWinner(firstResult);

  expect(secondResult.winnerUserId).not.toBe(firstResult.winnerUserId);
  expect(secondResult.voidedWins).toMatchObject([{ winner: { id: firstResult.winnerUserId } }]);
});

it('keeps the new winner when a void is repeated', async () => {
  await createQualifiedMembers(2);
  const firstResult = await drawWinner(await createDrawing());
  await voidWin(firstResult);
  const { winId } = await drawWinner(firstResult);

  expect((await voidWin(firstResult)).winId).toBe(winId);
});

it("stays drawn after the winner's account is deleted", async () => {
  const [member] = await createQualifiedMembers(1);
  const drawing = await drawWinner(await createDrawing());

  await database.delete(users).where(eq(users.id, member.id));

  expect(await drawWinner(drawing)).toMatchObject({ winner: null, drawnAt: drawing.drawnAt });
});
