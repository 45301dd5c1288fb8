import { mapValues, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Event } from '../../db/schema/events.ts';
import { ApiError } from '../../http/errors.ts';
import { createNullableTextSchema } from '../../http/fields.ts';
import { normalizeSearchText } from '../../utils/text.ts';
import {
  MAX_SPEAKERS_PER_SESSION,
  sessionFieldsSchema,
  speakerFieldsSchema,
} from '../schedule/schemas.ts';
import { getMultilineText, getSingleLineText, splitSpeakerNames } from './cellText.ts';
import { findHeader, type Header } from './columns.ts';
import { isDateInRange } from './dates.ts';
import { MAX_IMPORT_ROW_COUNT, type RefusedRow, RowError, type RowLocation } from './schemas.ts';
import { type Cell, createRowLimitError, type Sheet } from './spreadsheet.ts';
import {
  createTimeRangeParser,
  extractTimeRangeText,
  getEventDateRange,
  type RowCells,
} from './timeRanges.ts';

const MAX_REPORTED_TEXT_LENGTH = 120;

/** A field is undefined when the file has no such column; re-importing then leaves it as it is. */
const textFieldsSchema = sessionFieldsSchema
  .pick({ title: true, description: true, room: true, track: true })
  .extend({
    externalId: createNullableTextSchema(200).optional(),
    speakers: z.array(speakerFieldsSchema.shape.name).max(MAX_SPEAKERS_PER_SESSION).optional(),
  });

export type SessionRow = RowLocation &
  z.output<typeof textFieldsSchema> & {
    startsAt: Date;
    endsAt: Date;
    isOutsideEventDates: boolean;
  };

const hasValue = (cell: Cell) => String(cell ?? '').trim() !== '';

function listDataRows({ name: sheetName, rows }: Sheet, header: Header) {
  return rows.flatMap((cells, rowIndex) => {
    if (rowIndex <= header.rowIndex || !cells.some(hasValue)) return [];
    return {
      location: { sheetName, rowNumber: rowIndex + 1 },
      cells: mapValues(header.indexByField, (index = -1) => cells[index] ?? null) as RowCells,
      hasExtraCells: cells.slice(header.columnCount).some(hasValue),
    };
  });
}

function parseTextFields(cells: RowCells) {
  const readCell = <Value>(cell: Cell | undefined, read: (cell: Cell) => Value) =>
    cell === undefined ? undefined : read(cell);
  const title = readCell(cells.title, getSingleLineText);
  if (!title) throw new RowError('missing_title');
  const result = textFieldsSchema.safeParse({
    title,
    externalId: readCell(cells.externalId, getSingleLineText),
    room: readCell(cells.room, getSingleLineText),
    track: readCell(cells.track, getSingleLineText),
    description: readCell(cells.description, getMultilineText),
    speakers: readCell(cells.speakers, splitSpeakerNames),
  });
  if (!result.success) throw new RowError('invalid_text', String(result.error.issues[0]?.path[0]));
  return result.data;
}

/** Identifies a session that has no id: its title, start and room. */
export function getNaturalKey({
  title,
  startsAt,
  room,
}: Pick<SessionRow, 'title' | 'startsAt' | 'room'>) {
  return normalizeSearchText([title, startsAt.getTime(), room].join('|'));
}

/** Returns a check that refuses a row whose id, or else natural key, an earlier row had. */
function createDuplicateCheck() {
  const rowsByKey = new Map<string, SessionRow>();
  return (row: SessionRow) => {
    const key = row.externalId ? `id:${row.externalId}` : getNaturalKey(row);
    const earlierRow = rowsByKey.get(key);
    if (earlierRow) {
      const isSameSession = getNaturalKey(earlierRow) === getNaturalKey(row);
      throw new RowError(
        isSameSession ? 'duplicate_row' : 'duplicate_id',
        `${earlierRow.rowNumber}`,
      );
    }
    rowsByKey.set(key, row);
  };
}

/** Turns each non-empty row below a header into either a session or a refusal. */
export function parseSchedule(sheets: Sheet[], event: Event) {
  const tables = sheets.map((sheet) => ({ sheet, header: findHeader(sheet.rows) }));
  if (!tables.some(({ header }) => header)) {
    throw new ApiError('schedule_header_not_found', 'No row names both a title and a start column');
  }
  const dataRows = tables.flatMap(({ sheet, header }) =>
    header ? listDataRows(sheet, header) : [],
  );
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();

  const timedRows = dataRows.map((row) => ({ ...row, times: extractTimeRangeText(row.cells) }));
  const parseTimeRange = createTimeRangeParser(
    timedRows.map(({ times }) => times),
    event,
  );
  const eventDates = getEventDateRange(event);
  const assertNotDuplicate = createDuplicateCheck();
  const sessionRows: SessionRow[] = [];
  const rowErrors: RefusedRow[] = [];
  const refusedKeys = new Set<string>();

  for (const { location, cells, hasExtraCells, times } of timedRows) {
    try {
      // An unquoted delimiter has shifted the cells, so none of them can be trusted.
      if (hasExtraCells) throw new RowError('extra_cells');
      const fields = parseTextFields(cells);
      const { startDate, ...timeRange } = parseTimeRange(times);
      const row = {
        ...location,
        ...fields,
        ...timeRange,
        isOutsideEventDates: !isDateInRange(startDate, eventDates),
      };
      assertNotDuplicate(row);
      sessionRows.push(row);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      const title = getSingleLineText(cells.title ?? null);
      refusedKeys.add(normalizeSearchText(title)).add(getSingleLineText(cells.externalId ?? null));
      const value = error.value?.slice(0, MAX_REPORTED_TEXT_LENGTH);
      rowErrors.push({
        ...location,
        code: error.code,
        value,
        title: title.slice(0, MAX_REPORTED_TEXT_LENGTH),
      });
    }
  }

  return {
    sessionRows,
    rowErrors,
    /** The normalized titles and the ids of the refused rows. */
    refusedKeys,
    ignoredColumns: uniq(tables.flatMap(({ header }) => header?.ignoredColumns ?? [])),
    ignoredSheets: tables.flatMap(({ sheet, header }) => (header ? [] : (sheet.name ?? []))),
  };
}

export type ParsedSchedule = ReturnType<typeof parseSchedule>;
