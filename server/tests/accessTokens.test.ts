import { expect, it } from 'vitest';
import { issueAccessToken } from '../src/modules/auth/service.ts';
import { DAY_MS } from '../src/utils/time.ts';
import { createTestUser } from './support/factories.ts';
import { clock, context, createApiClient } from './support/testServer.ts';

it('answers a request without a token with problem details', async () => {
  const response = await createApiClient().get('/me');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({ status: 401, code: 'unauthenticated' });
});

it('refuses a token that was signed with another secret', async () => {
  const user = await createTestUser();
  const settings = { ...context.settings, tokenSecret: 'another secret' };
  const accessToken = await issueAccessToken({ ...context, settings }, user.id);

  expect((await createApiClient(accessToken).get('/me')).status).toBe(401);
});

it('refuses a previously accepted token after 30 days', async () => {
  const user = await createTestUser();
  await user.api.get('/me').expect(200);
  clock.advanceBy(30 * DAY_MS);

  expect((await user.api.get('/me')).status).toBe(401);
});

it('accepts a renewed token after the original has expired', async () => {
  const user = await createTestUser();
  clock.advanceBy(20 * DAY_MS);
  const { body } = await user.api.put('/auth/session');
  clock.advanceBy(20 * DAY_MS);

  expect((await createApiClient(body.accessToken).get('/me')).status).toBe(200);
});

it('revokes the original token when its renewal signs out', async () => {
  const user = await createTestUser();
  const { body } = await user.api.put('/auth/session');
  await createApiClient(body.accessToken).delete('/auth/session').expect(204);

  expect((await user.api.get('/me')).status).toBe(401);
});

it("keeps the user's other devices signed in after a sign-out", async () => {
  const user = await createTestUser();
  const otherDevice = createApiClient(await issueAccessToken(context, user.id));
  await user.api.delete('/auth/session').expect(204);

  expect((await otherDevice.get('/me')).status).toBe(200);
});

it('gives each of several simultaneous requests its own user', async () => {
  const users = await Promise.all(Array.from({ length: 8 }, () => createTestUser()));

  const responses = await Promise.all(users.map((user) => user.api.get('/me')));

  expect(responses.map(({ body }) => body.id)).toEqual(users.map(({ id }) => id));
});
