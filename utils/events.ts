import type { ApiSchema } from '@/api/types';
import { compareStrings } from './collections';
import { joinMetadata } from './text';
import { formatDateRange, getTimeStatus } from './time';

type Event = ApiSchema<'Event'>;

/** "Jul 15 – 18 · Chicago" */
export function formatEventSummary(event: Event): string {
  const location = event.location || (event.mode === 'virtual' && 'Online');
  return joinMetadata(formatDateRange(event, event.timeZone), location);
}

/** Current and upcoming events, soonest first, then past events, latest first. */
export function sortEvents(events: Event[], nowMs: number): Event[] {
  const sortedEvents = [...events].sort((left, right) =>
    compareStrings(left.startsAt, right.startsAt),
  );
  const hasEnded = (event: Event) => getTimeStatus(event, nowMs) === 'ended';
  return [
    ...sortedEvents.filter((event) => !hasEnded(event)),
    ...sortedEvents.filter(hasEnded).reverse(),
  ];
}
