import type { ApiSchema } from '@/api/types';
import { formatCount } from './text';

type ImportReport = ApiSchema<'ImportReport'>;
type RowError = ImportReport['rowErrors'][number];

const ROW_ERROR_TEXTS: Record<ApiSchema<'ImportRowErrorCode'>, (value?: string) => string> = {
  missing_title: () => 'It has no title.',
  missing_date: () => 'It has no date.',
  missing_start: () => 'It has no start time.',
  missing_end: () => 'It has no end time.',
  invalid_date: (value) => `“${value}” isn't a date.`,
  invalid_time: (value) => `“${value}” isn't a time.`,
  invalid_duration: (value) => `“${value}” isn't a length of time.`,
  ambiguous_date: (value) => `“${value}” seems to have its day and month swapped.`,
  ambiguous_time: (value) => `“${value}” needs AM or PM.`,
  nonexistent_time: (value) => `The clocks skip ${value} when they go forward.`,
  zero_length: () => 'It ends at the time it starts.',
  end_before_start: () => 'It ends before it starts.',
  invalid_text: (value) =>
    `The ${value === 'externalId' ? 'ID' : value} cell is too long or has a hidden character.`,
  extra_cells: () => 'It has more cells than there are columns.',
  duplicate_row: (value) => `It repeats row ${value}, which is imported.`,
  duplicate_id: (value) => `It has the same ID as row ${value}.`,
};

export function describeRowError({ code, value }: RowError): string {
  return ROW_ERROR_TEXTS[code](value);
}

/** "Row 12" or "Friday, row 12" */
export function formatRowLocation({
  sheetName,
  rowNumber,
}: Pick<RowError, 'sheetName' | 'rowNumber'>): string {
  return sheetName ? `${sheetName}, row ${rowNumber}` : `Row ${rowNumber}`;
}

/** "339 sessions added, 2 updated" */
export function describeImportResult({
  createdCount,
  updatedCount,
  cancelledCount,
}: ImportReport): string {
  return [
    `${formatCount(createdCount, 'session')} added`,
    updatedCount > 0 && `${updatedCount} updated`,
    cancelledCount > 0 && `${cancelledCount} cancelled`,
  ]
    .filter(Boolean)
    .join(', ');
}
