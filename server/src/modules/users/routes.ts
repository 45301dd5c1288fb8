import { z } from 'zod';
import { userAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createListSchema } from '../../http/fields.ts';
import { deleteAccount } from './deletion.ts';
import { profileInputSchema, profileSchema } from './schemas.ts';
import { getProfile, listChapters, serializeUser, updateProfile } from './service.ts';

export const userRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getProfile',
    summary: "The caller's profile",
    access: userAccess,
    response: profileSchema,
    handler: (context, { user }) => getProfile(context, user.id),
  }),

  defineRoute({
    method: 'put',
    path: '/me',
    operationId: 'updateProfile',
    summary: "Save the caller's profile; omitted optional fields are unchanged",
    access: userAccess,
    body: profileInputSchema,
    response: profileSchema,
    handler: async (context, { user, body }) =>
      serializeUser(await updateProfile(context, user.id, body)),
  }),

  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: "Delete the caller's account; his posts, wins and survey answers stay, anonymized",
    access: userAccess,
    handler: (context, { user }) => deleteAccount(context, user.id),
  }),

  defineRoute({
    method: 'get',
    path: '/chapters',
    operationId: 'listChapters',
    summary: 'Chapter names in use, most used first',
    access: userAccess,
    response: createListSchema(z.string()),
    handler: async (context) => ({ items: await listChapters(context) }),
  }),
];
