import { z } from 'zod';

export const MAX_IMPORT_ROW_COUNT = 5000;

const rowErrorCodeSchema = z
  .enum([
    'missing_title',
    'missing_date',
    'missing_start',
    'missing_end',
    'invalid_date',
    'invalid_time',
    'invalid_duration',
    'ambiguous_date',
    'ambiguous_time',
    'nonexistent_time',
    'zero_length',
    'end_before_start',
    'invalid_text',
    'extra_cells',
    'duplicate_row',
    'duplicate_id',
  ])
  .meta({ id: 'ImportRowErrorCode' });

export type RowErrorCode = z.infer<typeof rowErrorCodeSchema>;

/** Refuses one row; the other rows are still imported. */
export class RowError extends Error {
  constructor(
    readonly code: RowErrorCode,
    readonly value?: string,
  ) {
    super(code);
  }
}

const rowLocationSchema = z.object({
  rowNumber: z.int().describe('As a spreadsheet shows it: the first row of the sheet is 1.'),
  sheetName: z.string().optional().describe('Set when the workbook has several sheets.'),
});

export type RowLocation = z.infer<typeof rowLocationSchema>;

const rowErrorSchema = rowLocationSchema.extend({
  code: rowErrorCodeSchema,
  title: z.string(),
  value: z.string().optional().describe('The cell, column or earlier row number at fault.'),
});

export type RefusedRow = z.infer<typeof rowErrorSchema>;

const sessionSummarySchema = z.object({
  title: z.string(),
  startsAt: z.date(),
  endsAt: z.date(),
  room: z.string().nullish(),
});

export const importReportSchema = z
  .object({
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    cancelledCount: z.int(),
    createdSpeakerCount: z.int(),
    rowErrors: z.array(rowErrorSchema),
    ignoredColumns: z.array(z.string()),
    ignoredSheets: z.array(z.string()),
    changes: z.array(
      sessionSummarySchema.extend({
        ...rowLocationSchema.shape,
        action: z.enum(['create', 'update']),
        changedFields: z.array(
          z.enum(['title', 'time', 'room', 'track', 'description', 'speakers', 'id']),
        ),
        isOutsideEventDates: z.boolean(),
      }),
    ),
    missingSessions: z.array(sessionSummarySchema.extend({ id: z.uuid() })),
  })
  .meta({ id: 'ImportReport' });

export type ImportReport = z.infer<typeof importReportSchema>;

export const importQuerySchema = z.object({
  dryRun: z.stringbool().default(false).describe('Report without writing.'),
  cancelMissing: z.stringbool().default(false).describe('Cancel the sessions that the file lacks.'),
});
