import { focusManager, useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getAgendaQuery } from '@/services/agenda';
import { reconcileLocalReminders, rescheduleLocalReminders } from '@/services/localReminders';
import { useNotificationPermission } from '@/services/notificationPermission';
import { getSessionsQuery } from '@/services/sessions';
import { applyAgendaChanges, useAgendaQueueStore } from '@/store/agendaQueue';
import { useDeviceTimeZone } from '@/store/deviceTime';

function listData<Data>(results: { data: Data | undefined }[]) {
  return results.map(({ data }) => data);
}

/** Keeps a reminder scheduled on the phone for each starred session, so that it fires offline. */
export function useLocalReminders(eventIds: string[]): void {
  const permission = useNotificationPermission();
  const timeZone = useDeviceTimeZone();
  const changes = useAgendaQueueStore((state) => state.changes);
  const schedules = useQueries({ queries: eventIds.map(getSessionsQuery), combine: listData });
  const agendas = useQueries({ queries: eventIds.map(getAgendaQuery), combine: listData });

  useEffect(() => {
    if (!permission) return;
    const remindedEventIds = permission === 'granted' ? eventIds : [];
    const plan = {
      timeZone,
      unloadedEventIds: remindedEventIds.filter(
        (_id, index) => !schedules[index] || !agendas[index],
      ),
      starredSessions: remindedEventIds.flatMap((eventId, index) => {
        const starredIds = new Set(applyAgendaChanges(agendas[index] ?? [], eventId, changes));
        return schedules[index]?.filter(({ id }) => starredIds.has(id)) ?? [];
      }),
    };
    void reconcileLocalReminders(plan);
    // Reminders that fired in the background leave room for later ones.
    return focusManager.subscribe((isFocused) => isFocused && void rescheduleLocalReminders(plan));
  }, [permission, eventIds, schedules, agendas, changes, timeZone]);
}
