import { ApiError } from '../../http/errors.ts';
import { DAY_MS } from '../../utils/time.ts';
import { RowError } from './schemas.ts';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY_NAMES = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');

export type DateOrder = 'month_first' | 'day_first';

/** Calendar dates are yyyy-MM-dd strings, so that string order is date order. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function isDateInRange(
  date: string | undefined,
  { firstDate, lastDate }: DateRange,
): boolean {
  return date !== undefined && date >= firstDate && date <= lastDate;
}

function findNameIndex(names: string[], word: string): number {
  return word.length >= 3 ? names.findIndex((name) => name.startsWith(word)) : -1;
}

/** Without a year, the date takes the year in which it is within the event, or else its first. */
function createDate(range: DateRange, month = '', day = '', year?: string): string | undefined {
  const monthDay = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const isInLastYear = isDateInRange(range.lastDate.slice(0, 5) + monthDay, range);
  const eventYear = (isInLastYear ? range.lastDate : range.firstDate).slice(0, 4);
  const date = `${year?.length === 2 ? `20${year}` : (year ?? eventYear)}-${monthDay}`;
  const isValid = /^20\d\d-\d\d-\d\d$/.test(date) && !Number.isNaN(Date.parse(date));
  // Date.parse rolls 30 February over into March.
  return isValid && addDaysToDate(date, 0) === date ? date : undefined;
}

/** A weekday alone names a date only in an event that is at most a week long. */
function findWeekdayInRange(weekday: number, range: DateRange): string | undefined {
  const date = addDaysToDate(
    range.firstDate,
    (weekday - new Date(range.firstDate).getUTCDay() + 7) % 7,
  );
  return isDateInRange(date, range) && !isDateInRange(addDaysToDate(date, 7), range)
    ? date
    : undefined;
}

/** Reads "2027-07-15", "7/15/27", "15.07.2027", "Thu, July 15th", "15-Jul-27" or "Thursday". */
function readDate(text: string, order: DateOrder, range: DateRange): string | undefined {
  const tokens =
    text
      .toLowerCase()
      .replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '')
      .match(/\p{L}+|\d+/gu) ?? [];
  const weekday = tokens
    .map((token) => findNameIndex(WEEKDAY_NAMES, token))
    .find((index) => index >= 0);
  const parts = tokens.filter((token) => findNameIndex(WEEKDAY_NAMES, token) < 0);
  if (parts.length === 0 && weekday !== undefined) return findWeekdayInRange(weekday, range);
  if (parts.length > 3) return undefined;

  const [first = '', second, third] = parts;
  const monthNumber = parts.map((part) => findNameIndex(MONTH_NAMES, part) + 1).find(Boolean);
  if (monthNumber) {
    const numbers = parts.filter((part) => findNameIndex(MONTH_NAMES, part) < 0);
    const [day, year] = numbers[0]?.length === 4 ? numbers.reverse() : numbers;
    return createDate(range, String(monthNumber), day, year);
  }
  if (/^\d{8}$/.test(text))
    return createDate(range, text.slice(4, 6), text.slice(6), text.slice(0, 4));
  if (first.length === 4) return createDate(range, second, third, first);
  return order === 'month_first'
    ? createDate(range, first, second, third)
    : createDate(range, second, first, third);
}

/** Picks the order under which more dates fall in the event or, failing that, more are valid. */
export function chooseDateOrder(texts: string[], range: DateRange): DateOrder {
  const readings = [...new Set(texts)]
    .map((text) => ({
      text,
      monthFirst: readDate(text, 'month_first', range),
      dayFirst: readDate(text, 'day_first', range),
    }))
    .filter(({ monthFirst, dayFirst }) => monthFirst !== dayFirst);
  const compareCounts = (isMatch: (date: string | undefined) => boolean) =>
    readings.filter(({ monthFirst }) => isMatch(monthFirst)).length -
    readings.filter(({ dayFirst }) => isMatch(dayFirst)).length;

  const monthFirstLead =
    compareCounts((date) => isDateInRange(date, range)) || compareCounts(Boolean);
  if (monthFirstLead === 0 && readings.length > 0) {
    throw new ApiError(
      'schedule_ambiguous_dates',
      `date "${readings[0]?.text}" can be month/day or day/month, and the event's dates do not decide`,
    );
  }
  return monthFirstLead < 0 ? 'day_first' : 'month_first';
}

export function parseDate(text: string, order: DateOrder, range: DateRange): string {
  const date = readDate(text, order, range);
  if (date === undefined) throw new RowError('invalid_date', text);
  const otherOrder = order === 'month_first' ? 'day_first' : 'month_first';
  // This row seems to be written the other way round from the rest of the file.
  if (!isDateInRange(date, range) && isDateInRange(readDate(text, otherOrder, range), range)) {
    throw new RowError('ambiguous_date', text);
  }
  return date;
}
