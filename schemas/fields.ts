import { fromZonedTime } from 'date-fns-tz';
import { z } from 'zod';
import { countCodePoints, formatNumber } from '@/utils/text';

/** Trimmed text of at most `maxLength` code points. With `emptyMessage`, it is required. */
export function createTextRule(maxLength: number, emptyMessage?: string) {
  return z
    .string()
    .trim()
    .refine((text) => !emptyMessage || text !== '', emptyMessage)
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Use at most ${formatNumber(maxLength)} characters.`,
    );
}

/** A whole number typed in a text field. */
export function createIntegerRule(min: number, max: number) {
  const message = `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}.`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine((value) => value >= min && value <= max, message);
}

/** An https address, or nothing when there is no `emptyMessage`. */
export function createHttpsUrlRule(maxLength: number, emptyMessage?: string) {
  return createTextRule(maxLength, emptyMessage).refine(
    (url) => url === '' || /^https:\/\/[^\s/]+\.\S+$/i.test(url),
    'Enter a full link that starts with https://',
  );
}

interface LocalTimeRange {
  /** yyyy-MM-ddTHH:mm, so that string order is time order. */
  startsAt: string;
  endsAt: string;
}

export const END_AFTER_START_CHECK = z.refine<LocalTimeRange>(
  ({ startsAt, endsAt }) => endsAt > startsAt,
  {
    path: ['endsAt'],
    message: 'The end must be after the start.',
  },
);

/** Converts a form's wall-clock times in `timeZone` to ISO instants. */
export function convertToInstants({ startsAt, endsAt }: LocalTimeRange, timeZone: string) {
  return {
    startsAt: fromZonedTime(startsAt, timeZone).toISOString(),
    endsAt: fromZonedTime(endsAt, timeZone).toISOString(),
  };
}
