import type { ApiSchema } from '@/api/types';
import { joinMetadata } from './text';
import { formatTime } from './time';

type Notification = ApiSchema<'Notification'>;

/** An announcement as the feed lists it. */
export function convertToNotification({
  id,
  eventId,
  title,
  body,
  imageUrl,
  link,
  sentAt,
}: ApiSchema<'Announcement'>): Notification {
  return {
    id,
    eventId,
    kind: 'announcement',
    payload: { title, body, imageUrl, link },
    createdAt: sentAt,
    readAt: null,
  };
}

/** The same for the phone's reminder and the server's, and different once the session moves. */
export function getReminderId({
  sessionId,
  startsAt,
}: {
  sessionId: string;
  startsAt: string;
}): string {
  return `reminder.${sessionId}.${Date.parse(startsAt)}`;
}

/** Gives the clock time, not a countdown, because Android may deliver the reminder late. */
export function formatReminderBody(
  { startsAt, room }: { startsAt: string; room: string | null },
  timeZone: string,
): string {
  return joinMetadata(`Starts at ${formatTime(startsAt, timeZone)}`, room);
}

export function getNotificationBody(
  { body, reminder }: Notification['payload'],
  timeZone: string,
): string {
  return reminder ? formatReminderBody(reminder, timeZone) : body;
}
