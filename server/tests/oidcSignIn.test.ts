import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { eq } from 'drizzle-orm';
import Provider from 'oidc-provider';
import { allowInsecureRequests } from 'openid-client';
import supertest from 'supertest';
import { afterAll, expect, it } from 'vitest';
import { createOidcIdentityProvider } from '../src/adapters/identityProvider.ts';
import { users } from '../src/db/schema/users.ts';
import { clock, createApiClient, database, startTestServer } from './support/testServer.ts';

const CALLBACK_URL = 'https://conclave.example.org/auth/callback';
const CODE_VERIFIER = 'v'.repeat(43);
const AUTHORIZE_QUERY = {
  redirectUri: 'conclave://auth',
  codeChallenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
};

const providerServer = createServer().listen(0, '127.0.0.1');
await once(providerServer, 'listening');
const issuer = `http://127.0.0.1:${providerServer.address().port}`;
const provider = new Provider(issuer, {
  clients: [{ client_id: 'conclave', client_secret: 'secret', redirect_uris: [CALLBACK_URL] }],
  claims: { email: ['email', 'email_verified'], profile: ['name'] },
  findAccount: (_context, accountId) => ({
    accountId,
    claims: () => ({
      sub: accountId,
      name: 'Marcus Reed',
      email: `${accountId}@Example.org`,
      email_verified: accountId !== 'unverified',
    }),
  }),
});
providerServer.on('request', provider.callback());
afterAll(() => void providerServer.close());

const { url } = await startTestServer({
  identityProvider: createOidcIdentityProvider({
    issuer,
    clientId: 'conclave',
    clientSecret: 'secret',
    callbackUrl: CALLBACK_URL,
    discoveryOptions: { execute: [allowInsecureRequests] },
  }),
});
const api = createApiClient(undefined, url);

/** Plays the system browser: submits the provider's pages and returns the final app URL. */
async function completeBrowserFlow(submitPage) {
  const browser = supertest.agent(issuer);
  let location = (await api.get('/auth/authorize').query(AUTHORIZE_QUERY)).headers.location;
  while (!location.startsWith(CALLBACK_URL)) {
    const path = location.replace(issuer, '');
    const page = await browser.get(path);
    location = page.headers.location ?? (await submitPage(browser, path, page)).headers.location;
  }
  return new URL((await api.get(`/auth/callback${new URL(location).search}`)).headers.location);
}

function authorizeAs(login) {
  return completeBrowserFlow((browser, path, page) => {
    const prompt = /name="prompt" value="(\w+)"/.exec(page.text)[1];
    return browser.post(path).type('form').send({ prompt, login, password: 'any' });
  });
}

function exchangeCode(appUrl, codeVerifier = CODE_VERIFIER) {
  return api.post('/auth/session').send({ code: appUrl.searchParams.get('code'), codeVerifier });
}

async function signInAndGetProfile(login) {
  const { body } = await exchangeCode(await authorizeAs(login));
  return (await createApiClient(body.accessToken).get('/me')).body;
}

it('creates a user with an incomplete profile on the first sign-in', async () => {
  expect(await signInAndGetProfile('first')).toMatchObject({
    displayName: 'Marcus Reed',
    role: 'attendee',
    isProfileComplete: false,
  });
});

it('returns the same user on the second sign-in', async () => {
  const firstProfile = await signInAndGetProfile('returning');

  expect((await signInAndGetProfile('returning')).id).toBe(firstProfile.id);
});

it.each([
  ['verified', 'verified@example.org'],
  ['unverified', null],
])('stores the %s userinfo email as %s', async (login, expectedEmail) => {
  await authorizeAs(login);

  const [user] = await database.select().from(users).where(eq(users.authSubject, login));
  expect(user.email).toBe(expectedEmail);
});

it('redirects to the app with a code and nothing else', async () => {
  expect((await authorizeAs('member')).href).toMatch(/^conclave:\/\/auth\?code=[\w-]{43}$/);
});

it('redirects to the app with an error when the member cancels at the provider', async () => {
  const appUrl = await completeBrowserFlow((browser, path) => browser.get(`${path}/abort`));

  expect(appUrl.href).toBe('conclave://auth?error=access_denied');
});

it('refuses a code that was already used', async () => {
  const appUrl = await authorizeAs('member');
  await exchangeCode(appUrl).expect(200);

  expect((await exchangeCode(appUrl)).body.code).toBe('invalid_authorization_code');
});

it('refuses a code after 60 seconds', async () => {
  const appUrl = await authorizeAs('member');
  clock.advanceBy(60_000);

  expect((await exchangeCode(appUrl)).body.code).toBe('invalid_authorization_code');
});

it('refuses a code with the wrong PKCE verifier', async () => {
  const response = await exchangeCode(await authorizeAs('member'), 'w'.repeat(43));

  expect(response.body.code).toBe('invalid_authorization_code');
});

it('refuses a redirect URI that is not allowlisted', async () => {
  const response = await api
    .get('/auth/authorize')
    .query({ ...AUTHORIZE_QUERY, redirectUri: 'https://other.example.org/' });

  expect(response.body.code).toBe('invalid_redirect_uri');
});
