import { eventStaffAccess } from '../../http/access.ts';
import { createCsvResponse } from '../../http/csv.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { MEGABYTE } from '../../http/input.ts';
import { importQuerySchema, importReportSchema } from './schemas.ts';
import { importSchedule } from './service.ts';
import { getEventDateRange } from './timeRanges.ts';

function createTemplateRows(date: string): string[][] {
  return [
    ['ID', 'Title', 'Date', 'Start Time', 'End Time', 'Room', 'Track', 'Speakers', 'Description'],
    [
      '1',
      'Opening Session',
      date,
      '9:00 AM',
      '10:15 AM',
      'Ballroom',
      'Business',
      'First Speaker; Second Speaker',
      'Replace these two rows with your own.',
    ],
    ['2', 'Welcome Luncheon', date, '12:30 PM', '1:45 PM', 'Terrace', 'Social', '', ''],
  ];
}

export const scheduleImportRoutes = [
  defineRoute({
    method: 'post',
    path: '/events/{eventId}/schedule-imports',
    operationId: 'importSchedule',
    summary: 'Import or re-import sessions from a CSV or XLSX file',
    access: eventStaffAccess,
    query: importQuerySchema,
    maxFileBytes: 10 * MEGABYTE,
    response: importReportSchema,
    handler: (context, { event, file, query }) =>
      importSchedule(context, event, file.buffer, query),
  }),

  defineRoute({
    method: 'get',
    path: '/events/{eventId}/schedule-template',
    operationId: 'downloadScheduleTemplate',
    summary: 'A CSV file to fill in and import',
    access: eventStaffAccess,
    contentType: 'text/csv',
    handler: async (_context, { event }) =>
      createCsvResponse(
        'schedule-template.csv',
        createTemplateRows(getEventDateRange(event).firstDate),
      ),
  }),
];
