import { DAY_MS, MINUTE_MS } from '../../utils/time.ts';
import { RowError } from './schemas.ts';
import type { Cell } from './spreadsheet.ts';

/** Day zero of Excel's serial dates. A time-only cell is a time on this day. */
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
const MIN_EXCEL_DATE_SERIAL = 36_526;
const MAX_EXCEL_DATE_SERIAL = 73_050;

const TIME_PATTERN =
  /^(?<iso>t)?(?<hour>\d{1,2})(?:[:.h]?(?<minute>[0-5]\d)(?:[:.][0-5]\d(?:\.\d+)?)?)? ?(?:(?<period>[ap])\.?(?: ?m\.?)?)? ?(?<offset>z|utc|gmt|(?:utc|gmt)?[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/;
/** Where the time starts in a cell that may hold a date too. */
const TIME_START_PATTERN =
  /(?:(?<=\d)t|^t)\d\d:|\b\d{1,2}(?::\d\d|(?:\.\d\d)? ?[ap]\.?m\b)|\bnoon|\bmidnight/;
const RANGE_SEPARATOR_PATTERN = / ?(?:[-–—]|\bto\b) ?/;
const DURATION_PATTERN =
  /^(?:(?<hours>\d{1,2}(?:\.\d+)?) ?(?:h[a-z]*:?|:) ?)?(?:(?<minutes>\d{1,4}) ?(?:m[a-z]*)?)?$/;

export interface ClockTime {
  text: string;
  minuteOfDay: number;
  /** `bare` is an hour from 1 to 12 with nothing that says which half of the day it is in. */
  notation: '12_hour' | '24_hour' | 'bare';
  /** A UTC offset such as "-05:00" or "Z". */
  offset?: string;
}

export interface DateTimeText {
  dateText: string;
  timeText: string;
}

/** Returns NaN unless the cell is a date or time cell, or one that lost its format. */
function getCellTimeMs(cell: Cell | undefined): number {
  if (cell instanceof Date) return cell.getTime();
  const serial = Number(cell);
  const isDateSerial = serial >= MIN_EXCEL_DATE_SERIAL && serial <= MAX_EXCEL_DATE_SERIAL;
  const isTimeSerial = typeof cell === 'number' && serial > 0 && serial < 1;
  return isDateSerial || isTimeSerial ? EXCEL_EPOCH_MS + serial * DAY_MS : NaN;
}

/** Renders a typed date or time cell as ISO text, and normalizes a text cell. */
export function formatDateTimeCell(cell: Cell | undefined): string {
  const timeMs = getCellTimeMs(cell);
  if (Number.isNaN(timeMs))
    return String(cell ?? '')
      .replace(/\s+/g, ' ')
      .trim();
  // Excel stores times as binary fractions, so 9:00 can arrive as 8:59:59.999.
  const text = new Date(Math.round(timeMs / MINUTE_MS) * MINUTE_MS).toISOString().slice(0, 16);
  return text < '1905' ? text.slice(10) : text;
}

/** Splits a cell into its date and its time. A cell with only one of them is `defaultPart`. */
export function splitDateTime(text: string, defaultPart: 'date' | 'time'): DateTimeText {
  const index = text.toLowerCase().search(TIME_START_PATTERN);
  if (index < 0)
    return defaultPart === 'date'
      ? { dateText: text, timeText: '' }
      : { dateText: '', timeText: text };
  const dateText = text.slice(0, index).replace(/[ ,@]*(\bat )?$/, '');
  // "9 – 10 AM" has no date: what precedes the match is the start of a range.
  const isRangeStart = /^\d{1,2}(\.\d\d)? ?([-–—]|to)$/.test(dateText);
  return isRangeStart
    ? { dateText: '', timeText: text }
    : { dateText, timeText: text.slice(index) };
}

/** Reads "9:00 AM", "9am", "21:00", "21.00", "0900", "noon" or "T09:00:00-05:00". */
export function readTime(text: string): ClockTime | undefined {
  const lowerText = text
    .toLowerCase()
    .replace(/^(12(:00)? )?noon$/, '12pm')
    .replace(/^(12(:00)? )?midnight$/, '12am');
  const groups = TIME_PATTERN.exec(lowerText)?.groups;
  if (!groups) return undefined;
  const hour = Number(groups.hour);
  const minute = Number(groups.minute ?? 0);
  const offset = groups.offset && (groups.offset.replace(/z|utc|gmt/, '') || 'Z');

  if (groups.period) {
    if (hour < 1 || hour > 12) return undefined;
    const minuteOfDay = ((hour % 12) + (groups.period === 'p' ? 12 : 0)) * 60 + minute;
    return { text, minuteOfDay, notation: '12_hour', offset };
  }
  const minuteOfDay = hour * 60 + minute;
  if (minuteOfDay > 24 * 60) return undefined;
  const isUnambiguous = hour === 0 || hour > 12 || groups.iso || offset;
  return { text, minuteOfDay, notation: isUnambiguous ? '24_hour' : 'bare', offset };
}

/** Splits "9:00 – 10:30 AM". A start with no AM or PM is the last such time before the end. */
export function splitTimeRange(text: string): [string, string] | undefined {
  const [startText = '', endText = '', ...rest] = text.split(RANGE_SEPARATOR_PATTERN);
  const [start, end] = [readTime(startText), readTime(endText)];
  if (!start || !end || rest.length > 0) return undefined;
  if (start.notation !== 'bare' || end.notation !== '12_hour') return [startText, endText];
  const morningMinute = start.minuteOfDay % (12 * 60);
  const isMorning = (end.minuteOfDay - morningMinute + 24 * 60) % (24 * 60) <= 12 * 60;
  return [`${startText} ${isMorning ? 'AM' : 'PM'}`, endText];
}

/** Reads "50", "50 min", "1:30", "1.5 hours" or "01hr:30min" as minutes. */
export function parseDuration(text: string): number {
  const groups = DURATION_PATTERN.exec(text.toLowerCase().replace(/^t/, ''))?.groups;
  if (!groups) throw new RowError('invalid_duration', text);
  return Math.round(Number(groups.hours ?? 0) * 60) + Number(groups.minutes ?? 0);
}
