import { expect, it } from 'vitest';
import {
  createTestEvent,
  createTestMember,
  createTestStaff,
  uploadTestImage,
} from './support/factories.ts';
import { connectTestSocket } from './support/sockets.ts';

const staff = await createTestStaff();

function createSponsor(event, fields = {}) {
  return staff.api
    .post(`/events/${event.id}/sponsors`)
    .send({ name: 'Acme', tier: 'gold', ...fields });
}

it('lists sponsors by tier, then by name', async () => {
  const event = await createTestEvent();
  await createSponsor(event, { name: 'Anvil', tier: 'partner' });
  await createSponsor(event, { name: 'Zenith', tier: 'platinum' });
  await createSponsor(event, { name: 'beacon', tier: 'platinum' });

  const { body } = await (await createTestMember(event)).api.get(`/events/${event.id}/sponsors`);

  expect(body.items.map(({ name }) => name)).toEqual(['beacon', 'Zenith', 'Anvil']);
});

it('refuses a link that is not https', async () => {
  const links = [{ label: 'Site', url: 'javascript:alert(1)' }];
  const { body } = await createSponsor(await createTestEvent(), { links });

  expect(body.fieldErrors).toEqual([{ path: 'links.0.url', message: 'must be an https URL' }]);
});

it("serves a logo to the event's members only", async () => {
  const event = await createTestEvent();
  const logoUrl = await uploadTestImage(staff, 'sponsor_logo');
  await createSponsor(event, { logoUrl });

  expect((await (await createTestMember(event)).api.get(logoUrl)).status).toBe(200);
  expect((await (await createTestMember(await createTestEvent())).api.get(logoUrl)).status).toBe(
    404,
  );
});

it('sends an edit to open apps', async () => {
  const event = await createTestEvent();
  const { body: sponsor } = await createSponsor(event);
  const client = await connectTestSocket(await createTestMember(event), [
    { type: 'event', id: event.id },
  ]);

  await staff.api.patch(`/sponsors/${sponsor.id}`).send({ tier: 'platinum' });

  await expect.poll(() => client.getPayloads('sponsor.update').at(-1)?.tier).toBe('platinum');
});

it('deletes a sponsor', async () => {
  const event = await createTestEvent();
  await staff.api.delete(`/sponsors/${(await createSponsor(event)).body.id}`).expect(204);

  expect((await staff.api.get(`/events/${event.id}/sponsors`)).body.items).toEqual([]);
});
