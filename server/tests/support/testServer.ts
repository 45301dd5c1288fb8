// Importing this module gives a test file a server of its own, on a database of its own.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, beforeEach, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { createDevDependencies } from '../../dev/dependencies.ts';
import { createServer } from '../../src/server.ts';

/** The time at which every test starts. The clock moves only when a test moves it. */
export const START_TIME = new Date('2027-07-15T14:00:00Z');

let currentTime = START_TIME;

export const clock = {
  now: () => currentTime,
  advanceBy(durationMs: number) {
    currentTime = new Date(currentTime.getTime() + durationMs);
  },
};

export const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
export const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'conclave-test-'));

const servers = [];

/** Starts an instance on this file's database, without periodic jobs. */
export async function startTestServer(overrides = {}, options = {}) {
  const dependencies = await createDevDependencies({
    databaseUrl,
    mediaDirectory,
    logLevel: 'error',
  });
  const server = createServer({ ...dependencies, clock, ...overrides }, { jobs: [], ...options });
  servers.push(server);
  const url = `http://127.0.0.1:${await server.listen(0, '127.0.0.1')}`;
  return { url, context: server.context };
}

export const { url: serverUrl, context } = await startTestServer();
export const { database } = context;

/** A supertest client that sends `accessToken`, if given, with every request. */
export function createApiClient(accessToken?: string, url = serverUrl) {
  const client = supertest.agent(url);
  return accessToken ? client.auth(accessToken, { type: 'bearer' }) : client;
}

beforeEach(() => {
  currentTime = START_TIME;
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.close()));
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true });
});
