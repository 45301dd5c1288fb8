import { useMemo } from 'react';
import type { PickerOption } from '@/components/inputs/PickerField';
import { useEvent } from '@/services/events';
import { useSessions } from '@/services/sessions';
import { joinMetadata } from '@/utils/text';
import { formatDate, formatTime } from '@/utils/time';

/** Sessions for a `PickerField`, in the event's zone, and a lookup of titles. Empty until loaded. */
export function useSessionOptions(eventId: string) {
  const sessions = useSessions(eventId).data;
  const timeZone = useEvent(eventId).data?.timeZone ?? 'UTC';
  return useMemo(() => {
    const options: PickerOption[] = (sessions ?? []).map(({ id, title, startsAt }) => ({
      value: id,
      label: title,
      description: joinMetadata(formatDate(startsAt, timeZone), formatTime(startsAt, timeZone)),
    }));
    const titlesById = new Map(options.map(({ value, label }) => [value, label]));
    return {
      options,
      getSessionTitle: (sessionId: string | null) => titlesById.get(sessionId ?? ''),
    };
  }, [sessions, timeZone]);
}
