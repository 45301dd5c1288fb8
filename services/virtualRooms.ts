import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';

const SECOND_MS = 1000;
const HEARTBEAT_INTERVAL_SECONDS = 30;

type Attendance = ApiSchema<'VirtualAttendance'>;

/** Joins once per visit. A refetch after the session's end would be refused. */
export function useVirtualRoom(sessionId: string) {
  return useQuery({
    queryKey: ['virtualRoom', sessionId],
    queryFn: () => requestApi('post', '/sessions/{sessionId}/join', { path: { sessionId } }),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Reports foreground time to the server until the returned function is called. */
function startHeartbeats(sessionId: string, onAttendance: (attendance: Attendance) => void) {
  let unreportedMs = 0;
  let measuredUntilMs = Date.now();
  let isInForeground = true;
  let isStopped = false;
  let completionTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendHeartbeat(): Promise<void> {
    if (isInForeground) unreportedMs += Math.max(0, Date.now() - measuredUntilMs);
    measuredUntilMs = Date.now();
    const activeSeconds = Math.floor(unreportedMs / SECOND_MS);
    unreportedMs -= activeSeconds * SECOND_MS;
    try {
      const attendance = await requestApi('post', '/sessions/{sessionId}/heartbeats', {
        path: { sessionId },
        body: { activeSeconds, isLeaving: isStopped },
      });
      onAttendance(attendance);
      scheduleCompletion(attendance.requiredSeconds - attendance.attendedSeconds);
    } catch {
      // The next heartbeat carries this one's time.
      unreportedMs += activeSeconds * SECOND_MS;
    }
  }

  /** An extra heartbeat completes attendance on time, instead of up to 30 seconds late. */
  function scheduleCompletion(remainingSeconds: number): void {
    clearTimeout(completionTimer);
    const isImminent = remainingSeconds > 0 && remainingSeconds < HEARTBEAT_INTERVAL_SECONDS;
    if (!isImminent || isStopped || !isInForeground) return;
    completionTimer = setTimeout(sendHeartbeat, (remainingSeconds + 1) * SECOND_MS);
  }

  const intervalTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_SECONDS * SECOND_MS);
  const subscription = AppState.addEventListener('change', (state) => {
    if (isInForeground === (state !== 'background')) return;
    void sendHeartbeat();
    isInForeground = !isInForeground;
  });

  return () => {
    isStopped = true;
    clearInterval(intervalTimer);
    clearTimeout(completionTimer);
    subscription.remove();
    void sendHeartbeat();
  };
}

/** Records attendance while mounted and on leaving. Staff without a registration have none. */
export function useAttendance(sessionId: string, initialAttendance: Attendance | null) {
  const [attendance, setAttendance] = useState(initialAttendance);
  const isRecorded = initialAttendance !== null;
  useEffect(
    () => (isRecorded ? startHeartbeats(sessionId, setAttendance) : undefined),
    [sessionId, isRecorded],
  );
  return attendance;
}
