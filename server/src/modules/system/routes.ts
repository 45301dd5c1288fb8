import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { publicAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';

const organizationSchema = z
  .object({ termsUrl: z.string(), privacyUrl: z.string(), supportEmail: z.string() })
  .meta({ id: 'Organization' });

export const systemRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'checkHealth',
    summary: 'Liveness check; makes no database call',
    access: publicAccess,
    handler: async () => {},
  }),

  defineRoute({
    method: 'get',
    path: '/ready',
    operationId: 'checkReadiness',
    summary: 'Readiness check; 503 while the database is unavailable',
    access: publicAccess,
    async handler({ database }) {
      await database.execute(sql`select 1`);
    },
  }),

  defineRoute({
    method: 'get',
    path: '/organization',
    operationId: 'getOrganization',
    summary: "The operator's terms, privacy policy and support contact",
    access: publicAccess,
    response: organizationSchema,
    handler: async ({ settings }) => settings,
  }),
];
