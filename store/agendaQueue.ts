import { createAccountStore } from './accountStorage';

export interface AgendaChange {
  eventId: string;
  sessionId: string;
  isStarred: boolean;
}

/**
 * The desired state of each session that the server has not confirmed. It has a storage key of its
 * own because TanStack Query persists only paused mutations, not one in flight or timed out.
 */
export const useAgendaQueueStore = createAccountStore('agendaQueue', {
  changes: [] as AgendaChange[],
});

export function getAgendaChanges(): AgendaChange[] {
  return useAgendaQueueStore.getState().changes;
}

export function enqueueAgendaChange(change: AgendaChange): void {
  const otherChanges = getAgendaChanges().filter(({ sessionId }) => sessionId !== change.sessionId);
  useAgendaQueueStore.setState({ changes: [...otherChanges, change] });
}

/** Compares by identity, so that a toggle made while `change` was in flight stays queued. */
export function dequeueAgendaChange(change: AgendaChange): void {
  useAgendaQueueStore.setState({ changes: getAgendaChanges().filter((other) => other !== change) });
}

export function applyAgendaChanges(
  sessionIds: string[],
  eventId: string,
  changes: AgendaChange[],
): string[] {
  const starredIds = new Set(sessionIds);
  for (const change of changes) {
    if (change.eventId !== eventId) continue;
    if (change.isStarred) starredIds.add(change.sessionId);
    else starredIds.delete(change.sessionId);
  }
  return [...starredIds];
}
