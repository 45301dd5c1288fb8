import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.ts';
import { createApiClient, databaseUrl, mediaDirectory } from './support/testServer.ts';

const ENVIRONMENT = {
  DATABASE_URL: databaseUrl,
  MEDIA_DIRECTORY: mediaDirectory,
  PORT: '0',
  PUBLIC_URL: 'https://conclave.example.org',
  TOKEN_SECRET: 'kD93mfJ2pQ7xLw5vZr8Tn4Yb6Hc1Ga0SeUo',
  OIDC_ISSUER: 'https://id.example.org',
  OIDC_CLIENT_ID: 'conclave',
  OIDC_CLIENT_SECRET: 'client-secret',
  TERMS_URL: 'https://example.org/terms',
  PRIVACY_URL: 'https://example.org/privacy',
  SUPPORT_EMAIL: 'help@example.org',
};

function spawnServer(overrides = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: { ...ENVIRONMENT, ...overrides },
  });
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });
  return { child, exit };
}

async function startServer(overrides = {}) {
  const server = spawnServer(overrides);
  const [firstLine] = await once(createInterface(server.child.stdout), 'line');
  return {
    ...server,
    api: createApiClient(undefined, `http://127.0.0.1:${JSON.parse(firstLine).port}`),
  };
}

it.each([
  ['OIDC_CLIENT_ID', undefined],
  ['TOKEN_SECRET', 'changeme'],
  ['PUBLIC_URL', 'http://conclave.example.org'],
])('refuses to start and names %s when it is %s', async (name, value) => {
  const { child, exit } = spawnServer({ [name]: value });

  expect(await readText(child.stderr)).toMatch(
    new RegExp(`^Invalid configuration: ${name} [^\\n;]+\\n$`),
  );
  expect(await exit).toEqual([1, null]);
});

it('has no dev route', async () => {
  const { api } = await startServer();

  const responses = await Promise.all([
    api.post('/dev/token'),
    api.post('/dev/clock'),
    api.get('/fake-identity-provider'),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
});

it('migrates an empty database when two instances start together', async () => {
  const emptyDatabaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(emptyDatabaseUrl));

  const servers = await Promise.all(
    [1, 2].map(() => startServer({ DATABASE_URL: emptyDatabaseUrl })),
  );

  const responses = await Promise.all(servers.map(({ api }) => api.get('/ready')));
  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
});

it('exits with code 0 on SIGTERM', async () => {
  const { child, exit } = await startServer();

  child.kill('SIGTERM');

  expect(await exit).toEqual([0, null]);
});
