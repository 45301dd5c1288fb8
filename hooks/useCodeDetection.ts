import { useRef } from 'react';

/** How long a code must be out of view before it is submitted again. */
const CODE_COOLDOWN_MS = 2000;

/** Reduces the camera's detection on every frame to one `onScan` each time a code is presented. */
export function useCodeDetection(isPaused: boolean, onScan: (code: string) => Promise<unknown>) {
  // Refs, because the next frame can arrive before the next render.
  const isSubmitting = useRef(false);
  const lastSeenMsByCode = useRef(new Map<string, number>());

  return async function handleDetectedCode(code: string): Promise<void> {
    const nowMs = Date.now();
    const lastSeenMs = lastSeenMsByCode.current.get(code) ?? -Infinity;
    if (nowMs - lastSeenMs < CODE_COOLDOWN_MS) {
      lastSeenMsByCode.current.set(code, nowMs);
      return;
    }
    if (isPaused || isSubmitting.current) return;
    lastSeenMsByCode.current.set(code, nowMs);
    isSubmitting.current = true;
    try {
      await onScan(code);
    } finally {
      isSubmitting.current = false;
    }
  };
}
