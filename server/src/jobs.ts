import { setTimeout as delay } from 'node:timers/promises';
import type { Context } from './context.ts';

/** A periodic task. Every instance runs it, so it must be safe to run concurrently. */
export interface Job {
  name: string;
  intervalMs: number;
  run(context: Context): Promise<unknown>;
}

async function repeatJob(context: Context, job: Job, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await delay(job.intervalMs, undefined, { signal });
      await job.run(context);
    } catch (error) {
      if (!signal.aborted) context.logger.error({ err: error, job: job.name }, 'Job failed');
    }
  }
}

/** Returns a function that stops the jobs and waits for the runs in progress. */
export function startJobs(context: Context, jobs: Job[]): () => Promise<void> {
  const controller = new AbortController();
  const loops = jobs.map((job) => repeatJob(context, job, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
