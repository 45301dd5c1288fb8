import { escape as escapeHtml } from 'es-toolkit';
import { Router } from 'express';
import type { IdentityProvider } from '../src/adapters/identityProvider.ts';
import { DEMO_LOGINS } from './logins.ts';

/** Outside /dev, because a phone on the local network has to open it. */
const LOGIN_PAGE_PATH = '/fake-identity-provider';

export const fakeIdentityProvider: IdentityProvider = {
  createAuthorizationUrl: async ({ state }) => `${LOGIN_PAGE_PATH}?state=${state}`,

  async resolveIdentity(callbackQuery) {
    const subject = callbackQuery.get('code');
    const login = Object.values(DEMO_LOGINS).find((login) => login.subject === subject);
    if (!login) throw new Error(`code ${subject} is not the subject of a demo login`);
    return { ...login, verifiedEmail: `${login.subject}@example.org` };
  },
};

function renderLoginPage(state: string): string {
  const links = Object.values(DEMO_LOGINS).map(({ subject, name, description }) => {
    const callbackUrl = `/auth/callback?${new URLSearchParams({ state, code: subject })}`;
    return `<a href="${escapeHtml(callbackUrl)}"><b>${name}</b><span>${description}</span></a>`;
  });
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Demo sign-in</title>
<style>
  body { font: 16px system-ui; background: #f2faf8; color: #0c2f33; margin: 0 auto; padding: 24px 20px; max-width: 440px }
  a { display: grid; gap: 4px; margin-top: 12px; padding: 16px; border: 1px solid #d3e8e2; border-radius: 16px; background: #fff; color: inherit; text-decoration: none }
  p, span { color: #48686b; font-size: 14px }
</style>
<h1>Demo sign-in</h1>
<p>This page stands in for the fraternity's own sign-in. Choose a member.</p>
${links.join('\n')}`;
}

export const loginPageRouter = Router().get(LOGIN_PAGE_PATH, (request, response) => {
  response.type('html').send(renderLoginPage(String(request.query.state)));
});
