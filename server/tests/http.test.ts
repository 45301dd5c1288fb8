import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { parseEnvironment, productionEnvironmentSchema } from '../src/config.ts';
import { connectClient } from '../src/db/client.ts';
import { createLogger } from '../src/utils/logger.ts';
import { createTestUser } from './support/factories.ts';
import { createApiClient, database, startTestServer } from './support/testServer.ts';

const user = await createTestUser();

function createRecordingLogger() {
  const lines = [];
  return { lines, logger: createLogger('info', { write: (line) => lines.push(line) }) };
}

it('answers /health with 204', async () => {
  expect((await createApiClient().get('/health')).status).toBe(204);
});

it('answers malformed JSON with 400', async () => {
  const response = await user.api.put('/me').type('json').send('{"displayName":');

  expect(response.body).toMatchObject({ status: 400, code: 'validation_failed' });
});

it('answers an oversized body with 413', async () => {
  const response = await user.api.put('/me').send({ displayName: 'x'.repeat(300_000) });

  expect(response.body).toMatchObject({ status: 413, code: 'payload_too_large' });
});

it('answers a malformed id with 404', async () => {
  expect((await user.api.get('/events/not-a-uuid')).body.code).toBe('not_found');
});

describe('logs', () => {
  it('hold neither the bearer token nor the query string', async () => {
    const { lines, logger } = createRecordingLogger();
    const { url } = await startTestServer({ logger });
    await createApiClient(user.accessToken, url).get('/me?search=private');

    await expect.poll(() => lines.join()).toContain('"path":"/me"');
    expect(lines.join()).not.toMatch(new RegExp(`private|${user.accessToken}`));
  });

  it("hold a failed query's SQLSTATE but not its parameters", async () => {
    const { lines, logger } = createRecordingLogger();

    await database
      .execute(sql`select ${'private'} from absent`)
      .catch((err) => logger.error({ err }));

    expect(lines.join()).toContain('42P01');
    expect(lines.join()).not.toContain('private');
  });
});

describe('startup errors', () => {
  it('name an unreachable database on one line, without its password', async () => {
    await expect(connectClient('postgres://user:hunter2@127.0.0.1:1/conclave')).rejects.toThrow(
      /^Cannot connect to PostgreSQL at 127\.0\.0\.1:1\/conclave \(DATABASE_URL\): (?!.*hunter2).+$/,
    );
  });

  it('name a weak secret', () => {
    expect(() =>
      parseEnvironment(productionEnvironmentSchema, { TOKEN_SECRET: 'a'.repeat(64) }),
    ).toThrow('TOKEN_SECRET must be at least 32 random characters');
  });
});
