import cors from 'cors';
import { eq } from 'drizzle-orm';
import express, { type RequestHandler, Router } from 'express';
import { z } from 'zod';
import type { Context } from '../src/context.ts';
import { USER_ROLES, users } from '../src/db/schema/users.ts';
import { createTextSchema } from '../src/http/fields.ts';
import { parseInput } from '../src/http/input.ts';
import { issueAccessToken } from '../src/modules/auth/service.ts';
import { upsertUserFromIdentity } from '../src/modules/users/service.ts';
import { loginPageRouter } from './fakeIdentityProvider.ts';
import type { OffsetClock } from './offsetClock.ts';

const LOOPBACK_ADDRESS_PATTERN = /^(::1$|(::ffff:)?127\.)/;
const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const tokenRequestSchema = z.object({
  subject: createTextSchema({ minLength: 1, maxLength: 200 }),
  role: z.enum(USER_ROLES).optional(),
});
const clockRequestSchema = z.object({ offsetSeconds: z.number() });

function createDevRouter(context: Context, clock: OffsetClock): Router {
  return Router()
    .use('/dev', express.json(), (request, _response, next) => {
      next(
        LOOPBACK_ADDRESS_PATTERN.test(request.socket.remoteAddress ?? '') ? undefined : 'router',
      );
    })
    .post('/dev/token', async (request, response) => {
      const { subject, role } = parseInput(tokenRequestSchema, request.body);
      const verifiedEmail = `${subject}@example.org`;
      const user = await upsertUserFromIdentity(context, { subject, verifiedEmail });
      if (role) await context.database.update(users).set({ role }).where(eq(users.id, user.id));
      response.json({ token: await issueAccessToken(context, user.id) });
    })
    .post('/dev/clock', (request, response) => {
      clock.offsetSeconds = parseInput(clockRequestSchema, request.body).offsetSeconds;
      response.status(204).end();
    });
}

/** helmet's defaults block media in the preview and assume https. */
const relaxBrowserPolicies: RequestHandler = (_request, response, next) => {
  response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
  response.removeHeader('Cross-Origin-Opener-Policy');
  response.removeHeader('Content-Security-Policy');
  next();
};

export function createDevMiddleware(context: Context, clock: OffsetClock): RequestHandler[] {
  return [
    relaxBrowserPolicies,
    cors({ origin: PREVIEW_ORIGIN_PATTERN, maxAge: 600 }),
    loginPageRouter,
    createDevRouter(context, clock),
  ];
}
