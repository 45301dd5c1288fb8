import { type Clock, SECOND_MS } from '../src/utils/time.ts';

/** The system time plus an adjustable offset. */
export class OffsetClock implements Clock {
  offsetSeconds = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetSeconds * SECOND_MS);
  }
}
