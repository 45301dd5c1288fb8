import { challenges } from '../../db/schema/challenges.ts';
import { events } from '../../db/schema/events.ts';
import { sessions } from '../../db/schema/schedule.ts';
import { allowStaffOn, eventStaffAccess, userAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { getChallengeCode, rotateChallengeCode, rotateCheckInCode } from './rotation.ts';
import { scanCodeSchema, scanInputSchema, scanResultSchema } from './schemas.ts';
import { processScan } from './service.ts';
import { undoSessionCheckIn } from './sessionCheckIn.ts';

const sessionStaffAccess = allowStaffOn(sessions, 'sessionId');
const challengeStaffAccess = allowStaffOn(challenges, 'challengeId');

export const scanRoutes = [
  defineRoute({
    method: 'post',
    path: '/scan',
    operationId: 'scanCode',
    summary: 'Submit a badge, challenge or check-in code, as a member of `eventId` or as staff',
    access: userAccess,
    body: scanInputSchema,
    response: scanResultSchema,
    handler: (context, { body, ...account }) => processScan(context, account, body),
  }),

  defineRoute({
    method: 'delete',
    path: '/sessions/{sessionId}/check-ins/{userId}',
    operationId: 'undoSessionCheckIn',
    summary: "Undo a member's check-in at the session's door",
    access: sessionStaffAccess,
    handler: (context, { params }) => undoSessionCheckIn(context, params.sessionId, params.userId),
  }),

  defineRoute({
    method: 'get',
    path: '/events/{eventId}/scan-code',
    operationId: 'getEventScanCode',
    summary: 'The code that attendees scan to check themselves in',
    access: eventStaffAccess,
    response: scanCodeSchema,
    handler: async (_context, { event }) => ({ code: event.checkInCode }),
  }),

  defineRoute({
    method: 'post',
    path: '/events/{eventId}/scan-code',
    operationId: 'reissueEventScanCode',
    summary: "Replace the event's check-in code",
    access: eventStaffAccess,
    response: scanCodeSchema,
    handler: (context, { event }) => rotateCheckInCode(context, events, event.id),
  }),

  defineRoute({
    method: 'get',
    path: '/sessions/{sessionId}/scan-code',
    operationId: 'getSessionScanCode',
    summary: "The code that attendees scan at the session's door",
    access: sessionStaffAccess,
    response: scanCodeSchema,
    handler: async (_context, { resource }) => ({ code: resource.checkInCode }),
  }),

  defineRoute({
    method: 'post',
    path: '/sessions/{sessionId}/scan-code',
    operationId: 'reissueSessionScanCode',
    summary: "Replace the session's check-in code",
    access: sessionStaffAccess,
    response: scanCodeSchema,
    handler: (context, { resource }) => rotateCheckInCode(context, sessions, resource.id),
  }),

  defineRoute({
    method: 'get',
    path: '/challenges/{challengeId}/scan-code',
    operationId: 'getChallengeScanCode',
    summary: 'The code that completes a QR challenge',
    access: challengeStaffAccess,
    response: scanCodeSchema,
    handler: async (_context, { resource }) => getChallengeCode(resource),
  }),

  defineRoute({
    method: 'post',
    path: '/challenges/{challengeId}/scan-code',
    operationId: 'reissueChallengeScanCode',
    summary: "Replace a QR challenge's code; completions stay",
    access: challengeStaffAccess,
    response: scanCodeSchema,
    handler: (context, { resource }) => rotateChallengeCode(context, resource),
  }),
];
