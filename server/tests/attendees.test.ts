import { describe, expect, it } from 'vitest';
import { createTestEvent, createTestMember } from './support/factories.ts';
import {
  connectMembers,
  createOnSiteMembers,
  getEventResource,
  postConnection,
} from './support/networking.ts';

const socialLinks = [{ type: 'website', url: 'https://example.org/jose' }];
const event = await createTestEvent();
const viewer = await createTestMember(event, { displayName: 'Marcus Reed', interests: ['golf'] });
const jose = await createTestMember(event, {
  displayName: 'José Martínez',
  chapter: 'Epsilon',
  interests: ['Golf', 'Mentoring'],
  socialLinks,
});
await createTestMember(await createTestEvent(), { displayName: 'José Martín' });

describe('directory', () => {
  it.each(['jose mart', 'jo m ez', 'MARTÍNEZ josé', 'epsil', 'mentoring'])(
    'finds by "%s"',
    async (search) => {
      const { items } = await getEventResource(viewer, `attendees?search=${encodeURI(search)}`);

      expect(items.map(({ displayName }) => displayName)).toEqual(['José Martínez']);
    },
  );

  it('finds an apostrophe by the curly one that iOS types', async () => {
    const member = await createTestMember(await createTestEvent(), {
      displayName: "Liam O'Donnell",
    });

    const { items } = await getEventResource(member, `attendees?search=${encodeURI('o’don')}`);

    expect(items).toMatchObject([{ id: member.id }]);
  });

  it.each(['%', '_', '\\'])('treats %s in a search as text', async (search) => {
    const { items } = await getEventResource(viewer, `attendees?search=${encodeURI(search)}`);

    expect(items).toEqual([]);
  });

  it('pages through members with equal names, each exactly once', async () => {
    const members = await createOnSiteMembers(await createTestEvent(), 25);

    const firstPage = await getEventResource(members[0], 'attendees');
    const lastPage = await getEventResource(members[0], `attendees?cursor=${firstPage.nextCursor}`);

    const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(members.map(({ id }) => id).sort());
    expect([firstPage.totalCount, lastPage.nextCursor]).toEqual([25, undefined]);
  });

  it('sends only the public fields and the connection status', async () => {
    const requester = await createTestMember(event);
    const { body: connection } = await postConnection(requester, jose);

    const { items } = await getEventResource(requester, 'attendees?search=jose');

    expect(items).toEqual([
      {
        id: jose.id,
        displayName: 'José Martínez',
        chapter: 'Epsilon',
        position: '',
        photoUrl: null,
        connectionStatus: 'requested',
        connectionId: connection.id,
      },
    ]);
  });
});

describe('profile', () => {
  const getProfile = (member) => getEventResource(member, `attendees/${jose.id}`);

  it('marks shared interests, ignoring case', async () => {
    expect((await getProfile(viewer)).sharedInterests).toEqual(['Golf']);
  });

  it('withholds links while a request is pending', async () => {
    const member = await createTestMember(event);
    await postConnection(jose, member);

    expect(await getProfile(member)).not.toHaveProperty('socialLinks');
  });

  it('sends links for an accepted connection', async () => {
    const member = await createTestMember(event);
    await connectMembers(member, jose);

    expect((await getProfile(member)).socialLinks).toEqual(socialLinks);
  });

  it('withholds links again after a disconnect', async () => {
    const member = await createTestMember(event);
    const connection = await connectMembers(member, jose);

    await jose.api.delete(`/connections/${connection.id}`).expect(204);

    expect(await getProfile(member)).not.toHaveProperty('socialLinks');
  });

  it('does not find a member of another event', async () => {
    const outsider = await createTestMember(await createTestEvent());

    const { status } = await viewer.api.get(`/events/${event.id}/attendees/${outsider.id}`);

    expect(status).toBe(404);
  });
});
