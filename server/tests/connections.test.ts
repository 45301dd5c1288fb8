import { beforeEach, describe, expect, it } from 'vitest';
import { userBlocks } from '../src/db/schema/users.ts';
import { createTestEvent, createTestMember } from './support/factories.ts';
import {
  getEventResource,
  listNotificationTitles,
  patchConnection,
  postConnection,
} from './support/networking.ts';
import { connectTestSocket } from './support/sockets.ts';
import { database } from './support/testServer.ts';

const event = await createTestEvent();
let requester;
let addressee;

beforeEach(async () => {
  requester = await createTestMember(event, { displayName: 'Marcus' });
  addressee = await createTestMember(event, { displayName: 'Andre' });
});

async function listStatuses(member) {
  const { items } = await getEventResource(member, 'connections');
  return items.map(({ attendee }) => attendee.connectionStatus);
}

const sendRequest = async () => (await postConnection(requester, addressee).expect(201)).body;

describe('requesting', () => {
  it('lists the request as outgoing and incoming', async () => {
    await sendRequest();

    expect(await listStatuses(requester)).toEqual(['requested']);
    expect(await listStatuses(addressee)).toEqual(['incoming']);
  });

  it('merges duplicates and notifies once', async () => {
    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);

    expect(second.id).toBe(first.id);
    expect(await listNotificationTitles(addressee)).toEqual(['Marcus wants to connect']);
  });

  it("reaches the addressee's socket", async () => {
    const { getPayloads, flushMessages } = await connectTestSocket(addressee);

    await sendRequest();
    await flushMessages();

    expect(getPayloads('connection.update')).toMatchObject([
      { attendee: { id: requester.id, connectionStatus: 'incoming' } },
    ]);
  });

  it('accepts the request of a member who has already asked', async () => {
    await sendRequest();

    expect((await postConnection(addressee, requester)).body.status).toBe('accepted');
  });

  it('refuses oneself', async () => {
    expect((await postConnection(requester, requester)).body.code).toBe('self_connection');
  });

  it('refuses a member of another event', async () => {
    const outsider = await createTestMember(await createTestEvent());

    expect((await postConnection(requester, outsider)).body.code).toBe('invalid_reference');
  });

  it("hides a blocked member's request from the blocker only", async () => {
    await database.insert(userBlocks).values({ blockerId: addressee.id, blockedId: requester.id });

    await sendRequest();

    expect(await listStatuses(requester)).toEqual(['requested']);
    expect(await listStatuses(addressee)).toEqual([]);
    expect(await listNotificationTitles(addressee)).toEqual([]);
  });
});

describe('answering', () => {
  it('notifies the requester of an acceptance', async () => {
    await patchConnection(addressee, await sendRequest(), 'accepted');

    expect(await listNotificationTitles(requester)).toEqual(['You and Andre are connected']);
  });

  it('refuses the requester', async () => {
    const { body } = await patchConnection(requester, await sendRequest(), 'accepted');

    expect(body.code).toBe('addressee_required');
  });

  it('refuses a third member', async () => {
    const thirdMember = await createTestMember(event);

    expect((await patchConnection(thirdMember, await sendRequest(), 'accepted')).status).toBe(404);
  });

  it('removes a withdrawn request and its notification', async () => {
    await requester.api.delete(`/connections/${(await sendRequest()).id}`).expect(204);

    expect(await listStatuses(addressee)).toEqual([]);
    expect(await listNotificationTitles(addressee)).toEqual([]);
  });
});

describe('declining', () => {
  async function sendDeclinedRequest() {
    const connection = await sendRequest();
    await patchConnection(addressee, connection, 'declined').expect(200);
    return connection;
  }

  it('changes nothing that the requester can read', async () => {
    const connection = await sendRequest();
    const { messages, flushMessages } = await connectTestSocket(requester);

    await patchConnection(addressee, connection, 'declined');
    await flushMessages();

    expect((await getEventResource(requester, 'connections')).items).toEqual([connection]);
    expect(messages).toEqual([]);
  });

  it('survives withdrawing and asking again', async () => {
    await requester.api.delete(`/connections/${(await sendDeclinedRequest()).id}`);

    await sendRequest();

    expect(await listStatuses(requester)).toEqual(['requested']);
    expect(await listStatuses(addressee)).toEqual([]);
  });

  it('lets the decliner accept a request that still stands', async () => {
    await sendDeclinedRequest();

    expect((await postConnection(addressee, requester)).body.status).toBe('accepted');
  });

  it("needs the requester's consent again once he has withdrawn", async () => {
    const connection = await sendDeclinedRequest();
    await requester.api.delete(`/connections/${connection.id}`);

    await patchConnection(addressee, connection, 'accepted').expect(409);
    await postConnection(addressee, requester);

    expect(await listStatuses(requester)).toEqual(['incoming']);
  });
});
