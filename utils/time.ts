export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 string or epoch milliseconds. */
type Instant = string | number;

export interface TimeRange {
  startsAt: string;
  endsAt: string;
}

const MAX_CACHED_TEXT_COUNT = 10_000;

/**
 * Formats with Intl, because date-fns-tz is an hour off when the result falls in the device's own
 * DST gap. Formatters and results are cached: on Hermes each call crosses into native code.
 */
function createFormatter(options: Intl.DateTimeFormatOptions) {
  const formatters = new Map<string, Intl.DateTimeFormat>();
  const texts = new Map<string, string>();
  return (instant: Instant, timeZone: string): string => {
    const key = `${instant} ${timeZone}`;
    let text = texts.get(key);
    if (text === undefined) {
      const formatter =
        formatters.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { ...options, timeZone });
      formatters.set(timeZone, formatter);
      // ICU puts a narrow no-break space before AM and PM, which Urbanist does not have.
      text = formatter.format(new Date(instant)).replace(/\s/g, ' ');
      if (texts.size >= MAX_CACHED_TEXT_COUNT) texts.clear();
      texts.set(key, text);
    }
    return text;
  };
}

/** "9:00 AM" */
export const formatTime = createFormatter({ hour: 'numeric', minute: '2-digit' });
/** "Fri, Jul 16" */
export const formatDate = createFormatter({ weekday: 'short', month: 'short', day: 'numeric' });
/** "Friday, July 16" */
export const formatLongDate = createFormatter({ weekday: 'long', month: 'long', day: 'numeric' });
/** "Jul 16" */
export const formatMonthDay = createFormatter({ month: 'short', day: 'numeric' });
/** "Fri" */
export const formatWeekday = createFormatter({ weekday: 'short' });

const formatNumericDate = createFormatter({ year: 'numeric', month: '2-digit', day: '2-digit' });
const format24HourTime = createFormatter({ hour: '2-digit', minute: '2-digit', hour12: false });
const formatTimeWithZone = createFormatter({
  hour: 'numeric',
  hour12: true,
  timeZoneName: 'short',
});

/** The calendar date in `timeZone`, as yyyy-MM-dd. */
export function getDayKey(instant: Instant, timeZone: string): string {
  const [month, day, year] = formatNumericDate(instant, timeZone).split('/');
  return `${year}-${month}-${day}`;
}

/** The wall-clock time in `timeZone`, as yyyy-MM-ddTHH:mm. */
export function getLocalDateTime(instant: Instant, timeZone: string): string {
  // With hour12 off, en-US writes the first hour of the day as 24.
  const time = format24HourTime(instant, timeZone).replace(/^24/, '00');
  return `${getDayKey(instant, timeZone)}T${time}`;
}

/** Calendar days from `from` to `to` in `timeZone`. */
export function getDayDifference(from: Instant, to: Instant, timeZone: string): number {
  return (Date.parse(getDayKey(to, timeZone)) - Date.parse(getDayKey(from, timeZone))) / DAY_MS;
}

/** "11:30 AM – 12:15 PM", "10:30 – 11:15 AM" or "11:00 PM – Sat 12:50 AM" */
export function formatTimeRange({ startsAt, endsAt }: TimeRange, timeZone: string): string {
  const start = formatTime(startsAt, timeZone);
  const end = formatEndTime({ startsAt, endsAt }, timeZone);
  const isSameDay = getDayDifference(startsAt, endsAt, timeZone) === 0;
  const isSamePeriod = isSameDay && start.slice(-2) === end.slice(-2);
  return `${isSamePeriod ? start.slice(0, -3) : start} – ${end}`;
}

/** The end time, with its weekday when it is not on the day of the start. */
export function formatEndTime({ startsAt, endsAt }: TimeRange, timeZone: string): string {
  const time = formatTime(endsAt, timeZone);
  const isSameDay = getDayDifference(startsAt, endsAt, timeZone) === 0;
  return isSameDay ? time : `${formatWeekday(endsAt, timeZone)} ${time}`;
}

/** "Jul 15", "Jul 15 – 18" or "Jul 30 – Aug 2" */
export function formatDateRange({ startsAt, endsAt }: TimeRange, timeZone: string): string {
  const start = formatMonthDay(startsAt, timeZone);
  const end = formatMonthDay(endsAt, timeZone);
  if (start === end) return start;
  const [endMonth = '', endDay] = end.split(' ');
  return `${start} – ${start.startsWith(endMonth) ? endDay : end}`;
}

/** "10:30 AM event time (CDT)", or undefined when both zones have the same offset at `startsAt`. */
export function formatEventTimeLine(
  { startsAt, endsAt }: { startsAt: string; endsAt?: string },
  eventTimeZone: string,
  deviceTimeZone: string,
): string | undefined {
  if (getLocalDateTime(startsAt, eventTimeZone) === getLocalDateTime(startsAt, deviceTimeZone)) {
    return undefined;
  }
  const isSameDay = getDayKey(startsAt, eventTimeZone) === getDayKey(startsAt, deviceTimeZone);
  const weekday = isSameDay ? '' : `${formatWeekday(startsAt, eventTimeZone)} `;
  const time = endsAt
    ? formatTimeRange({ startsAt, endsAt }, eventTimeZone)
    : formatTime(startsAt, eventTimeZone);
  const zoneName = formatTimeWithZone(startsAt, eventTimeZone).split(' ').pop();
  return `${weekday}${time} event time (${zoneName})`;
}

/** "45 min", "1 hr" or "1 hr 30 min" */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** "Today", "Tomorrow", "Yesterday" or "Fri, Jul 16" */
export function formatRelativeDay(instant: Instant, nowMs: number, timeZone: string): string {
  const dayDifference = getDayDifference(nowMs, instant, timeZone);
  return ['Yesterday', 'Today', 'Tomorrow'][dayDifference + 1] ?? formatDate(instant, timeZone);
}

/** "Today, 10:12 AM" */
export function formatDayAndTime(instant: Instant, nowMs: number, timeZone: string): string {
  return `${formatRelativeDay(instant, nowMs, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** "Just now", "12 min ago", "3 hr ago", and after six hours "Yesterday, 4:40 PM" */
export function formatTimeAgo(instant: Instant, nowMs: number, timeZone: string): string {
  const elapsedMs = nowMs - new Date(instant).getTime();
  if (elapsedMs < MINUTE_MS) return 'Just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < 6 * HOUR_MS) return `${Math.floor(elapsedMs / HOUR_MS)} hr ago`;
  return formatDayAndTime(instant, nowMs, timeZone);
}

export function getTimeStatus({ startsAt, endsAt }: TimeRange, nowMs: number) {
  if (nowMs < Date.parse(startsAt)) return 'upcoming';
  return nowMs < Date.parse(endsAt) ? 'live' : 'ended';
}
