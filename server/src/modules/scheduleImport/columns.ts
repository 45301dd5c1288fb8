import { ApiError } from '../../http/errors.ts';
import { normalizeSearchText } from '../../utils/text.ts';
import type { Cell } from './spreadsheet.ts';

const MAX_TITLE_ROW_COUNT = 100;

/** Header names by field, best first: when a file has two of them, the later one is ignored. */
const COLUMN_NAMES = {
  externalId: ['session id', 'id', 'uid'],
  title: [
    'session title',
    'session name',
    'title',
    'session',
    'event name',
    'name',
    'subject',
    'event',
    'topic',
    'activity',
  ],
  startDate: ['start date', 'date start', 'session date', 'date', 'day'],
  start: [
    'start time',
    'time start',
    'event start',
    'start date time',
    'starts at',
    'start',
    'starts',
    'begins',
    'from',
    'time',
  ],
  endDate: ['end date', 'date end'],
  end: [
    'end time',
    'time end',
    'event end',
    'end date time',
    'ends at',
    'end',
    'ends',
    'finish',
    'until',
    'to',
  ],
  duration: ['duration', 'duration minutes', 'length', 'minutes'],
  room: ['room location', 'room', 'location', 'venue', 'where'],
  track: ['schedule track', 'track', 'tracks', 'event type', 'category', 'type'],
  description: [
    'session description',
    'description',
    'book description',
    'abstract',
    'details',
    'summary',
  ],
  speakers: ['speakers', 'speaker', 'speaker names', 'presenters', 'presenter', 'panelists'],
};

export type ColumnField = keyof typeof COLUMN_NAMES;

export interface Header {
  rowIndex: number;
  columnCount: number;
  indexByField: Partial<Record<ColumnField, number>>;
  ignoredColumns: string[];
}

/** "*Room/Location (Optional)" and "room_location" both become "roomlocation". */
function normalizeColumnName(cell: Cell): string {
  return normalizeSearchText(String(cell ?? '')).replace(/\((optional|required|s)\)|[^a-z\d]/g, '');
}

const COLUMN_KEYS = Object.entries(COLUMN_NAMES).map(
  ([field, names]) => [field as ColumnField, names.map(normalizeColumnName)] as const,
);

function matchColumns(keys: string[]): Header['indexByField'] {
  const indexByField: Header['indexByField'] = {};
  for (const [field, fieldKeys] of COLUMN_KEYS) {
    const key = fieldKeys.find((fieldKey) => keys.includes(fieldKey));
    if (key) indexByField[field] = keys.indexOf(key);
  }
  // An explicit end wins over a duration.
  if (indexByField.end !== undefined) delete indexByField.duration;
  return indexByField;
}

/** Finds the first row that names a title column and a start column. */
export function findHeader(rows: Cell[][]): Header | undefined {
  for (const [rowIndex, cells] of rows.slice(0, MAX_TITLE_ROW_COUNT).entries()) {
    const keys = cells.map(normalizeColumnName);
    const indexByField = matchColumns(keys);
    if (indexByField.title === undefined) continue;
    if (indexByField.start === undefined && indexByField.startDate === undefined) continue;

    const usedIndexes = Object.values(indexByField);
    const repeatedIndex = usedIndexes.find(
      (index) => keys.lastIndexOf(keys[index] ?? '') !== index,
    );
    if (repeatedIndex !== undefined) {
      const rowNumber = rowIndex + 1;
      const detail = `row ${rowNumber} has two columns named "${cells[repeatedIndex]}"`;
      throw new ApiError('schedule_duplicate_column', detail, { rowNumber });
    }
    const ignoredColumns = cells
      .filter((_cell, index) => !usedIndexes.includes(index))
      .map((cell) => String(cell ?? '').trim())
      .filter(Boolean);
    return { rowIndex, columnCount: cells.length, indexByField, ignoredColumns };
  }
  return undefined;
}
