import { registrations } from '../../db/schema/events.ts';
import { allowStaffOn, eventStaffAccess, staffAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createListSchema, createPageSchema } from '../../http/fields.ts';
import { generateScanCode } from '../../utils/codes.ts';
import { memberSummarySchema } from '../users/schemas.ts';
import { updateRegistration } from './checkIn.ts';
import { changeRole, getEventMember, listEventMembers, listStaff } from './members.ts';
import {
  eventMemberSchema,
  memberQuerySchema,
  registrationSchema,
  roleChangesSchema,
} from './schemas.ts';

const registrationStaffAccess = allowStaffOn(registrations, 'registrationId');

export const memberRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{eventId}/members',
    operationId: 'listEventMembers',
    summary: 'Members with their registrations, in name order',
    access: eventStaffAccess,
    query: memberQuerySchema,
    response: createPageSchema(eventMemberSchema),
    handler: (context, { event, query }) => listEventMembers(context, event.id, query),
  }),

  defineRoute({
    method: 'get',
    path: '/registrations/{registrationId}',
    operationId: 'getEventMember',
    summary: 'One member with his registration',
    access: registrationStaffAccess,
    response: eventMemberSchema,
    handler: (context, { resource }) => getEventMember(context, resource.id),
  }),

  defineRoute({
    method: 'delete',
    path: '/registrations/{registrationId}/check-in',
    operationId: 'undoCheckIn',
    summary: "Undo a member's event check-in",
    access: registrationStaffAccess,
    response: registrationSchema,
    handler: (context, { resource }) =>
      updateRegistration(context, resource.id, { checkedInAt: null }),
  }),

  defineRoute({
    method: 'post',
    path: '/registrations/{registrationId}/code-rotations',
    operationId: 'reissueBadge',
    summary: "Replace a member's badge code; the old badge stops working",
    access: registrationStaffAccess,
    response: registrationSchema,
    handler: (context, { resource }) =>
      updateRegistration(context, resource.id, { badgeCode: generateScanCode() }),
  }),

  defineRoute({
    method: 'get',
    path: '/staff',
    operationId: 'listStaff',
    summary: 'Every staff account, whichever events it has joined',
    access: staffAccess,
    response: createListSchema(memberSummarySchema),
    handler: async (context) => ({ items: await listStaff(context) }),
  }),

  defineRoute({
    method: 'put',
    path: '/users/{userId}/role',
    operationId: 'changeRole',
    summary: "Grant or revoke another user's staff role, which covers every event",
    access: staffAccess,
    body: roleChangesSchema,
    handler: (context, { user, params, body }) =>
      changeRole(context, user.id, params.userId, body.role),
  }),
];
