import { MarkedLexer, type Token } from 'react-native-marked';
import type { ApiSchema } from '@/api/types';
import { joinMetadata } from './text';
import { DAY_MS, formatLongDate, getDayDifference, getDayKey } from './time';

const MAX_EXCERPT_SOURCE_LENGTH = 600;
const MAX_EVENT_DAY_COUNT = 366;

function getPlainText(tokens: Token[]): string {
  return tokens
    .map((token) =>
      'tokens' in token && token.tokens
        ? getPlainText(token.tokens)
        : 'text' in token
          ? token.text
          : ' ',
    )
    .join('');
}

/** The first paragraph of `markdown`, as plain text. */
export function getExcerpt(markdown: string): string {
  const paragraph = MarkedLexer(markdown.slice(0, MAX_EXCERPT_SOURCE_LENGTH)).find(
    ({ type }) => type === 'paragraph',
  );
  return paragraph ? getPlainText([paragraph]).replace(/\s+/g, ' ') : '';
}

/** "Friday, July 16" for the calendar date 2027-07-16, in any time zone. */
export function formatCalendarDay(day: string): string {
  return formatLongDate(day, 'UTC');
}

/** The event's calendar dates, with the travel day on either side. */
export function listEventDays({ startsAt, endsAt, timeZone }: ApiSchema<'Event'>): string[] {
  const firstDayMs = Date.parse(getDayKey(startsAt, timeZone)) - DAY_MS;
  const length = Math.min(MAX_EVENT_DAY_COUNT, getDayDifference(startsAt, endsAt, timeZone) + 3);
  return Array.from({ length }, (_, index) => getDayKey(firstDayMs + index * DAY_MS, 'UTC'));
}

/** "Food · 4 min walk" for a guide, and the day for attire. */
export function getPageMetadata({ day, category, distanceText }: ApiSchema<'ContentPage'>): string {
  return joinMetadata(day && formatCalendarDay(day), category, distanceText);
}
