import { surveys } from '../../db/schema/surveys.ts';
import { allowStaffOn, eventStaffAccess } from '../../http/access.ts';
import { createCsvResponse } from '../../http/csv.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import {
  createAttendanceRows,
  createPointsRows,
  createRegistrationRows,
  createSurveyAnswerRows,
} from './service.ts';

const CSV_DOWNLOAD = { method: 'get', contentType: 'text/csv' } as const;

export const exportRoutes = [
  defineRoute({
    ...CSV_DOWNLOAD,
    path: '/events/{eventId}/exports/registrations',
    operationId: 'exportRegistrations',
    summary: 'Registrations, with check-in times',
    access: eventStaffAccess,
    handler: async (context, { event }) =>
      createCsvResponse('registrations.csv', await createRegistrationRows(context, event)),
  }),

  defineRoute({
    ...CSV_DOWNLOAD,
    path: '/events/{eventId}/exports/attendance',
    operationId: 'exportAttendance',
    summary: 'Session attendance, at the door and online',
    access: eventStaffAccess,
    handler: async (context, { event }) =>
      createCsvResponse('attendance.csv', await createAttendanceRows(context, event)),
  }),

  defineRoute({
    ...CSV_DOWNLOAD,
    path: '/events/{eventId}/exports/points',
    operationId: 'exportPoints',
    summary: "Each member's points",
    access: eventStaffAccess,
    handler: async (context, { event }) =>
      createCsvResponse('points.csv', await createPointsRows(context, event)),
  }),

  defineRoute({
    ...CSV_DOWNLOAD,
    path: '/surveys/{surveyId}/exports/answers',
    operationId: 'exportSurveyAnswers',
    summary: "A survey's answers, without names",
    access: allowStaffOn(surveys, 'surveyId'),
    handler: async (context, { resource }) =>
      createCsvResponse('survey-answers.csv', await createSurveyAnswerRows(context, resource)),
  }),
];
