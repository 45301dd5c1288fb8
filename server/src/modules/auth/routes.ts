import { publicAccess, userAccess } from '../../http/access.ts';
import { defineRoute, RawResponse } from '../../http/defineRoute.ts';
import {
  authorizeQuerySchema,
  callbackQuerySchema,
  codeExchangeSchema,
  credentialsSchema,
} from './schemas.ts';
import {
  completeAuthorization,
  exchangeAuthorizationCode,
  renewAccessToken,
  revokeAccessGrant,
  startAuthorization,
} from './service.ts';

const createRedirect = (url: string) => new RawResponse((response) => response.redirect(url));

export const authRoutes = [
  defineRoute({
    method: 'get',
    path: '/auth/authorize',
    operationId: 'startAuthorization',
    summary: 'Opened in the system browser; redirects to the identity provider',
    access: publicAccess,
    query: authorizeQuerySchema,
    status: 302,
    handler: async (context, { query }) => createRedirect(await startAuthorization(context, query)),
  }),

  defineRoute({
    method: 'get',
    path: '/auth/callback',
    operationId: 'completeAuthorization',
    summary: "The provider's redirect target; redirects to the app with `code` or `error`",
    access: publicAccess,
    query: callbackQuerySchema,
    status: 302,
    handler: async (context, { query }) =>
      createRedirect(await completeAuthorization(context, query.state, new URLSearchParams(query))),
  }),

  defineRoute({
    method: 'post',
    path: '/auth/session',
    operationId: 'exchangeAuthorizationCode',
    summary: 'Exchange a single-use code and its PKCE verifier for an access token',
    access: publicAccess,
    body: codeExchangeSchema,
    response: credentialsSchema,
    handler: async (context, { body }) => ({
      accessToken: await exchangeAuthorizationCode(context, body),
    }),
  }),

  defineRoute({
    method: 'put',
    path: '/auth/session',
    operationId: 'renewAccessToken',
    summary: 'Issue a new 30-day access token for this sign-in',
    access: userAccess,
    response: credentialsSchema,
    handler: async (context, { grantId }) => ({
      accessToken: await renewAccessToken(context, grantId),
    }),
  }),

  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'revokeAccessToken',
    summary: 'Sign out: revoke every access token of this sign-in',
    access: userAccess,
    handler: (context, { grantId }) => revokeAccessGrant(context, grantId),
  }),
];
