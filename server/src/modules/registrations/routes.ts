import { registrations } from '../../db/schema/events.ts';
import { allowMembersOf, allowStaffOn, userAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { removeMember } from './removal.ts';
import {
  registrationChangesSchema,
  registrationInputSchema,
  registrationSchema,
} from './schemas.ts';
import { changeAttendanceMode, joinEvent } from './service.ts';

export const registrationRoutes = [
  defineRoute({
    method: 'post',
    path: '/registrations',
    operationId: 'joinEvent',
    summary: 'Join an event by its code; a hybrid event needs `attendanceMode`',
    access: userAccess,
    body: registrationInputSchema,
    status: 201,
    response: registrationSchema,
    handler: (context, { body, ...account }) => joinEvent(context, account, body),
  }),

  defineRoute({
    method: 'patch',
    path: '/registrations/{registrationId}',
    operationId: 'changeAttendanceMode',
    summary: "Change one's own attendance mode until checked in; staff may change anyone's",
    access: allowMembersOf(registrations, 'registrationId'),
    body: registrationChangesSchema,
    response: registrationSchema,
    handler: (context, { resource, body, ...actor }) =>
      changeAttendanceMode(context, actor, resource, body.attendanceMode),
  }),

  defineRoute({
    method: 'delete',
    path: '/registrations/{registrationId}',
    operationId: 'removeMember',
    summary: 'Remove a member from the event; he cannot rejoin',
    access: allowStaffOn(registrations, 'registrationId'),
    handler: (context, { resource }) => removeMember(context, resource),
  }),
];
