import { registrations } from '../../db/schema/events.ts';
import { sessions } from '../../db/schema/schedule.ts';
import { allowStaffOn, eventStaffAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createBadgeSheets, createSingleBadge } from './badges.ts';
import { createChallengePosters, createCheckInSign, createSessionSigns } from './signs.ts';

const PDF_DOWNLOAD = { method: 'get', contentType: 'application/pdf' } as const;

export const printRoutes = [
  defineRoute({
    ...PDF_DOWNLOAD,
    path: '/events/{eventId}/printouts/badges',
    operationId: 'printBadges',
    summary: "Sheets of every in-person member's badge",
    access: eventStaffAccess,
    handler: (context, { event }) => createBadgeSheets(context, event),
  }),

  defineRoute({
    ...PDF_DOWNLOAD,
    path: '/registrations/{registrationId}/printouts/badge',
    operationId: 'printBadge',
    summary: "One in-person member's badge",
    access: allowStaffOn(registrations, 'registrationId'),
    handler: (context, { event, resource }) => createSingleBadge(context, event, resource.id),
  }),

  defineRoute({
    ...PDF_DOWNLOAD,
    path: '/events/{eventId}/printouts/check-in-sign',
    operationId: 'printCheckInSign',
    summary: "A sign with the event's check-in code",
    access: eventStaffAccess,
    handler: async (_context, { event }) => createCheckInSign(event),
  }),

  defineRoute({
    ...PDF_DOWNLOAD,
    path: '/events/{eventId}/printouts/session-signs',
    operationId: 'printSessionSigns',
    summary: 'A door sign for each session, by room',
    access: eventStaffAccess,
    handler: (context, { event }) => createSessionSigns(context, event),
  }),

  defineRoute({
    ...PDF_DOWNLOAD,
    path: '/sessions/{sessionId}/printouts/sign',
    operationId: 'printSessionSign',
    summary: "One session's door sign",
    access: allowStaffOn(sessions, 'sessionId'),
    handler: (context, { event, resource }) => createSessionSigns(context, event, resource.id),
  }),

  defineRoute({
    ...PDF_DOWNLOAD,
    path: '/events/{eventId}/printouts/challenge-posters',
    operationId: 'printChallengePosters',
    summary: 'A poster for each QR challenge',
    access: eventStaffAccess,
    handler: (context, { event }) => createChallengePosters(context, event),
  }),
];
