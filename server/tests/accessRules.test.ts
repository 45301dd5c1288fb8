import { expect, it } from 'vitest';
import { listConventionIds, signInDemoUser } from './support/demo.ts';
import { createTestEvent, createTestMember } from './support/factories.ts';
import { fillPath, operations } from './support/openApi.ts';
import { createApiClient } from './support/testServer.ts';

const attendee = await signInDemoUser('onSite');
const memberOfAnotherEvent = await createTestMember(await createTestEvent());

const getNames = (list) => list.map(({ name }) => name);
const listByAccess = (level) => operations.filter(({ access }) => access === level);
/** Routes that any signed-in user may call. Those that take an id check it themselves. */
const userOperations = listByAccess('user');

async function callOperation(api, { method, path, pathParameterNames }) {
  const values = {};
  for (const name of pathParameterNames) [values[name]] = await listConventionIds(name);
  return api[method](fillPath(path, values));
}

it('opens only these routes without a token', () => {
  expect(getNames(listByAccess('public')).sort()).toEqual([
    'GET /auth/authorize',
    'GET /auth/callback',
    'GET /health',
    'GET /organization',
    'GET /ready',
    'POST /auth/session',
  ]);
});

it("leaves no route on an event's resource open to every user", () => {
  const idNames = userOperations.flatMap(({ pathParameterNames }) => pathParameterNames);

  expect(new Set(idNames)).toEqual(new Set(['userId', 'mediaId']));
});

it.each(operations.filter(({ access }) => access !== 'public'))(
  '$name refuses a request without a token',
  async (operation) => {
    expect((await callOperation(createApiClient(), operation)).status).toBe(401);
  },
);

it.each(listByAccess('staff'))('$name refuses an attendee', async (operation) => {
  expect((await callOperation(attendee.api, operation)).body.code).toBe('staff_required');
});

it.each(listByAccess('member'))('$name refuses a member of another event', async (operation) => {
  expect((await callOperation(memberOfAnotherEvent.api, operation)).body.code).toBe(
    'membership_required',
  );
});

it('POST /scan refuses a member of another event', async () => {
  const [eventId] = await listConventionIds('eventId');

  const response = await memberOfAnotherEvent.api
    .post('/scan')
    .send({ eventId, code: 'CV1-0000000000' });

  expect(response.body.code).toBe('membership_required');
});

it("GET /media/{mediaId} withholds an event's image from a member of another event", async () => {
  const [mediaId] = await listConventionIds('mediaId');

  expect((await memberOfAnotherEvent.api.get(`/media/${mediaId}`)).status).toBe(404);
});
