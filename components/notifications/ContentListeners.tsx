import { useMemo } from 'react';
import type { ApiSchema } from '@/api/types';
import { useLocalReminders } from '@/hooks/useLocalReminders';
import { useEventCacheCleanup, useOfflineContent } from '@/hooks/useOfflineContent';
import { usePushNotifications } from '@/hooks/usePushNotifications';
import { useAgendaSync } from '@/services/agendaSync';
import { useContentUpdates } from '@/services/contentUpdates';
import { useEvents } from '@/services/events';
import { useProfile } from '@/services/profile';
import { useCurrentTime } from '@/store/deviceTime';
import { DAY_MS } from '@/utils/time';

export function OfflineContentLoader({ eventId }: { eventId: string }) {
  useOfflineContent(eventId);
  return null;
}

function CurrentEventListeners({ events }: { events: ApiSchema<'Event'>[] }) {
  // Rounded to the day and a day behind, for sessions that run past the event's end.
  const cutoffMs = (Math.floor(useCurrentTime() / DAY_MS) - 1) * DAY_MS;
  const currentEvents = useMemo(
    () => events.filter(({ endsAt }) => Date.parse(endsAt) > cutoffMs),
    [events, cutoffMs],
  );
  useLocalReminders(useMemo(() => currentEvents.map(({ id }) => id), [currentEvents]));
  return currentEvents.map(
    ({ id, registration }) => registration && <OfflineContentLoader key={id} eventId={id} />,
  );
}

function MemberListeners() {
  const events = useEvents().data;
  usePushNotifications();
  useContentUpdates();
  useAgendaSync();
  useEventCacheCleanup();
  return events && <CurrentEventListeners events={events} />;
}

/** Mounted for as long as the account is signed in, whichever screen is open. */
export function ContentListeners() {
  // Until the profile is complete, the screens that a notification leads to do not exist.
  return useProfile().data?.isProfileComplete ? <MemberListeners /> : null;
}
