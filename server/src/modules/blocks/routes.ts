import { userAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createListSchema } from '../../http/fields.ts';
import { memberSummarySchema } from '../users/schemas.ts';
import { blockMember, listBlockedMembers, unblockMember } from './service.ts';

export const blockRoutes = [
  defineRoute({
    method: 'get',
    path: '/blocks',
    operationId: 'listBlockedMembers',
    summary: 'The members whom the caller has blocked',
    access: userAccess,
    response: createListSchema(memberSummarySchema),
    handler: async (context, { user }) => ({ items: await listBlockedMembers(context, user.id) }),
  }),

  defineRoute({
    method: 'put',
    path: '/blocks/{userId}',
    operationId: 'blockMember',
    summary: "Hide a member's posts and requests from the caller; idempotent",
    access: userAccess,
    handler: (context, account) => blockMember(context, account, account.params.userId),
  }),

  defineRoute({
    method: 'delete',
    path: '/blocks/{userId}',
    operationId: 'unblockMember',
    summary: 'Unblock a member; idempotent',
    access: userAccess,
    handler: (context, { user, params }) => unblockMember(context, user.id, params.userId),
  }),
];
