import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { memoize } from 'es-toolkit';
import type { Event } from '../../db/schema/events.ts';
import { ApiError } from '../../http/errors.ts';
import { HOUR_MS, MINUTE_MS } from '../../utils/time.ts';
import type { ColumnField } from './columns.ts';
import { addDaysToDate, chooseDateOrder, type DateRange, parseDate } from './dates.ts';
import { RowError } from './schemas.ts';
import type { Cell } from './spreadsheet.ts';
import {
  type ClockTime,
  type DateTimeText,
  formatDateTimeCell,
  parseDuration,
  readTime,
  splitDateTime,
  splitTimeRange,
} from './times.ts';

const MAX_OVERNIGHT_DURATION_MS = 12 * HOUR_MS;

export type RowCells = Partial<Record<ColumnField, Cell>>;

export interface TimeRangeText {
  start: DateTimeText;
  end: DateTimeText;
  durationText: string;
}

export function getEventDateRange({ startsAt, endsAt, timeZone }: Event): DateRange {
  return {
    firstDate: formatInTimeZone(startsAt, timeZone, 'yyyy-MM-dd'),
    lastDate: formatInTimeZone(endsAt, timeZone, 'yyyy-MM-dd'),
  };
}

function combineCells(dateCell: Cell | undefined, timeCell: Cell | undefined): DateTimeText {
  const fromDate = splitDateTime(formatDateTimeCell(dateCell), 'date');
  const fromTime = splitDateTime(formatDateTimeCell(timeCell), 'time');
  // A date cell's midnight is no start time: it is how a spreadsheet stores a date without one.
  const hasOwnTime = timeCell === undefined && !/^T?00:00(:00)?$/.test(fromDate.timeText);
  return {
    dateText: fromDate.dateText || fromTime.dateText,
    timeText: hasOwnTime ? fromDate.timeText : fromTime.timeText,
  };
}

/** Gathers a row's start and end, from whichever columns the file spreads them over. */
export function extractTimeRangeText(cells: RowCells): TimeRangeText {
  const start = combineCells(cells.startDate, cells.start);
  const end = combineCells(cells.endDate, cells.end);
  const hasEndColumn = cells.end !== undefined || cells.duration !== undefined;
  const range = hasEndColumn || end.timeText ? undefined : splitTimeRange(start.timeText);
  if (range) [start.timeText, end.timeText] = range;
  return { start, end, durationText: formatDateTimeCell(cells.duration) };
}

/** True when an hour such as "9:00" is on a 24-hour clock, judging by the file's other times. */
function detect24HourClock(timeTexts: string[]): boolean {
  const times = timeTexts.flatMap((text) => readTime(text) ?? []);
  const countTimes = (notation: ClockTime['notation']) =>
    times.filter((time) => time.notation === notation).length;
  if (times.length > 0 && countTimes('bare') === times.length) {
    throw new ApiError(
      'schedule_ambiguous_times',
      `time "${times[0]?.text}" can be AM or PM: the file has neither AM/PM nor an hour above 12`,
    );
  }
  return countTimes('24_hour') > countTimes('12_hour');
}

/** Decides the date order and the clock from all rows, and returns a parser for one row. */
export function createTimeRangeParser(allRows: TimeRangeText[], event: Event) {
  const dateRange = getEventDateRange(event);
  const allTexts = allRows.flatMap(({ start, end }) => [start, end]);
  const dateOrder = chooseDateOrder(
    allTexts.map(({ dateText }) => dateText),
    dateRange,
  );
  const is24HourClock = detect24HourClock(allTexts.map(({ timeText }) => timeText));

  const parseDateText = memoize((text: string) => parseDate(text, dateOrder, dateRange));
  const convertWallClock = memoize((wallClock: string): Date => {
    const instant = fromZonedTime(wallClock, event.timeZone);
    // The hour that a DST change skips would otherwise be shifted without notice.
    if (formatInTimeZone(instant, event.timeZone, "yyyy-MM-dd'T'HH:mm") !== wallClock) {
      throw new RowError('nonexistent_time', wallClock.replace('T', ' '));
    }
    return instant;
  });

  function parseInstant(date: string, timeText: string): Date {
    const time = readTime(timeText);
    if (!time) throw new RowError('invalid_time', timeText);
    if (time.notation === 'bare' && !is24HourClock) throw new RowError('ambiguous_time', timeText);
    const wallClock = new Date(Date.parse(date) + time.minuteOfDay * MINUTE_MS)
      .toISOString()
      .slice(0, 16);
    return time.offset ? fromZonedTime(wallClock, time.offset) : convertWallClock(wallClock);
  }

  function parseEnd({ end, durationText }: TimeRangeText, startDate: string, startsAt: Date): Date {
    if (durationText) return new Date(startsAt.getTime() + parseDuration(durationText) * MINUTE_MS);
    if (!end.timeText) throw new RowError('missing_end');
    if (end.dateText) return parseInstant(parseDateText(end.dateText), end.timeText);

    const sameDayEnd = parseInstant(startDate, end.timeText);
    if (sameDayEnd >= startsAt) return sameDayEnd;
    const nextDayEnd = parseInstant(addDaysToDate(startDate, 1), end.timeText);
    return nextDayEnd.getTime() - startsAt.getTime() <= MAX_OVERNIGHT_DURATION_MS
      ? nextDayEnd
      : sameDayEnd;
  }

  return (row: TimeRangeText) => {
    if (!row.start.timeText) throw new RowError('missing_start');
    if (!row.start.dateText) throw new RowError('missing_date');
    const startDate = parseDateText(row.start.dateText);
    const startsAt = parseInstant(startDate, row.start.timeText);
    const endsAt = parseEnd(row, startDate, startsAt);
    if (endsAt < startsAt) throw new RowError('end_before_start');
    if (endsAt.getTime() === startsAt.getTime()) throw new RowError('zero_length');
    return { startDate, startsAt, endsAt };
  };
}
