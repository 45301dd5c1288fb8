import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { devices } from '../src/db/schema/notifications.ts';
import { issueAccessToken } from '../src/modules/auth/service.ts';
import { createNotifications } from '../src/modules/notifications/service.ts';
import {
  createTestEvent,
  createTestMember,
  createTestStaff,
  createTestUser,
} from './support/factories.ts';
import { clock, context, createApiClient, database } from './support/testServer.ts';

const staff = await createTestStaff();

/** A member whose feed has `notificationCount` notifications and then one announcement. */
async function createFeed(notificationCount = 1) {
  const event = await createTestEvent();
  const member = await createTestMember(event);
  await createNotifications(
    context,
    range(notificationCount).map(() => ({
      userId: member.id,
      eventId: event.id,
      kind: 'challenge',
      payload: { title: 'Points', body: '' },
    })),
  );
  clock.advanceBy(1000);
  await staff.api
    .post(`/events/${event.id}/announcements`)
    .send({ title: 'News', body: 'Text', targetType: 'all' });
  const getFeed = async (query = {}) => (await member.api.get('/notifications').query(query)).body;
  return { event, member, getFeed };
}

describe('the feed', () => {
  it('merges announcements and notifications, newest first', async () => {
    const { getFeed } = await createFeed();

    expect(await getFeed()).toMatchObject({
      items: [{ kind: 'announcement' }, { kind: 'challenge' }],
      unreadCount: 2,
    });
  });

  it('pages through items of one instant without a gap or a repeat', async () => {
    const { getFeed } = await createFeed(45);
    const firstPage = await getFeed();
    const secondPage = await getFeed({ cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([46, 46]);
    expect(secondPage.nextCursor).toBeUndefined();
  });

  it.each([0, 1])('marks item %i alone as read', async (index) => {
    const { member, getFeed } = await createFeed();
    const { id } = (await getFeed()).items[index];

    await member.api
      .post('/notification-reads')
      .send({ ids: [id] })
      .expect(204);

    const { items, unreadCount } = await getFeed();
    expect(items.filter(({ readAt }) => readAt)).toMatchObject([{ id }]);
    expect(unreadCount).toBe(1);
  });

  it('marks everything in an event as read', async () => {
    const { event, member, getFeed } = await createFeed(3);
    await member.api.post('/notification-reads').send({ eventId: event.id });

    expect((await getFeed()).unreadCount).toBe(0);
  });

  it("ignores another member's read receipts", async () => {
    const { event, getFeed } = await createFeed();
    const ids = (await getFeed()).items.map(({ id }) => id);

    await (await createTestMember(event)).api.post('/notification-reads').send({ ids });

    expect((await getFeed()).unreadCount).toBe(2);
  });
});

describe('push tokens', () => {
  async function listTokens(user) {
    const rows = await database.select().from(devices).where(eq(devices.userId, user.id));
    return rows.map(({ pushToken }) => pushToken);
  }

  it('are kept per device, and deleted when that device signs out', async () => {
    const user = await createTestUser();
    const tablet = createApiClient(await issueAccessToken(context, user.id));
    await user.api.put('/me/device').send({ pushToken: 'phone' }).expect(204);
    await tablet.put('/me/device').send({ pushToken: 'tablet' }).expect(204);

    await tablet.delete('/auth/session');

    expect(await listTokens(user)).toEqual(['phone']);
  });

  it('move to the next account on the same device', async () => {
    const [firstUser, secondUser] = [await createTestUser(), await createTestUser()];
    await firstUser.api.put('/me/device').send({ pushToken: 'shared' });
    await secondUser.api.put('/me/device').send({ pushToken: 'shared' });

    expect([await listTokens(firstUser), await listTokens(secondUser)]).toEqual([[], ['shared']]);
  });
});
