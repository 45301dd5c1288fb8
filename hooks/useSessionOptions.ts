import { useMemo } from 'react';
import type { PickerOption } from '@/components/inputs/PickerField';
import { useSessions } from '@/services/sessions';
import { useDeviceTimeZone } from '@/store/deviceTime';
import { joinMetadata } from '@/utils/text';
import { formatDate, formatTime } from '@/utils/time';

/** An event's sessions for a `PickerField`, and a lookup of their titles. Empty until loaded. */
export function useSessionOptions(eventId: string) {
  const sessions = useSessions(eventId).data;
  const timeZone = useDeviceTimeZone();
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
