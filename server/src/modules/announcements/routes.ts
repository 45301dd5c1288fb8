import { z } from 'zod';
import { announcements } from '../../db/schema/announcements.ts';
import { allowStaffOn, eventMemberAccess, eventStaffAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createListSchema } from '../../http/fields.ts';
import { listRecipientIds } from './audience.ts';
import {
  announcementChangesSchema,
  announcementInputSchema,
  announcementSchema,
  audienceInputSchema,
} from './schemas.ts';
import {
  listAnnouncements,
  resolveAudience,
  retractAnnouncement,
  sendAnnouncement,
  updateAnnouncement,
} from './service.ts';

const announcementStaffAccess = allowStaffOn(announcements, 'announcementId');

export const announcementRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{eventId}/announcements',
    operationId: 'listAnnouncements',
    summary: 'The announcements addressed to the caller, newest first; staff see all',
    access: eventMemberAccess,
    response: createListSchema(announcementSchema),
    handler: async (context, actor) => ({ items: await listAnnouncements(context, actor) }),
  }),

  defineRoute({
    method: 'post',
    path: '/events/{eventId}/announcements',
    operationId: 'sendAnnouncement',
    summary: 'Send an announcement',
    access: eventStaffAccess,
    body: announcementInputSchema,
    status: 201,
    response: announcementSchema,
    handler: (context, { body, ...actor }) => sendAnnouncement(context, actor, body),
  }),

  defineRoute({
    method: 'get',
    path: '/events/{eventId}/announcement-audience',
    operationId: 'countRecipients',
    summary: 'The number of members that an audience has now',
    access: eventStaffAccess,
    query: audienceInputSchema,
    response: z.object({ recipientCount: z.int() }),
    async handler(context, { event, query }) {
      const audience = await resolveAudience(context, event.id, query);
      return { recipientCount: (await listRecipientIds(context, audience)).length };
    },
  }),

  defineRoute({
    method: 'patch',
    path: '/announcements/{announcementId}',
    operationId: 'updateAnnouncement',
    summary: 'Correct an announcement without alerting again',
    access: announcementStaffAccess,
    body: announcementChangesSchema,
    response: announcementSchema,
    handler: (context, { resource, body, ...actor }) =>
      updateAnnouncement(context, actor, resource, body),
  }),

  defineRoute({
    method: 'delete',
    path: '/announcements/{announcementId}',
    operationId: 'retractAnnouncement',
    summary: 'Retract an announcement from every feed',
    access: announcementStaffAccess,
    handler: (context, { resource }) => retractAnnouncement(context, resource),
  }),
];
